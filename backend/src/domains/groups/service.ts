import {
  MAX_GROUP_DOCUMENTS,
  TOO_MANY_DOCUMENTS,
  type GroupApplication,
  type GroupResubmission,
  type GroupReview,
  type SupportGroup,
} from '@townbell/contract/groups';
import type { Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict, forbidden, found, invalid, notFound } from '../../core/errors.ts';
import { idempotent, idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import type { Vault } from '../../core/vault.ts';
import { mustBeCurrent } from '../../core/versions.ts';
import { assignRole, findUser, lockUser } from '../accounts/service.ts';
import { audit } from '../audit/service.ts';
import { removeFilesAt } from '../media/service.ts';
import { notify } from '../notices/service.ts';
import { chosenUnit } from '../units/service.ts';
import {
  findGroup,
  findGroupByClientId,
  insertGroup,
  listGroupsLedBy,
  lockGroup,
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
  { db, vault }: Services,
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

export function refreshGroups({ live }: Services, tx: Transaction, leaderId: string | null): void {
  if (leaderId) live.refresh(tx, leaderId, ['groups']);
  live.refreshRole(tx, 'admin', ['groups']);
}

/** A group keeps the `clientId` of its latest submission alone, so a key covers the earlier ones. */
async function submitOnce(
  services: Services,
  actor: Actor,
  clientId: string,
  submit: (tx: Transaction) => Promise<{ id: string }>,
): Promise<SupportGroup> {
  const key = { userId: actor.id, clientId, action: 'group.submit' };
  const { id } = await idempotent(
    () => idempotentTransaction(services, key, submit),
    () => findGroupByClientId(services.db, actor.id, clientId),
  );
  return readGroup(services, actor, id);
}

export function applyForGroup(
  services: Services,
  actor: Actor,
  application: GroupApplication,
): Promise<SupportGroup> {
  return submitOnce(services, actor, application.clientId, async (tx) => {
    await chosenUnit(tx, application.unitId);
    if ((await listGroupsLedBy(tx, actor.id)).length >= MAX_GROUPS_LED)
      throw conflict('tooManyGroups', `One member can apply for ${MAX_GROUPS_LED} groups at most.`);
    refreshGroups(services, tx, actor.id);
    return insertGroup(tx, services.vault, actor.id, application);
  });
}

export function resubmitGroup(
  services: Services,
  actor: Actor,
  id: string,
  application: GroupResubmission,
): Promise<SupportGroup> {
  return submitOnce(services, actor, application.clientId, async (tx) => {
    await lockGroup(tx, id);
    const group = await readOwnGroup(tx, actor, id);
    mustBeCurrent(group, application);
    if (group.status !== 'rejected' || group.clientId === application.clientId)
      throw conflict('notRejected', 'Only an application that was rejected can be sent again.');
    await chosenUnit(tx, application.unitId);

    const { documentUrls } = group;
    const keptUrls = application.keptUrls ?? (application.documentCount > 0 ? [] : documentUrls);
    const droppedUrls = documentUrls.filter((url) => !keptUrls.includes(url));
    const documentCount = documentUrls.length - droppedUrls.length + application.documentCount;
    if (documentCount > MAX_GROUP_DOCUMENTS) throw invalid({ documentCount: TOO_MANY_DOCUMENTS });

    await removeFilesAt(services, tx, { parentKind: 'group', parentId: id }, droppedUrls);
    await updateApplication(tx, services.vault, id, { ...application, documentCount });
    refreshGroups(services, tx, actor.id);
    return { id };
  });
}

async function promoteLeader(services: Services, tx: Transaction, leaderId: string): Promise<void> {
  await lockUser(tx, leaderId);
  if ((await findUser(tx, leaderId))?.role === 'volunteer')
    await assignRole(services, tx, leaderId, 'groupLeader');
}

export async function reviewGroup(
  services: Services,
  actor: Actor,
  id: string,
  review: GroupReview,
): Promise<SupportGroup> {
  const key = { userId: actor.id, clientId: review.clientId, action: `group.review:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    await lockGroup(tx, id);
    const { leaderId, status, reviewerId, clientId } = found(await findGroup(tx, id), 'group');
    if (leaderId === actor.id) throw forbidden('Another administrator must review your own group.');
    if (reviewerId === actor.id && status === review.status) return;
    if (status !== 'submitted' || !leaderId)
      throw conflict('alreadyDecided', `This application has already been ${status}.`);
    if (review.submission && review.submission !== clientId)
      throw conflict('resubmitted', 'The leader has sent this again since you read it.');

    await saveGroupReview(tx, id, actor.id, review);
    await audit(services, tx, actor, {
      action: 'group.review',
      subjectId: id,
      detail: { status: review.status },
    });
    refreshGroups(services, tx, leaderId);
    await notify(services, tx, leaderId, { kind: `group.${review.status}`, subjectId: id });
    if (review.status === 'approved') await promoteLeader(services, tx, leaderId);
  });
  return readGroup(services, actor, id);
}
