import type { Badge, BadgeEdit, BadgeProgress, NewBadge } from '@townbell/contract/badges';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { found } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { mustBeCurrent } from '../../core/versions.ts';
import { audit } from '../audit/service.ts';
import { notify } from '../notices/service.ts';
import {
  deleteBadge,
  findBadge,
  insertBadge,
  listBadgeProgress,
  lockBadge,
  syncBadges,
  updateBadge,
} from './queries.ts';

/** Brings a user's badges into line with what they have done, and tells them of each new one. */
export async function settleBadges(
  services: Services,
  tx: Transaction,
  userId: string,
): Promise<void> {
  for (const { id } of await syncBadges(tx, userId, services.now()))
    await notify(services, tx, userId, { kind: 'badge.earned', subjectId: id });
}

/**
 * A new or changed badge reaches each user when their app next reads this, which it does on
 * opening. An admin's change therefore never has to rewrite a million rows.
 */
export async function readBadges(services: Services, userId: string): Promise<BadgeProgress[]> {
  const { db } = services;
  const badges = await listBadgeProgress(db, userId);
  const isCurrent = ({ count, threshold, earnedAt }: BadgeProgress): boolean =>
    earnedAt ? count >= threshold : count < threshold;
  if (badges.every(isCurrent)) return badges;
  await db.transaction((tx) => settleBadges(services, tx, userId));
  return listBadgeProgress(db, userId);
}

export const readBadge = async ({ db }: Services, id: string): Promise<Badge> =>
  found(await findBadge(db, id), 'badge');

export async function createBadge(
  services: Services,
  actor: Actor,
  badge: NewBadge,
): Promise<Badge> {
  const key = { userId: actor.id, clientId: badge.clientId, action: 'badge.create' };
  const badgeId = await idempotentTransaction(services, key, async (tx) => {
    const { id, rule } = await insertBadge(tx, badge);
    await audit(services, tx, actor, { action: 'badge.create', subjectId: id, detail: { rule } });
    return id;
  });
  return readBadge(services, badgeId);
}

export async function editBadge(
  services: Services,
  actor: Actor,
  id: string,
  edit: BadgeEdit,
): Promise<Badge> {
  const key = { userId: actor.id, clientId: edit.clientId, action: `badge.edit:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    mustBeCurrent(found(await lockBadge(tx, id), 'badge'), edit);
    const { rule } = await updateBadge(tx, id, edit);
    await audit(services, tx, actor, { action: 'badge.edit', subjectId: id, detail: { rule } });
  });
  return readBadge(services, id);
}

export function removeBadge(
  services: Services,
  actor: Actor,
  id: string,
  clientId: string | undefined,
): Promise<Badge> {
  const key = { userId: actor.id, clientId, action: `badge.delete:${id}` };
  return idempotentTransaction(services, key, async (tx) => {
    const badge = found(await deleteBadge(tx, id), 'badge');
    const detail = { rule: badge.rule };
    await audit(services, tx, actor, { action: 'badge.delete', subjectId: id, detail });
    return badge;
  });
}
