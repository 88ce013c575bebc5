import type { FeedCountQuery, FeedQuery } from '@townbell/contract/reports';
import type { Sql } from '../../core/database.ts';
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

/** In the order of the two filters below: area, status, type and severity. */
const filterValues = ({ status, type, severity }: FeedQuery, unitCode: string): unknown[] => [
  unitCode,
  status,
  type ?? 'election',
  severity,
];

const INCIDENT_FILTER = `in_area(r.unit_code, $1) and ($2::text is null or r.status = $2)
  and $3 <> 'result' and $3 in (r.kind, r.type) and ($4::text is null or r.severity = $4)`;

const RESULT_FILTER = `in_area(r.unit_code, $1) and ($2::text is null or r.status = $2)
  and $3 in ('election', 'result') and $4::text is null`;

export const listFeed = (sql: Sql, query: FeedQuery, unitCode: string): Promise<SummaryRow[]> =>
  sql.unpreparedRows(
    `(${INCIDENT_SUMMARIES} where ${INCIDENT_FILTER} and r.id < $5 order by r.id desc limit ${PAGE_LIMIT})
     union all
     (${RESULT_SUMMARIES} where ${RESULT_FILTER} and r.id < $5 order by r.id desc limit ${PAGE_LIMIT})
     order by id desc limit ${PAGE_LIMIT}`,
    [...filterValues(query, unitCode), before(query.cursor)],
  );

export async function countFeed(
  sql: Sql,
  query: FeedCountQuery,
  unitCode: string,
): Promise<number> {
  const [row] = await sql.unpreparedRows<{ count: string }>(
    `select (select count(*) from incidents r where ${INCIDENT_FILTER} and r.id > $5)
       + (select count(*) from results r where ${RESULT_FILTER} and r.id > $5) as count`,
    [...filterValues(query, unitCode), query.afterId],
  );
  return Number(row?.count);
}
