import type { OfficerView, ReportReview, ReportStatus } from '@townbell/contract/reports';
import type { Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict, forbidden, invalid } from '../../core/errors.ts';
import type { Audience } from '../../core/live.ts';
import type { Parts } from '../../core/parts.ts';
import { findUser } from '../accounts/queries.ts';
import type { Authorship } from './columns.ts';
import { insertDecision, listDecisions } from './queries.ts';

export { listDecisions, type DecisionRow } from './queries.ts';

type ReportKind = 'incident' | 'result';

/** An incident or a result, as far as what they have in common goes. */
interface StoredReport extends Authorship {
  id: string;
  status: ReportStatus;
}

export const isOwn = (user: Pick<Actor, 'id'>, report: Authorship): boolean =>
  report.reporterId === user.id;

/** The reporter's phone needs the clientId, to match a report with its copy in the outbox. */
export const withOwnership = <Report extends Authorship>(
  report: Report,
  reader: Pick<Actor, 'id'>,
): Report & { isMine: boolean; clientId?: string } =>
  isOwn(reader, report)
    ? { ...report, isMine: true, clientId: report.reporterClientId ?? undefined }
    : { ...report, isMine: false };

/** The only place where a report is joined to a name. Anyone but an officer gets nothing. */
export async function officerView(
  { vault }: Parts,
  sql: Sql,
  actor: Actor,
  report: StoredReport,
): Promise<OfficerView> {
  if (actor.role !== 'officer') return {};
  const user = report.reporterId ? await findUser(sql, report.reporterId) : undefined;
  const decisions = await listDecisions(sql, report.id);
  return {
    reporter: user
      ? {
          id: user.id,
          fullName: vault.open(user.sealedName),
          phone: user.sealedPhone && vault.open(user.sealedPhone),
        }
      : null,
    decisions: decisions.map((decision) => ({
      ...decision,
      reviewerName: decision.sealedName && vault.open(decision.sealedName),
    })),
  };
}

export function mustNotBeOwn(actor: Actor, report: StoredReport): void {
  if (report.reporterId === actor.id) throw forbidden('Someone else must review your own report.');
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
  const decisions = await listDecisions(sql, report.id);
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
export function mustAwaitVerdict(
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

/** Tells the officers and the reporter. */
export function announceStatus(
  { live }: Parts,
  tx: Transaction,
  kind: ReportKind,
  { id, reporterId }: Pick<StoredReport, 'id' | 'reporterId'>,
  status: ReportStatus,
): void {
  const audiences: Audience[] = reporterId ? ['officers', `member:${reporterId}`] : ['officers'];
  live.publish(tx, audiences, { type: `${kind}.status`, id, status });
  if (reporterId) live.refresh(tx, reporterId, ['myReports', `${kind}s`]);
}

/** Records who decided, when and why. The caller sets the status on the report itself. */
export async function recordDecision(
  parts: Parts,
  tx: Transaction,
  actor: Actor,
  kind: ReportKind,
  report: StoredReport,
  review: ReportReview,
): Promise<void> {
  await insertDecision(tx, report.id, actor.id, review, parts.now());
  announceStatus(parts, tx, kind, report, review.status);
}
