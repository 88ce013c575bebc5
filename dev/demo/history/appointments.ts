import { isWithin } from '@townbell/contract/units';
import { loginOf, type Movement } from './movement.ts';
import { DAYS_BEFORE_ROLE } from './roles.ts';

/** Puts each appointment in the audit log: as made by a coordinator above, or else by the admin. */
export function addAppointments(movement: Movement): void {
  const admin = loginOf(movement, 'admin');
  const appointed = movement.members.filter(({ role }) =>
    ['coordinator', 'officer'].includes(role),
  );

  for (const [index, { id, role, scope, daysAgo }] of appointed.entries()) {
    const senior = appointed
      .slice(0, index)
      .find((earlier) => scope && earlier.scope && isWithin(scope, earlier.scope));
    movement.journal.audit.push({
      actorId: (senior ?? admin).id,
      action: 'member.setRole',
      subjectId: id,
      detail: { role, scopeId: scope?.id ?? null },
      daysAgo: daysAgo - DAYS_BEFORE_ROLE,
    });
  }
}
