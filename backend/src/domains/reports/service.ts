import type { OfficerView, ReportReview, ReportStatus } from '@townbell/contract/reports';
import type { Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict, forbidden, invalid } from '../../core/errors.ts';
import type { Audience } from '../../core/live.ts';
import type { Services } from '../../core/services.ts';
import { findUser } from '../accounts/service.ts';
import { notify } from '../notices/service.ts';
import type { Authorship } from './columns.ts';
import { insertDecision, listDecisions, type DecisionRow } from './queries.ts';

export {
  INCIDENT_SUMMARIES,
  REPORT_COLUMNS,
  RESULT_SUMMARIES,
  type Authorship,
  type SummaryRow,
} from './columns.ts';
export { AREA_COLUMNS, OUTCOME_COLUMNS, UNIT_COLUMNS } from './csv-columns.ts';
export { EvidenceFolder } from './evidence-folder.ts';
export { handOutNext, holdEnd, type Hold, type Line, type LineQueries } from './line.ts';
export { listDecisions, type DecisionRow } from './queries.ts';

type ReportKind = 'incident' | 'result';

/** An incident or a result, as far as what they have in common goes. */
interface StoredReport extends Authorship {
  id: string;
  status: ReportStatus;
}

/** The one test of ownership. To its reporter's account, a hidden report is like anyone else's. */
export const isOwn = (user: Pick<Actor, 'id'>, report: Authorship): boolean =>
  report.reporterId === user.id && !report.hidden;

/**
 * How many photos a report that is not visibly the actor's takes from them. While an account's
 * reports are hidden it may send photos to any id, so that queued ones arrive and a guess tells nothing.
 */
export async function hiddenPhotoLimit(
  sql: Sql,
  actor: Actor,
  report: (Authorship & { photoCount: number }) | undefined,
): Promise<number | undefined> {
  const user = await findUser(sql, actor.id);
  if (!user?.reportsHidden) return undefined;
  return report?.reporterId === actor.id ? report.photoCount : 0;
}

/** The reporter's phone needs the clientId, to match a report with its copy in the outbox. */
export const withOwnership = <Report extends Authorship>(
  report: Report,
  reader: Pick<Actor, 'id'>,
): Report & { isMine: boolean; clientId?: string } =>
  isOwn(reader, report)
    ? { ...report, isMine: true, clientId: report.reporterClientId ?? undefined }
    : { ...report, isMine: false };

/** No decision leaves a report pending, so most need no query. */
const decisionsOn = async (sql: Sql, report: StoredReport): Promise<DecisionRow[]> =>
  report.status === 'pending' ? [] : listDecisions(sql, report.id);

/** Who decided what on a report. Anyone but an officer gets nothing. */
export async function officerView(
  { vault }: Services,
  sql: Sql,
  actor: Actor,
  report: StoredReport,
): Promise<OfficerView> {
  if (actor.role !== 'officer') return {};
  const decisions = await decisionsOn(sql, report);
  return {
    decisions: decisions.map((decision) => ({
      ...decision,
      reviewerName: decision.sealedName && vault.open(decision.sealedName),
    })),
  };
}

export function mustNotBeOwn(actor: Actor, report: StoredReport): void {
  if (isOwn(actor, report)) throw forbidden('Someone else must review your own report.');
}

/**
 * True when this reviewer has already made this very decision, so that it needs no repeating. It
 * may since have been overruled, and a copy that arrives late must not undo that.
 */
export async function isRepeat(
  sql: Sql,
  actor: Actor,
  report: StoredReport,
  review: ReportReview,
): Promise<boolean> {
  const decisions = await decisionsOn(sql, report);
  const own = decisions.filter(({ reviewerId }) => reviewerId === actor.id);
  return own.some(({ clientId, status }) =>
    review.clientId ? clientId === review.clientId : status === review.status,
  );
}

/** Of two reviewers who decide at once, the second is told. */
export function mustStillBe(report: StoredReport, status: ReportStatus): void {
  if (report.status !== status)
    throw conflict('alreadyDecided', 'Someone has already decided on this. Look at it again.');
}

/** Checks that an officer may verify or reject a report that the caller has locked. */
export function mustBeReviewable(
  actor: Actor,
  report: StoredReport,
  { status, from = 'pending', reason }: ReportReview,
): void {
  if (actor.role !== 'officer') throw forbidden('Only officers verify election reports.');
  mustNotBeOwn(actor, report);
  if (status !== 'verified' && status !== 'rejected')
    throw invalid({ status: 'Choose verified or rejected.' });
  mustStillBe(report, from);
  if (from !== 'pending' && !reason)
    throw invalid({ reason: 'Say why you are overruling the decision.' });
}

/** Tells the officers and, unless the report is hidden, its reporter. */
export function announceStatus(
  { live }: Services,
  tx: Transaction,
  kind: ReportKind,
  { id, reporterId, hidden }: Pick<StoredReport, 'id' | 'reporterId' | 'hidden'>,
  status: ReportStatus,
): void {
  const ownerId = hidden ? null : reporterId;
  const audiences: Audience[] = ownerId ? ['officers', `user:${ownerId}`] : ['officers'];
  live.publish(tx, audiences, { type: `${kind}.status`, id, status });
  if (ownerId) live.refresh(tx, ownerId, ['myReports', `${kind}s`]);
}

/** Records who decided, when and why. The caller sets the status on the report itself. */
export async function recordDecision(
  services: Services,
  tx: Transaction,
  actor: Actor,
  kind: ReportKind,
  report: StoredReport,
  review: ReportReview,
): Promise<void> {
  await insertDecision(tx, report.id, actor.id, review, services.now());
  announceStatus(services, tx, kind, report, review.status);
  const { id: subjectId, reporterId, hidden } = report;
  if (reporterId)
    await notify(services, tx, reporterId, { kind: `${kind}.reviewed`, subjectId, hidden });
}
