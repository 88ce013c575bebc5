import type { ResetCode, User } from '@townbell/contract/accounts';
import { SCOPE_ADVICE, SCOPE_LEVELS, type RoleChange } from '@townbell/contract/administration';
import type { PointsEntry } from '@townbell/contract/points';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { conflict, forbidden, found, invalid } from '../../core/errors.ts';
import type { Parts } from '../../core/parts.ts';
import { findUser } from '../accounts/queries.ts';
import { issueResetCode } from '../accounts/reset-codes.ts';
import {
  assignRole,
  moveHome,
  readUser,
  releasePhone,
  suspendOrRestore,
} from '../accounts/service.ts';
import { audit, type AuditedAction } from '../audit/service.ts';
import { chosenUnit } from '../places/service.ts';
import { reverseEntry } from '../points/service.ts';
import { listActiveAdmins } from './queries.ts';

/** Locked, so that two admins cannot each remove the other. */
export async function mustLeaveAnAdmin(tx: Transaction, leavingId: string): Promise<void> {
  await tx.lock('admins');
  const [first, second] = await listActiveAdmins(tx);
  if (first?.id === leavingId && !second)
    throw conflict('lastAdmin', 'This is the only administrator. Appoint another first.');
}

/** Makes an audited change to another member, and gives them as they then are. */
async function changeMember(
  parts: Parts,
  actor: Actor,
  entry: Required<Pick<AuditedAction, 'subjectId'>> & AuditedAction,
  change: (tx: Transaction) => Promise<void>,
): Promise<User> {
  if (entry.subjectId === actor.id)
    throw forbidden('Only another administrator can change your account.');
  await parts.db.transaction(async (tx) => {
    found(await findUser(tx, entry.subjectId), 'member');
    await change(tx);
    await audit(parts, tx, actor, entry);
  });
  return readUser(parts, entry.subjectId);
}

export function setRole(
  parts: Parts,
  actor: Actor,
  id: string,
  { role, scopeUnitId }: RoleChange,
): Promise<User> {
  const scopeId = role === 'coordinator' && scopeUnitId ? scopeUnitId : null;
  return changeMember(
    parts,
    actor,
    { action: 'member.setRole', subjectId: id, detail: { role, scopeId } },
    async (tx) => {
      if (scopeId && !SCOPE_LEVELS.includes((await chosenUnit(tx, scopeId, 'scopeUnitId')).level))
        throw invalid({ scopeUnitId: SCOPE_ADVICE });
      await mustLeaveAnAdmin(tx, id);
      await assignRole(parts, tx, id, role, scopeId);
    },
  );
}

export function setSuspended(
  parts: Parts,
  actor: Actor,
  id: string,
  suspended: boolean,
): Promise<User> {
  return changeMember(
    parts,
    actor,
    { action: suspended ? 'member.suspend' : 'member.restore', subjectId: id },
    async (tx) => {
      await mustLeaveAnAdmin(tx, id);
      await suspendOrRestore(parts, tx, id, suspended);
    },
  );
}

export function correctHomeUnit(
  parts: Parts,
  actor: Actor,
  id: string,
  unitId: string,
): Promise<User> {
  return changeMember(parts, actor, { action: 'member.moveHome', subjectId: id }, (tx) =>
    moveHome(parts, tx, id, unitId, { isCorrection: true }),
  );
}

export function freePhone(parts: Parts, actor: Actor, id: string): Promise<User> {
  return changeMember(parts, actor, { action: 'member.freePhone', subjectId: id }, (tx) =>
    releasePhone(parts, tx, id),
  );
}

export function grantResetCode(parts: Parts, actor: Actor, id: string): Promise<ResetCode> {
  if (id === actor.id) throw forbidden('Make your own recovery code under Account and privacy.');
  return parts.db.transaction(async (tx) => {
    found(await findUser(tx, id), 'member');
    await audit(parts, tx, actor, { action: 'member.resetCode', subjectId: id });
    return issueResetCode(parts, tx, id, 'admin');
  });
}

export function takeBackPoints(parts: Parts, actor: Actor, entryId: string): Promise<PointsEntry> {
  return parts.db.transaction(async (tx) => {
    const reversal = await reverseEntry(parts, tx, entryId);
    await audit(parts, tx, actor, {
      action: 'member.reversePoints',
      subjectId: reversal.userId,
      detail: { entryId, points: -reversal.amount },
    });
    return reversal;
  });
}
