import type { FeedCountQuery, FeedQuery } from '@townbell/contract/reports';
import { sqlChoice, type Sql } from '../../core/database.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';
import { INCIDENT_SUMMARIES, RESULT_SUMMARIES, type SummaryRow } from '../reports/service.ts';

export const listReportsBy = (sql: Sql, userId: string, cursor?: string): Promise<SummaryRow[]> =>
  sql.rows(
    `${INCIDENT_SUMMARIES} where r.reporter_id = $1 and not r.hidden and r.id < $2
     union all
     ${RESULT_SUMMARIES} where r.reporter_id = $1 and not r.hidden and r.id < $2
     order by id desc limit ${PAGE_LIMIT}`,
    [userId, before(cursor)],
  );

/** The conditions on each kind of report `r`, with the area's code as $1. */
function filtersOf(query: FeedQuery, unitCode: string): { incidents: string; results: string } {
  const status = sqlChoice(query.status);
  const type = sqlChoice(query.type ?? 'election');
  const severity = sqlChoice(query.severity);
  const both = `in_area(r.unit_code, $1, ${unitCode.length}) and (${status} is null or r.status = ${status})`;
  return {
    incidents: `${both} and ${type} <> 'result' and ${type} in (r.kind, r.type)
      and (${severity} is null or r.severity = ${severity})`,
    results: `${both} and ${type} in ('election', 'result') and ${severity} is null`,
  };
}

export function listFeed(sql: Sql, query: FeedQuery, unitCode: string): Promise<SummaryRow[]> {
  const { incidents, results } = filtersOf(query, unitCode);
  return sql.rows(
    `(${INCIDENT_SUMMARIES} where ${incidents} and r.id < (select $2::bigint) order by r.id desc limit ${PAGE_LIMIT})
     union all
     (${RESULT_SUMMARIES} where ${results} and r.id < (select $2::bigint) order by r.id desc limit ${PAGE_LIMIT})
     order by id desc limit ${PAGE_LIMIT}`,
    [unitCode, before(query.cursor)],
  );
}

export async function countFeed(
  sql: Sql,
  query: FeedCountQuery,
  unitCode: string,
): Promise<number> {
  const { incidents, results } = filtersOf(query, unitCode);
  const [row] = await sql.unpreparedRows<{ count: string }>(
    `select (select count(*) from incidents r where ${incidents} and r.id > $2)
       + (select count(*) from results r where ${results} and r.id > $2) as count`,
    [unitCode, query.afterId],
  );
  return Number(row?.count);
}
