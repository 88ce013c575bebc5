import { REFERRAL_POINTS } from '@townbell/contract/points';
import { CODE_LENGTH } from '@townbell/contract/units';
import type { Member } from './accounts.ts';
import type { Dice } from './dice.ts';
import type { Movement } from './movement.ts';
import { oldestFirst } from './rows.ts';

/** Keen members bring in others from their LGA. That pays at a first task, so tasks come first. */
export async function addReferrals(
  { services, members, journal }: Movement,
  dice: Dice,
): Promise<void> {
  const keenByLga = new Map<string, Member[]>();
  const referrerIds = new Map<string, string>();
  for (const member of members) {
    const lga = member.home.code.slice(0, CODE_LENGTH.lga);
    const keen = keenByLga.get(lga) ?? [];
    if (keen.length > 0 && dice.chance(0.45)) referrerIds.set(member.id, dice.pick(keen).id);
    if (member.zeal > 0.4) keenByLga.set(lga, [...keen, member]);
  }
  await services.db.run(
    `update users set referred_by = referrer_id
     from unnest($1::bigint[], $2::bigint[]) referral (user_id, referrer_id) where id = user_id`,
    [[...referrerIds.keys()], [...referrerIds.values()]],
  );

  const approvals = oldestFirst(journal.awards.filter(({ reason }) => reason === 'task'));
  for (const { userId: refId, daysAgo } of approvals) {
    const userId = referrerIds.get(refId);
    if (!userId) continue;
    referrerIds.delete(refId);
    journal.awards.push({ userId, amount: REFERRAL_POINTS, reason: 'referral', refId, daysAgo });
  }
}
