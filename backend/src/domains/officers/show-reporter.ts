import { REPORTERS_PER_HOUR } from '@townbell/contract/officers';
import type { Reporter } from '@townbell/contract/reports';
import { HOUR, MINUTE, SECOND } from '@townbell/contract/time';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { conflict, found, tooMany } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { readUser } from '../accounts/service.ts';
import {
  findReportRef,
  insertLogEntry,
  listUsesSince,
  type Allowance,
  type ReportRef,
} from './queries.ts';

const COUNTED: Record<Allowance, string> = {
  ordinary: 'reporters',
  serious: 'reporters of serious incidents',
  posting: 'posted observers',
};

function allowanceFor({ kind, severity }: ReportRef): Allowance {
  if (kind === 'posting') return 'posting';
  return severity === 'high' ? 'serious' : 'ordinary';
}

async function mustHaveAllowance(
  tx: Transaction,
  officerId: string,
  allowance: Allowance,
  now: Date,
): Promise<void> {
  // An officer's requests take turns, whichever server process each one reaches.
  await tx.lock(`allowance:${officerId}`);
  const hourAgo = new Date(now.getTime() - HOUR);
  const uses = await listUsesSince(tx, officerId, allowance, hourAgo);
  const nextToLapse = uses[REPORTERS_PER_HOUR - 1];
  if (!nextToLapse) return;

  const waitMs = Date.parse(nextToLapse.createdAt) - hourAgo.getTime();
  throw tooMany(
    `You have seen ${REPORTERS_PER_HOUR} ${COUNTED[allowance]} in an hour. ` +
      `Ask another officer, or try again in ${Math.ceil(waitMs / MINUTE)} min.`,
    Math.ceil(waitMs / SECOND),
  );
}

/** The only place where a report or a posting is joined to a name. */
export async function showReporter(
  services: Services,
  officer: Actor,
  reportId: string,
  clientId: string | undefined,
): Promise<Reporter> {
  const report = found(await findReportRef(services.db, reportId), 'report');
  if (!report.reporterId)
    throw conflict('reporterDeleted', 'This reporter has deleted their account.');
  const allowance = allowanceFor(report);

  const key = { userId: officer.id, clientId, action: `reporter.show:${report.id}` };
  await idempotentTransaction(services, key, async (tx) => {
    await mustHaveAllowance(tx, officer.id, allowance, services.now());
    await insertLogEntry(
      tx,
      { officerId: officer.id, action: 'showReporter', allowance, subject: report },
      services.now(),
    );
  });
  const { fullName, phone } = await readUser(services, report.reporterId);
  return { fullName, phone };
}
