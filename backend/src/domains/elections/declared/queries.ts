import type { DeclaredEntry, Shortfall, ShortfallsQuery, Votes } from '@townbell/contract/declared';
import { NATION, type UnitRef } from '@townbell/contract/units';
import type { Sql } from '../../../core/database.ts';
import { after, PAGE_LIMIT } from '../../../core/paging.ts';

export interface NewEntry {
  unitId: string;
  version: number;
  votes: Votes;
  source: string;
}

export interface EntryRow extends Omit<DeclaredEntry, 'officerName'> {
  sealedName: Buffer | null;
}

/** What stands as declared for these places, by their codes. */
export async function findCurrent(
  sql: Sql,
  contestId: string,
  codes: string[],
): Promise<Map<string, NewEntry>> {
  const rows = await sql.rowsAsJson<NewEntry & { code: string }>(
    `select u.code, d.unit_id::text as "unitId", d.version, d.votes, d.source
     from units u join current_declared_results d on d.unit_id = u.id and d.contest_id = $1
     where u.code = any((select $2::text[])::text[])`,
    [contestId, codes],
  );
  return new Map(rows.map((row) => [row.code, row]));
}

/** A place's entries, the latest first. */
export const listEntries = (sql: Sql, contestId: string, unitId: string): Promise<EntryRow[]> =>
  sql.rows(
    `select d.version, d.votes, d.source, d.created_at as "createdAt", officer.sealed_name as "sealedName"
     from declared_results d left join users officer on officer.id = d.officer_id
     where d.contest_id = $1 and d.unit_id = $2 order by d.version desc`,
    [contestId, unitId],
  );

export interface AreaEntry extends Omit<DeclaredEntry, 'officerName'> {
  unit: UnitRef;
  isCurrent: boolean;
}

/** Every entry for an area and the places in it, corrected ones too. */
export const listEntriesIn = (
  sql: Sql,
  contestId: string,
  unitCode: string,
): Promise<AreaEntry[]> =>
  sql.rows(
    `select unit_ref(u) as unit, d.version, d.votes, d.source, d.created_at as "createdAt",
       d.version = max(d.version) over (partition by d.unit_id) as "isCurrent"
     from declared_results d join units u on u.id = d.unit_id
     where d.contest_id = $1 and starts_with(u.code, $2) order by u.code, d.version`,
    [contestId, unitCode],
  );

export async function insertEntries(
  sql: Sql,
  contestId: string,
  entries: NewEntry[],
  officerId: string,
  now: Date,
): Promise<void> {
  await sql.run(
    `insert into declared_results (contest_id, unit_id, version, votes, source, officer_id, created_at)
     select $1, "unitId", version, votes, source, $3, $4
     from json_to_recordset($2) as entry ("unitId" bigint, version int, votes jsonb, source text)`,
    [contestId, JSON.stringify(entries), officerId, now],
  );
}

/** When a user entered figures, and not what they are: the user may no longer be an officer. */
export const listEntryTimesBy = (sql: Sql, userId: string): Promise<{ createdAt: string }[]> =>
  sql.rows(
    'select distinct created_at as "createdAt" from declared_results where officer_id = $1 order by 1',
    [userId],
  );

/** The parties that a contest's tally names, and this ballot does not. */
export async function listTalliedOffBallot(
  sql: Sql,
  contestId: string,
  ballot: string[],
): Promise<string[]> {
  const rows = await sql.rows<{ party: string }>(
    `select distinct jsonb_object_keys(votes - $2::text[]) as party from area_tallies
     where contest_id = $1 order by party`,
    [contestId, ballot],
  );
  return rows.map(({ party }) => party);
}

/** Largest first. Wards and LGAs have totals of their own, and anything wider adds up its LGAs. */
export const listShortfalls = (
  sql: Sql,
  { contestId, pollDate, cursor }: ShortfallsQuery,
  unitCode: string,
): Promise<Shortfall[]> =>
  sql.unpreparedRows(
    `with declared as (
       select d.contest_id, d.unit_id, d.votes, place.level, place.code
       from current_declared_results d
       join units place on place.id = d.unit_id
       join contests c on c.id = d.contest_id
       where ($1::bigint is null or c.id = $1) and ($2::date is null or c.poll_date = $2)
         and starts_with(place.code, $3)
     ), compared as (
       select d.contest_id, d.unit_id, party, figure::int as declared, (t.votes -> party)::int as ours
       from declared d
       join area_tallies t on (t.contest_id, t.area_id) = (d.contest_id, d.unit_id),
         jsonb_each(d.votes) as figures (party, figure)
       union all
       select d.contest_id, d.unit_id, party, figure::int, sum((t.votes -> party)::int)::int
       from declared d
       join units state on state.parent_id = ${NATION.id} and starts_with(state.code, d.code)
       join units lga on lga.parent_id = state.id
       join area_tallies t on (t.contest_id, t.area_id) = (d.contest_id, lga.id),
         jsonb_each(d.votes) as figures (party, figure)
       where d.level in ('national', 'state')
       group by d.contest_id, d.unit_id, party, figure
     ), page as (
       select *, row_number() over (order by ours - declared desc, contest_id, unit_id, party) as rank
       from compared where ours > declared order by rank offset $4 limit ${PAGE_LIMIT}
     )
     select rank as id, c.id as "contestId", c.name as "contestName", unit_ref(place) as unit,
       (select bool_and(starts_with(area, place.code)) from unnest(c.unit_codes) area) as "isWholeSeat",
       party, ours as "inOurSheets", declared, ours - declared as shortfall
     from page join contests c on c.id = contest_id join units place on place.id = unit_id
     order by rank`,
    [contestId, pollDate, unitCode, after(cursor)],
  );
