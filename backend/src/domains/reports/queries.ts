import type { Decision, ReportReview } from '@townbell/contract/reports';
import type { Sql } from '../../core/database.ts';

export type ReportTable = 'incidents' | 'results';

/** Who made a report, as it is stored. No reply has this shape. */
export interface Authorship {
  reporterId: string | null;
  reporterClientId: string | null;
}

/** What every report `r` has. */
export const REPORT_COLUMNS = `r.id, r.status, r.reason, r.made_at as "madeAt", r.created_at as "createdAt",
  r.reporter_id as "reporterId", r.client_id as "reporterClientId"`;

export interface DecisionRow extends Omit<Decision, 'reviewerName'> {
  reportId: string;
  reviewerId: string | null;
  clientId: string | null;
  sealedName: Buffer | null;
}

export const listDecisions = (sql: Sql, reportIds: string[]): Promise<DecisionRow[]> =>
  sql.rows(
    `select d.report_id as "reportId", d.reviewer_id as "reviewerId", m.sealed_name as "sealedName",
       d.client_id as "clientId", d.status, d.reason, d.created_at as "createdAt"
     from decisions d left join users m on m.id = d.reviewer_id
     where d.report_id = any($1) order by d.report_id, d.id`,
    [reportIds],
  );

export async function saveDecision(
  sql: Sql,
  table: ReportTable,
  id: string,
  reviewerId: string,
  review: ReportReview,
  now: Date,
): Promise<void> {
  await sql.run(
    `with decided as (update ${table} set status = $3, reason = nullif($4, '') where id = $1 returning *)
     insert into decisions (report_id, reviewer_id, status, reason, created_at, client_id)
     select id, $2, status, reason, $5, $6 from decided`,
    [id, reviewerId, review.status, review.reason, now, review.clientId],
  );
}

/** Puts right each report's copy of its unit's code, after a new register has changed some. */
export async function followRecodedUnits(sql: Sql, table: ReportTable): Promise<void> {
  await sql.run(
    `update ${table} r set unit_code = u.code from units u
     where u.id = r.${table === 'results' ? 'pu_id' : 'unit_id'}
       and u.previous_code is not null and r.unit_code <> u.code`,
  );
}

export async function anonymise(sql: Sql, table: ReportTable, userId: string): Promise<void> {
  await sql.run(`update ${table} set reporter_id = null, client_id = null where reporter_id = $1`, [
    userId,
  ]);
}
