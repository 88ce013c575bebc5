import { randomUUID } from 'node:crypto';
import { KOBO_PER_NAIRA, pointsForDonation, ProcessorName } from '@townbell/contract/donations';
import type { Dice } from './dice.ts';
import type { Movement } from './movement.ts';
import { insertInOrder } from './rows.ts';

/** The commonest first. */
const NAIRA = [1000, 2000, 500, 5000, 1500, 3000, 2500, 10_000, 7500, 20_000, 50_000];

export async function addDonations(
  { services, calendar, members, journal }: Movement,
  dice: Dice,
): Promise<void> {
  const gifts = members
    .filter(({ isCast, zeal }) => isCast || dice.chance(0.3 * zeal))
    .flatMap((donor) =>
      Array.from({ length: Math.ceil(donor.daysAgo / 40) }, () => ({
        userId: donor.id,
        kobo: dice.pickUnevenly(NAIRA) * KOBO_PER_NAIRA,
        isPaid: dice.chance(0.93),
        daysAgo: dice.between(donor.isCast ? 1 : 0, donor.daysAgo),
      })),
    );

  const donations = await insertInOrder(services.db, 'donations', gifts, (gift) => ({
    user_id: gift.userId,
    amount_kobo: gift.kobo,
    processor: dice.pick(ProcessorName.options),
    reference: `don-${randomUUID()}`,
    status: gift.isPaid ? 'success' : 'failed',
    checked_at: calendar.moment(gift.daysAgo),
    // No processor has heard of these, so none is ever asked.
    next_check_at: 'infinity',
    created_at: calendar.moment(gift.daysAgo),
  }));

  for (const { id: refId, userId, kobo, isPaid, daysAgo } of donations) {
    const amount = isPaid ? pointsForDonation(kobo) : 0;
    if (amount > 0) journal.awards.push({ userId, amount, reason: 'donation', refId, daysAgo });
  }
}
