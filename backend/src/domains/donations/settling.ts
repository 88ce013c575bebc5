import {
  pointsForDonation,
  type Donation,
  type DonationFlag,
  type ProcessorName,
} from '@townbell/contract/donations';
import type { Transaction } from '../../core/database.ts';
import type { Parts } from '../../core/parts.ts';
import { award } from '../points/service.ts';
import type { Verdict } from './processor.ts';
import {
  findDonationByKey,
  insertUnmatchedFlag,
  lockDonation,
  savePaymentState,
  takeUnmatchedFlags,
} from './queries.ts';
import { applyVerdict } from './verdicts.ts';

/** Makes a flag take turns with the verify that first learns its key, so neither misses the other. */
const lockPaymentKey = (tx: Transaction, key: string): Promise<void> => tx.lock(`payment:${key}`);

async function saveVerdicts(
  parts: Parts,
  tx: Transaction,
  id: string,
  verdicts: Verdict[],
): Promise<Donation> {
  const before = await lockDonation(tx, id);
  const after = await savePaymentState(tx, id, verdicts.reduce(applyVerdict, before));
  const { userId, amountKobo } = after;
  if (!userId) return after;

  if (after.status === 'success' && before.status !== 'success') {
    const amount = pointsForDonation(amountKobo);
    await award(parts, tx, { userId, amount, reason: 'donation', refId: id });
  }
  if (after.status !== before.status || after.flag !== before.flag)
    parts.live.refresh(tx, userId, ['donations', 'badges']);
  return after;
}

/** Records what a verify call showed, with any refund or chargeback that came ahead of it. */
export function settleDonation(
  parts: Parts,
  donation: Donation,
  verdict: Verdict,
): Promise<Donation> {
  return parts.db.transaction(async (tx) => {
    const verdicts = [verdict];
    for (const alias of verdict.aliases ?? []) {
      await lockPaymentKey(tx, alias);
      verdicts.push(...(await takeUnmatchedFlags(tx, donation.processor, alias)));
    }
    return saveVerdicts(parts, tx, donation.id, verdicts);
  });
}

/** Flags the donation that `key` names or, if none does yet, keeps the flag until one does. */
export function flagPayment(
  parts: Parts,
  processor: ProcessorName,
  key: string,
  flag: DonationFlag,
): Promise<void> {
  return parts.db.transaction(async (tx) => {
    await lockPaymentKey(tx, key);
    const donation = await findDonationByKey(tx, processor, key);
    if (donation) await saveVerdicts(parts, tx, donation.id, [{ flag }]);
    else await insertUnmatchedFlag(tx, processor, key, flag);
  });
}
