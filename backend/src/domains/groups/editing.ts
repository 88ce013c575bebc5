import type {
  GroupEdit,
  GroupWithdrawal,
  ProposalReview,
  SupportGroup,
} from '@townbell/contract/groups';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { conflict, forbidden, found } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { mustBeCurrent } from '../../core/versions.ts';
import { assignRole, findUser, lockUser } from '../accounts/service.ts';
import { audit } from '../audit/service.ts';
import { notify } from '../notices/service.ts';
import { chosenUnit } from '../units/service.ts';
import { applyProposal, closeProposal, markWithdrawn, updateDetails } from './editing-queries.ts';
import { findGroup, listGroupsLedBy, lockGroup, type GroupRow } from './queries.ts';
import { readGroup, readOwnGroup, refreshGroups } from './service.ts';

function mustBeApproved({ status, isWithdrawn }: GroupRow): void {
  if (isWithdrawn) throw conflict('withdrawn', 'An administrator has withdrawn this group.');
  if (status !== 'approved') throw conflict('notApproved', 'This group has not been approved.');
}

/** A new name or area waits for review, and the group stays listed as it was. The rest changes at once. */
export async function editGroup(
  services: Services,
  actor: Actor,
  id: string,
  edit: GroupEdit,
): Promise<SupportGroup> {
  const key = { userId: actor.id, clientId: edit.clientId, action: `group.edit:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    await lockGroup(tx, id);
    const group = await readOwnGroup(tx, actor, id);
    mustBeApproved(group);
    mustBeCurrent(group, edit);
    await chosenUnit(tx, edit.unitId);

    const needsReview = edit.name !== group.name || edit.unitId !== group.unitId;
    await updateDetails(tx, services.vault, id, edit, needsReview ? edit : undefined);
    await audit(services, tx, actor, { action: 'group.edit', subjectId: id });
    refreshGroups(services, tx, actor.id);
  });
  return readGroup(services, actor, id);
}

export async function reviewProposal(
  services: Services,
  actor: Actor,
  id: string,
  review: ProposalReview,
): Promise<SupportGroup> {
  const key = { userId: actor.id, clientId: review.clientId, action: `group.reviewChange:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    await lockGroup(tx, id);
    const { leaderId, proposal } = found(await findGroup(tx, id), 'group');
    if (leaderId === actor.id) throw forbidden('Another administrator must review your own group.');
    if (!proposal || !leaderId)
      throw conflict('alreadyDecided', 'This change is no longer waiting for review.');
    if (review.name !== proposal.name || review.unitId !== proposal.unit.id)
      throw conflict('resubmitted', 'The leader has changed this again since you read it.');

    const isApproved = review.status === 'approved';
    if (isApproved) await applyProposal(tx, id);
    await closeProposal(tx, id, review);
    await audit(services, tx, actor, {
      action: 'group.reviewChange',
      subjectId: id,
      detail: { status: review.status },
    });
    refreshGroups(services, tx, leaderId);
    const kind = isApproved ? 'group.changeApproved' : 'group.changeRejected';
    await notify(services, tx, leaderId, { kind, subjectId: id });
  });
  return readGroup(services, actor, id);
}

async function demoteIfLeadingNone(
  services: Services,
  tx: Transaction,
  leaderId: string,
): Promise<void> {
  await lockUser(tx, leaderId);
  const led = await listGroupsLedBy(tx, leaderId);
  if (led.some(({ status }) => status === 'approved')) return;
  if ((await findUser(tx, leaderId))?.role === 'groupLeader')
    await assignRole(services, tx, leaderId, 'volunteer');
}

/** Unlists a group. Its leader can put it right and apply again, and its member list is kept for then. */
export async function withdrawGroup(
  services: Services,
  actor: Actor,
  id: string,
  { reason, clientId }: GroupWithdrawal,
): Promise<SupportGroup> {
  const key = { userId: actor.id, clientId, action: `group.withdraw:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    await lockGroup(tx, id);
    const group = found(await findGroup(tx, id), 'group');
    mustBeApproved(group);

    await markWithdrawn(tx, id, actor.id, reason);
    await audit(services, tx, actor, { action: 'group.withdraw', subjectId: id });
    refreshGroups(services, tx, group.leaderId);
    if (!group.leaderId) return;
    await notify(services, tx, group.leaderId, { kind: 'group.withdrawn', subjectId: id });
    await demoteIfLeadingNone(services, tx, group.leaderId);
  });
  return readGroup(services, actor, id);
}
