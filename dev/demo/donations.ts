import type { Server } from '@townbell/backend/server';
import { KOBO_PER_NAIRA, type Donation } from '@townbell/contract/donations';
import { ok } from '../server/caller.ts';
import { nth, type Cast } from './cast.ts';

/** The one that is paid twice is flagged in the ledger. */
const GIFTS = [
  { naira: 10_000, payments: 0 },
  { naira: 5000, payments: 2 },
  { naira: 2000, payments: 1 },
];

export async function seedDonations(
  { services }: Server,
  { admin, neighbours }: Cast,
): Promise<void> {
  const usesRealProcessor = services.settings.FLUTTERWAVE_API_URL.startsWith('https:');
  if (usesRealProcessor) return;

  for (const [index, { naira, payments }] of GIFTS.entries()) {
    const gift = { amountKobo: naira * KOBO_PER_NAIRA, processor: 'flutterwave' };
    const { checkoutUrl } = await ok(nth(neighbours, index).post<Donation>('/donations', gift));
    for (let paid = 0; paid < payments; paid += 1) await fetch(`${checkoutUrl}/pay`);
  }
  // This gives the audit log an entry under Donations.
  await ok(admin.get('/ledger.csv'));
}
