import { z } from 'zod';
import { Contact, isInScope, Role, scopeOf, User } from './accounts.ts';
import { Id, PageQuery } from './common.ts';
import type { Level, UnitRef } from './units.ts';
import { Repeatable } from './writes.ts';

export const SCOPE_LEVELS: readonly Level[] = ['state', 'lga', 'ward'];
export const SCOPE_ADVICE = 'Choose the state, LGA or ward that they coordinate.';

export const RoleChange = Repeatable.extend({ role: Role, scopeUnitId: Id.nullish() }).refine(
  ({ role, scopeUnitId }) => role !== 'coordinator' || scopeUnitId,
  {
    path: ['scopeUnitId'],
    error: SCOPE_ADVICE,
  },
);
export type RoleChange = z.infer<typeof RoleChange>;

/** What a coordinator is told of a change of role. */
export const Appointment = User.pick({ id: true, role: true, scopeUnitId: true });
export type Appointment = z.infer<typeof Appointment>;

/** Whether a user may appoint and remove a unit's coordinators: inside their scope, but not to it. */
export const mayAppointTo = (
  user: { role: Role; scopeUnit: { code: string } | null },
  unit: Pick<UnitRef, 'code' | 'level'>,
): boolean =>
  SCOPE_LEVELS.includes(unit.level) && isInScope(user, unit) && unit.code !== scopeOf(user)?.code;

export const Suspension = Repeatable.extend({ suspended: z.boolean() });
export type Suspension = z.infer<typeof Suspension>;

/** A body and not a query, so that no proxy logs the number. */
export const UserLookup = z.object({ contact: Contact });

export const UsersQuery = PageQuery.extend({ role: Role.optional(), unitId: Id.optional() });
export type UsersQuery = z.infer<typeof UsersQuery>;

export const UserSummary = User.pick({
  id: true,
  fullName: true,
  role: true,
  homeUnit: true,
  suspended: true,
});
export type UserSummary = z.infer<typeof UserSummary>;

export const Overview = z.object({
  members: z.number(),
  roles: z.partialRecord(Role, z.number()),
  joinedByDay: z.array(z.object({ day: z.string(), count: z.number() })),
  waiting: z.object({
    completions: z.number(),
    groups: z.number(),
    incidents: z.number(),
    results: z.number(),
  }),
});
export type Overview = z.infer<typeof Overview>;
