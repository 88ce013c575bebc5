import type { GroupApplication, GroupReview, SupportGroup } from '@townbell/contract/groups';
import type { Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict, forbidden, found, notFound } from '../../core/errors.ts';
import { once } from '../../core/once.ts';
import type { Parts } from '../../core/parts.ts';
import type { Vault } from '../../core/vault.ts';
import { findUser, lockUser } from '../accounts/queries.ts';
import { assignRole } from '../accounts/service.ts';
import { audit } from '../audit/service.ts';
import { removeFiles } from '../media/service.ts';
import { chosenUnit } from '../places/service.ts';
import {
  findGroup,
  findGroupByClientId,
  insertGroup,
  listGroupsLedBy,
  saveGroupReview,
  updateApplication,
  type GroupRow,
} from './queries.ts';

const MAX_GROUPS_LED = 50;

export const openGroup = (
  vault: Vault,
  { sealedName, sealedPhone, ...group }: GroupRow,
): SupportGroup => ({
  ...group,
  leaderName: sealedName && vault.open(sealedName),
  leaderPhone: sealedPhone && vault.open(sealedPhone),
});

export const maySeeWhole = (actor: Actor, group: GroupRow): boolean =>
  group.leaderId === actor.id || actor.role === 'admin';

export async function readGroup(
  { db, vault }: Parts,
  actor: Actor,
  id: string,
): Promise<SupportGroup> {
  const group = await findGroup(db, id);
  if (!group || !maySeeWhole(actor, group)) throw notFound('group');
  return openGroup(vault, group);
}

export async function readOwnGroup(sql: Sql, actor: Actor, id: string): Promise<GroupRow> {
  const group = await findGroup(sql, id);
  if (group?.leaderId !== actor.id) throw notFound('group');
  return group;
}

export async function applyForGroup(
  parts: Parts,
  actor: Actor,
  application: GroupApplication,
): Promise<SupportGroup> {
  const { db, vault } = parts;
  async function create(): Promise<{ id: string }> {
    await chosenUnit(db, application.unitId);
    if ((await listGroupsLedBy(db, actor.id)).length >= MAX_GROUPS_LED)
      throw conflict('tooManyGroups', `One member can apply for ${MAX_GROUPS_LED} groups at most.`);
    return insertGroup(db, vault, actor.id, application);
  }
  const { id } = await once(create, () => findGroupByClientId(db, actor.id, application.clientId));
  return readGroup(parts, actor, id);
}

export async function resubmitGroup(
  parts: Parts,
  actor: Actor,
  id: string,
  application: GroupApplication,
): Promise<SupportGroup> {
  async function resubmit(tx: Transaction): Promise<{ id: string }> {
    await tx.lock(`group:${id}`);
    const group = await readOwnGroup(tx, actor, id);
    if (group.status !== 'rejected' || group.clientId === application.clientId) {
      throw conflict('notRejected', 'Only an application that was rejected can be sent again.');
    }
    await chosenUnit(tx, application.unitId);
    if (application.documentCount > 0) await removeFiles(parts, tx, 'group', [id]);
    await updateApplication(tx, parts.vault, id, {
      ...application,
      documentCount: application.documentCount || group.documentCount,
    });
    return group;
  }
  const saved = await once(
    () => parts.db.transaction(resubmit),
    () => findGroupByClientId(parts.db, actor.id, application.clientId),
  );
  return readGroup(parts, actor, saved.id);
}

async function promoteLeader(parts: Parts, tx: Transaction, leaderId: string): Promise<void> {
  await lockUser(tx, leaderId);
  if ((await findUser(tx, leaderId))?.role === 'volunteer')
    await assignRole(parts, tx, leaderId, 'groupLeader');
}

export async function reviewGroup(
  parts: Parts,
  actor: Actor,
  id: string,
  review: GroupReview,
): Promise<SupportGroup> {
  await parts.db.transaction(async (tx) => {
    await tx.lock(`group:${id}`);
    const { leaderId, status, reviewerId, clientId } = found(await findGroup(tx, id), 'group');
    if (leaderId === actor.id) throw forbidden('Another administrator must review your own group.');
    if (reviewerId === actor.id && status === review.status) return;
    if (status !== 'submitted' || !leaderId)
      throw conflict('alreadyDecided', `This application has already been ${status}.`);
    if (review.submission && review.submission !== clientId)
      throw conflict('resubmitted', 'The leader has sent this again since you read it.');

    await saveGroupReview(tx, id, actor.id, review);
    await audit(parts, tx, actor, {
      action: 'group.review',
      subjectId: id,
      detail: { status: review.status },
    });
    parts.live.refresh(tx, leaderId, ['groups']);
    if (review.status === 'approved') await promoteLeader(parts, tx, leaderId);
  });
  return readGroup(parts, actor, id);
}
