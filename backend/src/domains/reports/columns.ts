import type { ReportSummary } from '@townbell/contract/reports';

/** Who made a report, as it is stored. No reply has this shape. */
export interface Authorship {
  reporterId: string | null;
  reporterClientId: string | null;
  /** Kept from the reporter's account since an admin's reset. */
  hidden: boolean;
}

/** What every report `r` has, whether it is an incident or a result. */
export const REPORT_COLUMNS = `r.id, r.status, r.reason, r.made_at as "madeAt", r.created_at as "createdAt",
  r.time_doubtful as "timeDoubtful", r.reporter_id as "reporterId", r.client_id as "reporterClientId",
  r.hidden`;

/** A row of either select below. They have the same columns, so that one list can hold both. */
export type SummaryRow = Omit<ReportSummary, 'isMine'> & Authorship;

export const INCIDENT_SUMMARIES = `
  select ${REPORT_COLUMNS}, r.kind, unit_ref(u) as unit, r.type, r.severity, r.category,
    (select name from contests where id = r.contest_id) as "contestName",
    left(r.description, 140) as excerpt, null as duplicate, false as corrected,
    r.photo_count as "photoCount"
  from incidents r join units u on u.id = r.unit_id`;

export const RESULT_SUMMARIES = `
  select ${REPORT_COLUMNS}, 'result' as kind, unit_ref(u) as unit, null as type, null as severity,
    null as category, (select name from contests where id = r.contest_id) as "contestName",
    null as excerpt, r.duplicate, r.superseded_by is not null as corrected, 1 as "photoCount"
  from results r join units u on u.id = r.pu_id`;
