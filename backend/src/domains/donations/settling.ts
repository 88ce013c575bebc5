import {
  pointsForDonation,
  type Donation,
  type DonationFlag,
  type ProcessorName,
} from '@townbell/contract/donations';
import type { NoticeKind } from '@townbell/contract/notices';
import type { Transaction } from '../../core/database.ts';
import type { Services } from '../../core/services.ts';
import { notify } from '../notices/service.ts';
import { award } from '../points/service.ts';
import type { Verification } from './processor.ts';
import {
  findDonationByKey,
  insertUnmatchedFlag,
  lockDonation,
  savePaymentState,
  takeUnmatchedFlags,
} from './queries.ts';
import { applyVerification } from './verdicts.ts';

/** Makes a flag take turns with the verify that first learns its key, so neither misses the other. */
const lockPaymentKey = (tx: Transaction, key: string): Promise<void> => tx.lock(`payment:${key}`);

/** What the giver is told of a change. Its other flags are for an admin to look into. */
function newsOf(before: Donation, after: Donation): NoticeKind | undefined {
  if (after.flag === 'refund' && before.flag !== 'refund') return 'donation.refunded';
  if (after.status === before.status || after.status === 'pending') return undefined;
  return `donation.${after.status}`;
}

async function saveVerifications(
  services: Services,
  tx: Transaction,
  id: string,
  verifications: Verification[],
): Promise<Donation> {
  const before = await lockDonation(tx, id);
  const after = await savePaymentState(tx, id, verifications.reduce(applyVerification, before));
  const { userId, amountKobo } = after;
  if (after.flag) services.live.refreshRole(tx, 'admin', ['donations']);
  if (!userId) return after;

  if (after.status === 'success' && before.status !== 'success') {
    const amount = pointsForDonation(amountKobo);
    await award(services, tx, { userId, amount, reason: 'donation', refId: id });
  }
  const kind = newsOf(before, after);
  if (kind) await notify(services, tx, userId, { kind, subjectId: id });
  if (after.status !== before.status || after.flag !== before.flag)
    services.live.refresh(tx, userId, ['donations', 'badges']);
  return after;
}

/** Records what a verify call showed, with any refund or chargeback that came ahead of it. */
export function settleDonation(
  services: Services,
  donation: Donation,
  verification: Verification,
): Promise<Donation> {
  return services.db.transaction(async (tx) => {
    const verifications = [verification];
    for (const alias of verification.aliases ?? []) {
      await lockPaymentKey(tx, alias);
      verifications.push(...(await takeUnmatchedFlags(tx, donation.processor, alias)));
    }
    return saveVerifications(services, tx, donation.id, verifications);
  });
}

/** Flags the donation that `key` names or, if none does yet, keeps the flag until one does. */
export function flagPayment(
  services: Services,
  processor: ProcessorName,
  key: string,
  flag: DonationFlag,
): Promise<void> {
  return services.db.transaction(async (tx) => {
    await lockPaymentKey(tx, key);
    const donation = await findDonationByKey(tx, processor, key);
    if (donation) await saveVerifications(services, tx, donation.id, [{ flag }]);
    else await insertUnmatchedFlag(tx, processor, key, flag);
  });
}
