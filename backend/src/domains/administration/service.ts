import type { HomeUnitChoice, ResetCode, User } from '@townbell/contract/accounts';
import {
  SCOPE_ADVICE,
  SCOPE_LEVELS,
  type RoleChange,
  type Suspension,
} from '@townbell/contract/administration';
import type { PointsEntry } from '@townbell/contract/points';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { conflict, forbidden, found, invalid } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import {
  assignRole,
  findUser,
  moveHome,
  prepareResetCode,
  readUser,
  releasePhone,
  saveResetCode,
  suspendOrRestore,
} from '../accounts/service.ts';
import { audit, type AuditedAction } from '../audit/service.ts';
import { findEntry, reverseEntry } from '../points/service.ts';
import { chosenUnit } from '../units/service.ts';
import { listActiveAdmins } from './queries.ts';

/** Locked, so that two admins cannot each remove the other. */
export async function mustLeaveAnAdmin(tx: Transaction, leavingId: string): Promise<void> {
  await tx.lock('admins');
  const [first, second] = await listActiveAdmins(tx);
  if (first?.id === leavingId && !second)
    throw conflict('lastAdmin', 'This is the only administrator. Appoint another first.');
}

/** Makes an audited change to another user, and gives them as they then are. */
async function changeUser(
  services: Services,
  actor: Actor,
  clientId: string | undefined,
  entry: Required<Pick<AuditedAction, 'subjectId'>> & AuditedAction,
  change: (tx: Transaction) => Promise<void>,
): Promise<User> {
  if (entry.subjectId === actor.id)
    throw forbidden('Only another administrator can change your account.');
  const key = { userId: actor.id, clientId, action: `${entry.action}:${entry.subjectId}` };
  await idempotentTransaction(services, key, async (tx) => {
    found(await findUser(tx, entry.subjectId), 'member');
    await change(tx);
    await audit(services, tx, actor, entry);
  });
  return readUser(services, entry.subjectId);
}

export function setRole(
  services: Services,
  actor: Actor,
  id: string,
  { role, scopeUnitId, clientId }: RoleChange,
): Promise<User> {
  const scopeId = role === 'coordinator' && scopeUnitId ? scopeUnitId : null;
  return changeUser(
    services,
    actor,
    clientId,
    { action: 'member.setRole', subjectId: id, detail: { role, scopeId } },
    async (tx) => {
      if (scopeId && !SCOPE_LEVELS.includes((await chosenUnit(tx, scopeId, 'scopeUnitId')).level))
        throw invalid({ scopeUnitId: SCOPE_ADVICE });
      await mustLeaveAnAdmin(tx, id);
      await assignRole(services, tx, id, role, scopeId);
    },
  );
}

export function setSuspended(
  services: Services,
  actor: Actor,
  id: string,
  { suspended, clientId }: Suspension,
): Promise<User> {
  return changeUser(
    services,
    actor,
    clientId,
    { action: suspended ? 'member.suspend' : 'member.restore', subjectId: id },
    async (tx) => {
      await mustLeaveAnAdmin(tx, id);
      await suspendOrRestore(services, tx, id, suspended);
    },
  );
}

export function correctHomeUnit(
  services: Services,
  actor: Actor,
  id: string,
  { unitId, clientId }: HomeUnitChoice,
): Promise<User> {
  return changeUser(services, actor, clientId, { action: 'member.moveHome', subjectId: id }, (tx) =>
    moveHome(services, tx, id, unitId, { isCorrection: true }),
  );
}

export function freePhone(
  services: Services,
  actor: Actor,
  id: string,
  clientId?: string,
): Promise<User> {
  return changeUser(
    services,
    actor,
    clientId,
    { action: 'member.freePhone', subjectId: id },
    (tx) => releasePhone(services, tx, id),
  );
}

export async function grantResetCode(
  services: Services,
  actor: Actor,
  id: string,
  clientId?: string,
): Promise<ResetCode> {
  if (id === actor.id) throw forbidden('Make your own recovery code under Account and privacy.');
  const { code, key } = prepareResetCode(services.vault, {
    issuerId: actor.id,
    userId: id,
    clientId,
  });
  await idempotentTransaction(services, key, async (tx) => {
    found(await findUser(tx, id), 'member');
    await audit(services, tx, actor, { action: 'member.resetCode', subjectId: id });
    await saveResetCode(services, tx, id, 'admin', code);
  });
  return { code };
}

export async function takeBackPoints(
  services: Services,
  actor: Actor,
  entryId: string,
  clientId?: string,
): Promise<PointsEntry> {
  const key = { userId: actor.id, clientId, action: `member.reversePoints:${entryId}` };
  const reversalId = await idempotentTransaction(services, key, async (tx) => {
    const reversal = await reverseEntry(services, tx, entryId);
    await audit(services, tx, actor, {
      action: 'member.reversePoints',
      subjectId: reversal.userId,
      detail: { entryId, points: -reversal.amount },
    });
    return reversal.id;
  });
  return found(await findEntry(services.db, reversalId), 'points entry');
}
