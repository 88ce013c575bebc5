import type { Transaction } from '../../core/database.ts';
import type { ListedUnit, RegisterLevel } from './register-file.ts';

interface Clash {
  row: number;
  code: string;
  otherCode: string;
}

/** SQL for the code of a unit's parent: `24/11/01` for `24/11/01/002`, and empty for `24`. */
const parentCode = (code: string): string => `rtrim(rtrim(${code}, '0123456789'), '/')`;

/** `listed` holds the file's places until the transaction ends. */
export async function createListing(tx: Transaction): Promise<void> {
  await tx.run(`set local work_mem = '64MB'`);
  await tx.run(
    `create temporary table listed (
       row integer, level text, code text collate "C", name text,
       lat double precision, lng double precision, "previousCode" text collate "C"
     ) on commit drop`,
  );
}

export async function addToListing(tx: Transaction, units: ListedUnit[]): Promise<void> {
  await tx.unpreparedRows(
    'insert into listed select * from json_populate_recordset(null::listed, $1)',
    [JSON.stringify(units)],
  );
}

/** `recoding` holds the changes of code that the file asks for and no earlier import has made. */
export async function planRecoding(tx: Transaction): Promise<void> {
  await tx.run('analyze listed');
  await tx.run(
    `create temporary table recoding on commit drop as
     select u.id, l.row, l.code, u.code as old_code
     from listed l join units u on u.code = l."previousCode"
     where l.code <> u.code
       and not exists (select from units done where done.code = l.code and done.previous_code = u.code)`,
  );
  await tx.run('analyze recoding');
}

export const findOutdatedCode = (tx: Transaction): Promise<Clash | undefined> =>
  tx.first(
    `select l.row, l.code, moved.code as "otherCode"
     from listed l join units moved on moved.previous_code = l.code
     where l."previousCode" is null
       and not exists (select from units where code = l.code)
       and not exists (select from listed where code = moved.code)
       and not exists (select from recoding where id = moved.id)
     order by l.row limit 1`,
  );

export const findTakenCode = (tx: Transaction): Promise<Clash | undefined> =>
  tx.first(
    `select r.row, r.code, r.old_code as "otherCode"
     from recoding r join units holder on holder.code = r.code
     where not exists (select from recoding where id = holder.id)
     order by r.row limit 1`,
  );

/** Until `recodeUnits`, a new unit may share its code with one that is about to give it up. */
export async function beginRecoding(tx: Transaction): Promise<number> {
  await tx.run('set constraints units_code_key deferred');
  return tx.run('update units u set previous_code = r.old_code from recoding r where r.id = u.id');
}

/** From this until the commit, any write that names one of these units waits. */
export async function recodeUnits(tx: Transaction): Promise<void> {
  // What follows touches few rows, and compiling it would take longer than running it.
  await tx.run('set local jit = off');
  await tx.run('update units u set code = r.code from recoding r where r.id = u.id');
}

/** The LGAs that recoded units leave or join. */
export async function listRecodedLgaIds(tx: Transaction): Promise<string[]> {
  const lgas = await tx.rows<{ id: string }>(
    `select id from units where code in (
       select left(code, 5) from recoding union select left(old_code, 5) from recoding
     )`,
  );
  return lgas.map(({ id }) => id);
}

/** Takes in units that the file leaves out too, since a place above them may have a new name. */
export const updateUnits = (tx: Transaction, level: RegisterLevel): Promise<number> =>
  tx.run(
    `with wanted as (
       select u.id, coalesce(l.name, u.name) as name,
         coalesce(l.lat, u.lat) as lat, coalesce(l.lng, u.lng) as lng,
         parent.id as parent_id, parent.path || u.id as path, trail_below(parent) as trail
       from units u
       left join recoding r on r.id = u.id
       join units parent
         on parent.code = ${parentCode('coalesce(r.code, u.code)')} and parent.level <> 'pu'
       left join listed l on l.code = coalesce(r.code, u.code)
       where u.level = $1
     )
     update units u
     set (name, lat, lng, parent_id, path, trail) = (w.name, w.lat, w.lng, w.parent_id, w.path, w.trail)
     from wanted w
     where w.id = u.id
       and (u.name, u.lat, u.lng, u.path, u.trail) is distinct from (w.name, w.lat, w.lng, w.path, w.trail)`,
    [level],
  );

export const insertUnits = (tx: Transaction, level: RegisterLevel): Promise<number> =>
  tx.run(
    `with fresh as (
       select nextval('units_id_seq') as id, l.* from listed l
       where l.level = $1 and not exists (
         select from units u left join recoding r on r.id = u.id
         where u.level = $1 and coalesce(r.code, u.code) = l.code
       )
       order by l.code
     )
     insert into units (id, level, name, code, previous_code, parent_id, lat, lng, path, trail, pu_count)
     overriding system value
     select f.id, f.level, f.name, f.code, f."previousCode", parent.id, f.lat, f.lng,
       parent.path || f.id, trail_below(parent), 1
     from fresh f join units parent on parent.code = ${parentCode('f.code')}`,
    [level],
  );

export async function recountPollingUnits(tx: Transaction): Promise<void> {
  await tx.run('analyze units');
  await tx.run(
    `with counts as (
       select area_id, count(*) filter (where level = 'pu') as pu_count
       from units, unnest(path[1:4]) area_id group by area_id
     )
     update units u set pu_count = c.pu_count from counts c
     where c.area_id = u.id and u.pu_count <> c.pu_count`,
  );
}

export const countUnits = (tx: Transaction): Promise<Record<RegisterLevel, number>> =>
  tx.one(
    `select count(*) filter (where level = 'state')::int as state,
       count(*) filter (where level = 'lga')::int as lga,
       count(*) filter (where level = 'ward')::int as ward,
       count(*) filter (where level = 'pu')::int as pu
     from units`,
  );
