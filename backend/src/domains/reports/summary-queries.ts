import type { FeedQuery, ReportSummary } from '@townbell/contract/reports';
import type { Sql } from '../../core/database.ts';
import { equalsIfGiven, inArea } from '../../core/filters.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';
import { DUPLICATE } from '../results/queries.ts';
import { REPORT_COLUMNS, type Authorship } from './queries.ts';

export type SummaryRow = ReportSummary & Authorship;

const INCIDENTS = `
  select ${REPORT_COLUMNS}, r.kind, unit_ref(u) as unit, r.type, r.severity, r.category,
    null as "contestName", left(r.description, 140) as excerpt, null as duplicate,
    r.photo_count as "photoCount"
  from incidents r join units u on u.id = r.unit_id`;

const RESULTS = `
  select ${REPORT_COLUMNS}, 'result' as kind, unit_ref(u) as unit, null as type, null as severity,
    null as category, (select name from contests where id = r.contest_id) as "contestName",
    null as excerpt, ${DUPLICATE} as duplicate, 1 as "photoCount"
  from results r join units u on u.id = r.pu_id`;

/** A page, before id $1, of the incidents and results that meet their conditions. */
const pageOfBoth = (incidentCondition: string, resultCondition: string): string =>
  `(${INCIDENTS} where r.id < $1 and ${incidentCondition} order by r.id desc limit ${PAGE_LIMIT})
   union all
   (${RESULTS} where r.id < $1 and ${resultCondition} order by r.id desc limit ${PAGE_LIMIT})
   order by id desc limit ${PAGE_LIMIT}`;

export const listReportsBy = (sql: Sql, userId: string, cursor?: string): Promise<SummaryRow[]> =>
  sql.rows(pageOfBoth('r.reporter_id = $2', 'r.reporter_id = $2'), [before(cursor), userId]);

export function listFeed(
  sql: Sql,
  { cursor, status, type, severity }: FeedQuery,
  areaCode: string,
): Promise<SummaryRow[]> {
  const common = `${equalsIfGiven('r.status', '$2', status)} and ${inArea('r.unit_code', '$3', areaCode)}`;
  return sql.rows(
    pageOfBoth(
      `${common} and ${equalsIfGiven('r.severity', '$5', severity)} and $4 <> 'result'
       and $4 in (r.kind, r.type)`,
      `${common} and $5 is null and $4 in ('election', 'result')`,
    ),
    [before(cursor), status, areaCode, type ?? 'election', severity],
  );
}

const MOST_SUBMISSIONS_LISTED = 100;

/** A polling unit's submissions in one contest, the verified one first. */
export const listSubmissions = (sql: Sql, contestId: string, puId: string): Promise<SummaryRow[]> =>
  sql.rows(
    `${RESULTS} where r.contest_id = $1 and r.pu_id = $2
     order by r.status = 'verified' desc, r.id limit ${MOST_SUBMISSIONS_LISTED}`,
    [contestId, puId],
  );
