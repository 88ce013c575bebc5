import type { OfficerView, ReportReview, ReportStatus } from '@townbell/contract/reports';
import type { Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict, forbidden, invalid } from '../../core/errors.ts';
import type { Audience } from '../../core/live.ts';
import type { Parts } from '../../core/parts.ts';
import { findUser } from '../accounts/queries.ts';
import { listDecisions, saveDecision, type Authorship, type ReportTable } from './queries.ts';

/** An incident or a result, as far as what they have in common goes. */
interface StoredReport extends Authorship {
  id: string;
  status: ReportStatus;
}

/** The reporter's phone needs the clientId, to match a report with its copy in the outbox. */
export const withOwnClientId = <Report extends Authorship>(
  report: Report,
  actor: Actor,
): Report & { clientId?: string } =>
  report.reporterId === actor.id
    ? { ...report, clientId: report.reporterClientId ?? undefined }
    : report;

/** The only place where a report is joined to a name. Anyone but an officer gets nothing. */
export async function officerView(
  { vault }: Parts,
  sql: Sql,
  actor: Actor,
  report: StoredReport,
): Promise<OfficerView> {
  if (actor.role !== 'officer') return {};
  const user = report.reporterId ? await findUser(sql, report.reporterId) : undefined;
  const decisions = await listDecisions(sql, [report.id]);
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
  const decisions = await listDecisions(sql, [report.id]);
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

/** Records who decided, when and why, and tells the officers and the reporter. */
export async function decide(
  parts: Parts,
  tx: Transaction,
  actor: Actor,
  table: ReportTable,
  report: StoredReport,
  review: ReportReview,
): Promise<void> {
  const { id, reporterId } = report;
  await saveDecision(tx, table, id, actor.id, review, parts.now());
  const type = table === 'incidents' ? 'incident.status' : 'result.status';
  const audiences: Audience[] = reporterId ? ['officers', `member:${reporterId}`] : ['officers'];
  parts.live.publish(tx, audiences, { type, id, status: review.status });
  if (reporterId) parts.live.refresh(tx, reporterId, ['myReports', table]);
}
