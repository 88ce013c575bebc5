import type { NewResult, Result } from '@townbell/contract/results';
import type { Sql } from '../../core/database.ts';
import { after } from '../../core/paging.ts';
import type { Timing } from '../../core/queued.ts';
import { mediaUrls } from '../media/queries.ts';
import { REPORT_COLUMNS, type Authorship } from '../reports/queries.ts';

export interface ResultRow extends Result, Authorship {
  parties: string[];
}

/** Ends a subquery with the submission `other` that result `r` is compared with. */
const FROM_RIVAL = `
  from results other
  where other.contest_id = r.contest_id and other.pu_id = r.pu_id
    and (other.id < r.id or (other.id > r.id and other.status = 'verified'))
  order by other.status = 'verified' desc, other.status = 'rejected', other.id limit 1`;

/** Worked out on each read, so that it follows whichever submission is verified now. */
export const DUPLICATE = `
  case when exists (select from results where contest_id = r.contest_id and pu_id = r.pu_id and id < r.id)
  then (
    select case
      when (votes, registered, accredited, rejected) = (r.votes, r.registered, r.accredited, r.rejected)
      then 'agrees' else 'differs' end
    ${FROM_RIVAL}
  ) end`;

const selectFrom = (source: string): string => `
  select ${REPORT_COLUMNS}, r.contest_id as "contestId", c.name as "contestName", c.parties,
    r.pu_id as "puId", unit_ref(u) as unit, r.votes, r.registered, r.accredited, r.rejected,
    (${mediaUrls('result', 'r.id')})[1] as "sheetPhotoUrl", ${DUPLICATE} as duplicate
  from ${source} r join units u on u.id = r.pu_id join contests c on c.id = r.contest_id`;

const RESULTS = selectFrom('results');

export const findResult = (sql: Sql, id: string): Promise<ResultRow | undefined> =>
  sql.first(`${RESULTS} where r.id = $1`, [id]);

export const findRival = (sql: Sql, id: string): Promise<ResultRow | undefined> =>
  sql.first(
    `${RESULTS} where r.id = (select (select other.id ${FROM_RIVAL}) from results r where r.id = $1)`,
    [id],
  );

export const findResultByClientId = (
  sql: Sql,
  userId: string,
  clientId: string,
): Promise<ResultRow | undefined> =>
  sql.first(`${RESULTS} where r.reporter_id = $1 and r.client_id = $2`, [userId, clientId]);

export const listResultsBy = (sql: Sql, userId: string): Promise<ResultRow[]> =>
  sql.rows(`${RESULTS} where r.reporter_id = $1 order by r.id`, [userId]);

export const listResultsIn = (
  sql: Sql,
  contestId: string,
  areaCode: string,
  cursor: string | undefined,
  limit: number,
): Promise<ResultRow[]> =>
  sql.search(
    `${RESULTS} where r.contest_id = $1 and starts_with(u.code, $2) and r.id > $3 order by r.id limit $4`,
    [contestId, areaCode, after(cursor), limit],
  );

export const isReportedBy = async (sql: Sql, id: string, userId: string): Promise<boolean> =>
  (await sql.first('select from results where id = $1 and reporter_id = $2', [id, userId])) !==
  undefined;

/** `isUnitsFirst` is true when the unit has no other result, or only rejected ones. */
export function insertResult(
  sql: Sql,
  reporterId: string,
  result: NewResult,
  timing: Timing,
): Promise<ResultRow & { isUnitsFirst: boolean }> {
  const { clientId, contestId, puId, registered, accredited, rejected } = result;
  const votes = Object.fromEntries(Object.entries(result.votes).filter(([, count]) => count > 0));
  return sql.one(
    `with added as (
       insert into results (reporter_id, client_id, contest_id, pu_id, votes, registered, accredited,
         rejected, made_at, created_at, unit_code)
       select $1, $2, $3, id, $5, $6, $7, $8, $9, $10, code from units where id = $4 returning *
     )
     select *, not exists (
       select from results where contest_id = $3 and pu_id = $4 and status <> 'rejected'
     ) as "isUnitsFirst"
     from (${selectFrom('added')}) result`,
    [
      reporterId,
      clientId,
      contestId,
      puId,
      votes,
      registered,
      accredited,
      rejected,
      timing.madeAt,
      timing.receivedAt,
    ],
  );
}
