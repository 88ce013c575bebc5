import type { Decision, ReportReview } from '@townbell/contract/reports';
import type { Sql } from '../../core/database.ts';

export interface DecisionRow extends Omit<Decision, 'reviewerName'> {
  reportId: string;
  reviewerId: string | null;
  clientId: string | null;
  sealedName: Buffer | null;
}

export const listDecisions = (sql: Sql, reportId: string): Promise<DecisionRow[]> =>
  sql.rows(
    `select d.report_id as "reportId", d.reviewer_id as "reviewerId", m.sealed_name as "sealedName",
       d.client_id as "clientId", d.status, d.reason, d.created_at as "createdAt"
     from decisions d left join users m on m.id = d.reviewer_id
     where d.report_id = $1 order by d.id`,
    [reportId],
  );

export async function insertDecision(
  sql: Sql,
  reportId: string,
  reviewerId: string,
  { status, reason, clientId }: ReportReview,
  now: Date,
): Promise<void> {
  await sql.run(
    `insert into decisions (report_id, reviewer_id, status, reason, client_id, created_at)
     values ($1, $2, $3, nullif($4, ''), $5, $6)`,
    [reportId, reviewerId, status, reason, clientId, now],
  );
}
