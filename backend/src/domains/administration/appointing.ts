import { isInScope, type User } from '@townbell/contract/accounts';
import { mayAppointTo, type Appointment, type RoleChange } from '@townbell/contract/administration';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import { forbidden } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { assignRole, findUser, lockUser } from '../accounts/service.ts';
import { audit } from '../audit/service.ts';
import { chosenUnit } from '../units/service.ts';
import { leadsApprovedGroup } from './queries.ts';

type Subject = Pick<User, 'id' | 'role' | 'scopeUnit' | 'homeUnit' | 'suspended'>;

function isBeneath(actor: Actor, { role, scopeUnit, homeUnit, suspended }: Subject): boolean {
  if (suspended) return false;
  if (scopeUnit) return mayAppointTo(actor, scopeUnit);
  const holdsNoOffice = role === 'volunteer' || role === 'groupLeader';
  return holdsNoOffice && homeUnit !== null && isInScope(actor, homeUnit);
}

async function allowedChange(
  sql: Sql,
  actor: Actor,
  { id, scopeUnit }: Subject,
  { role, scopeUnitId }: RoleChange,
): Promise<Appointment> {
  if (role === 'volunteer' && scopeUnit)
    return {
      id,
      role: (await leadsApprovedGroup(sql, id)) ? 'groupLeader' : role,
      scopeUnitId: null,
    };

  if (role === 'coordinator' && scopeUnitId) {
    const unit = await chosenUnit(sql, scopeUnitId, 'scopeUnitId');
    if (mayAppointTo(actor, unit)) return { id, role, scopeUnitId };
  }
  throw forbidden('You can only appoint and remove coordinators of the areas inside your own.');
}

/** A coordinator's change to a user's role. The reply has none of the details that an admin's has. */
export function appointOrRemove(
  services: Services,
  actor: Actor,
  id: string,
  change: RoleChange,
): Promise<Appointment> {
  const key = { userId: actor.id, clientId: change.clientId, action: `member.appoint:${id}` };
  return idempotentTransaction(services, key, async (tx) => {
    await lockUser(tx, id);
    const user = await findUser(tx, id);
    // One answer for every reason, so that it does not say who is an officer or where someone lives.
    if (!user || !isBeneath(actor, user))
      throw forbidden("You cannot change this member's role. Ask an administrator.");

    const appointment = await allowedChange(tx, actor, user, change);
    const { role, scopeUnitId: scopeId } = appointment;
    await assignRole(services, tx, id, role, scopeId);
    await audit(services, tx, actor, {
      action: 'member.setRole',
      subjectId: id,
      detail: { role, scopeId },
    });
    return appointment;
  });
}
