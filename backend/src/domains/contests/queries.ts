import type { Contest, ContestDetails, ContestStatus } from '@townbell/contract/contests';
import type { Level } from '@townbell/contract/places';
import type { Sql } from '../../core/database.ts';

const CONTESTS = `
  select c.id, c.name, c.poll_date as "pollDate", c.unit_ids as "unitIds", c.parties, c.status,
    (select json_agg(unit_ref(u) order by u.code) from units u where u.id = any(c.unit_ids)) as units
  from contests c`;

export const findContest = (sql: Sql, id: string): Promise<Contest | undefined> =>
  sql.first(`${CONTESTS} where c.id = $1`, [id]);

export interface Fit {
  contestName: string;
  parties: string[];
  /** Null when there is no such unit. */
  level: Level | null;
  isCovered: boolean | null;
}

/** All that decides whether a contest takes a result from a unit, in one query. */
export const findFit = (sql: Sql, contestId: string, unitId: string): Promise<Fit | undefined> =>
  sql.first(
    `select c.name as "contestName", c.parties, u.level, u.path && c.unit_ids as "isCovered"
     from contests c left join units u on u.id = $2 where c.id = $1`,
    [contestId, unitId],
  );

export const listContests = (sql: Sql, status?: ContestStatus): Promise<Contest[]> =>
  sql.rows(
    `${CONTESTS} where $1::text is null or c.status = $1 order by c.status = 'closed', c.poll_date desc, c.id`,
    [status],
  );

export const insertContest = (sql: Sql, contest: ContestDetails): Promise<{ id: string }> =>
  sql.one(
    'insert into contests (name, poll_date, unit_ids, parties) values ($1, $2, $3, $4) returning id',
    [contest.name, contest.pollDate, contest.unitIds, contest.parties],
  );

export async function updateContest(sql: Sql, id: string, contest: ContestDetails): Promise<void> {
  await sql.run(
    'update contests set name = $2, poll_date = $3, unit_ids = $4, parties = $5 where id = $1',
    [id, contest.name, contest.pollDate, contest.unitIds, contest.parties],
  );
}

export async function updateContestStatus(
  sql: Sql,
  id: string,
  status: ContestStatus,
): Promise<void> {
  await sql.run('update contests set status = $2 where id = $1', [id, status]);
}

export const hasResults = async (sql: Sql, id: string): Promise<boolean> =>
  (await sql.first('select from area_tallies where contest_id = $1 limit 1', [id])) !== undefined;
