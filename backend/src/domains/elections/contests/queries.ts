import type {
  Contest,
  ContestDetails,
  ContestsQuery,
  ContestStatus,
  PollingDay,
} from '@townbell/contract/contests';
import type { Level } from '@townbell/contract/units';
import type { Sql, Transaction } from '../../../core/database.ts';

const CONTESTS = `
  select c.id, c.name, c.office, c.poll_date as "pollDate", c.unit_ids as "unitIds", c.parties,
    c.status, c.version,
    (select json_agg(unit_ref(u) order by u.code) from units u where u.id = any(c.unit_ids)) as units
  from contests c`;

export const findContest = (sql: Sql, id: string): Promise<Contest | undefined> =>
  sql.first(`${CONTESTS} where c.id = $1`, [id]);

/** Waits for results that are on their way in, and holds back new ones. */
export const lockContest = (tx: Transaction, id: string): Promise<Contest | undefined> =>
  tx.first(`${CONTESTS} where c.id = $1 for update`, [id]);

/** The latest polling day first. `unitCode` is empty for the nation. */
export const listContests = (
  sql: Sql,
  { status, pollDate, office, search = '', cursor }: ContestsQuery,
  unitCode: string,
  limit?: number,
): Promise<Contest[]> =>
  sql.rows(
    `${CONTESTS}
     where exists (
         select from unnest(c.unit_codes) code where starts_with(code, $1) or starts_with($1, code)
       )
       and ($2::text is null or c.status = $2)
       and ($3::date is null or c.poll_date = $3)
       and ($4::text is null or c.office = $4)
       and not exists (
         select from unnest($5::text[]) word where strpos(lower(concat(c.name, c.office)), word) = 0
       )
       and ($6::bigint is null or exists (
         select from contests last where last.id = $6
           and (c.poll_date < last.poll_date or (c.poll_date = last.poll_date and c.id > last.id))
       ))
     order by c.poll_date desc, c.id limit $7`,
    [unitCode, status, pollDate, office, search.toLowerCase().split(/\s+/), cursor, limit],
  );

export const listPollingDays = (sql: Sql): Promise<PollingDay[]> =>
  sql.rows(
    `select poll_date as "pollDate",
       count(*) filter (where status = 'open')::int as open,
       count(*) filter (where status = 'closed')::int as closed,
       array_remove(array_agg(distinct office), null) as offices
     from contests group by poll_date order by poll_date`,
  );

export interface ContestAtUnit {
  contestName: string;
  parties: string[];
  /** The unit's. Null when there is no such unit. */
  level: Level | null;
  unitVotesInIt: boolean | null;
}

/** The contest cannot be edited or deleted from now until `tx` ends. */
export const holdContestAtUnit = (
  tx: Transaction,
  contestId: string,
  unitId: string,
): Promise<ContestAtUnit | undefined> =>
  tx.first(
    `select c.name as "contestName", c.parties, u.level,
       u.path && c.unit_ids as "unitVotesInIt"
     from contests c left join units u on u.id = $2 where c.id = $1 for key share of c`,
    [contestId, unitId],
  );

export const insertContest = (sql: Sql, contest: ContestDetails): Promise<{ id: string }> =>
  sql.one(
    `insert into contests (name, office, poll_date, parties, unit_ids, unit_codes)
     values ($1, nullif($2, ''), $3, $4, $5, array(select code from units where id = any($5)))
     returning id`,
    [contest.name, contest.office, contest.pollDate, contest.parties, contest.unitIds],
  );

export async function updateContest(sql: Sql, id: string, contest: ContestDetails): Promise<void> {
  await sql.run(
    `update contests set name = $2, office = nullif($3, ''), poll_date = $4, parties = $5,
       unit_ids = $6, unit_codes = array(select code from units where id = any($6)),
       version = version + 1
     where id = $1`,
    [id, contest.name, contest.office, contest.pollDate, contest.parties, contest.unitIds],
  );
}

export async function updateContestStatus(
  sql: Sql,
  id: string,
  status: ContestStatus,
): Promise<void> {
  await sql.run('update contests set status = $2 where id = $1', [id, status]);
}

/** Gives the number of contests on that day. */
export const updateDayStatus = (
  sql: Sql,
  pollDate: string,
  status: ContestStatus,
): Promise<number> =>
  sql.run('update contests set status = $2 where poll_date = $1', [pollDate, status]);

/** Even with no results, it has units and totals if some unit was not held. */
export async function deleteContestRows(sql: Sql, id: string): Promise<void> {
  await sql.run('delete from contest_units where contest_id = $1', [id]);
  await sql.run('delete from area_tallies where contest_id = $1', [id]);
  await sql.run('delete from contests where id = $1', [id]);
}

/** True once any result or irregular sheet has come in. */
export async function hasResults(sql: Sql, id: string): Promise<boolean> {
  const sheet = await sql.first(
    `select from contest_units join results using (contest_id, pu_id) where contest_id = $1
     union all
     select from incidents where contest_id = $1
     limit 1`,
    [id],
  );
  return sheet !== undefined;
}

export async function recodeContests(sql: Sql): Promise<void> {
  await sql.run(
    'update contests set unit_codes = array(select code from units where id = any(unit_ids))',
  );
}
