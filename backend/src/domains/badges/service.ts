import type { AuditAction } from '@townbell/contract/audit';
import type { Badge, BadgeProgress } from '@townbell/contract/badges';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { found } from '../../core/errors.ts';
import type { Parts } from '../../core/parts.ts';
import { audit } from '../audit/service.ts';
import { listBadgeProgress, syncBadges } from './queries.ts';

/**
 * A new or changed badge reaches each member when their app next reads this, which it does on
 * opening. An admin's change therefore never has to rewrite a million rows.
 */
export async function readBadges({ db, now }: Parts, userId: string): Promise<BadgeProgress[]> {
  const badges = await listBadgeProgress(db, userId);
  const isCurrent = ({ count, threshold, earnedAt }: BadgeProgress): boolean =>
    earnedAt ? count >= threshold : count < threshold;
  if (badges.every(isCurrent)) return badges;
  await syncBadges(db, userId, now());
  return listBadgeProgress(db, userId);
}

export function changeBadge(
  parts: Parts,
  actor: Actor,
  action: AuditAction,
  change: (tx: Transaction) => Promise<Badge | undefined>,
): Promise<Badge> {
  return parts.db.transaction(async (tx) => {
    const badge = found(await change(tx), 'badge');
    await audit(parts, tx, actor, { action, subjectId: badge.id, detail: { rule: badge.rule } });
    return badge;
  });
}
