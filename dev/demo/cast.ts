import { assignRole } from '@townbell/backend/domains/accounts/service';
import type { Server } from '@townbell/backend/server';
import type { Registration, Role } from '@townbell/contract/accounts';
import { DAY, lagosDay } from '@townbell/contract/time';
import { register, signIn, type SignedInCaller } from '../server/caller.ts';
import { LOGINS, NEIGHBOURS } from './logins.ts';
import { DEMO_WARD } from './sample-register.ts';

/** The demo users, signed in. */
export type Cast = Record<Role, SignedInCaller> & { neighbours: SignedInCaller[] };

async function gather(
  enter: (person: Registration, index: number) => Promise<SignedInCaller>,
): Promise<Cast> {
  return {
    volunteer: await enter(LOGINS.volunteer, 1),
    coordinator: await enter(LOGINS.coordinator, 0),
    groupLeader: await enter(LOGINS.groupLeader, 2),
    officer: await enter(LOGINS.officer, 3),
    admin: await enter(LOGINS.admin, 4),
    neighbours: await Promise.all(NEIGHBOURS.map(enter)),
  };
}

export const signInCast = (url: string): Promise<Cast> => gather((person) => signIn(url, person));

export async function registerCast({ url, services }: Server): Promise<Cast> {
  const cast = await gather((person, index) => register(url, person, `${DEMO_WARD}/${index + 1}`));
  const state = await cast.coordinator.unit(DEMO_WARD.slice(0, 2));
  await services.db.transaction(async (tx) => {
    await assignRole(services, tx, cast.coordinator.id, 'coordinator', state.id);
    await assignRole(services, tx, cast.officer.id, 'officer');
    await assignRole(services, tx, cast.admin.id, 'admin');
  });
  return cast;
}

/** Goes round a list for ever. */
export function nth<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('The list is empty.');
  return item;
}

/** That hour, Lagos time, so many days from today. */
export const daysAhead = (days: number, hour: number): string =>
  `${lagosDay(Date.now() + days * DAY)}T${hour}:00:00+01:00`;
