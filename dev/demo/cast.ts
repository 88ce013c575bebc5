import { assignRole } from '@townbell/backend/domains/accounts/service';
import type { Server } from '@townbell/backend/server';
import type { Registration, Role } from '@townbell/contract/accounts';
import { DAY, lagosDay } from '@townbell/contract/time';
import { register, signIn, type Member } from '../server/caller.ts';
import { LOGINS, NEIGHBOURS } from './logins.ts';
import { DEMO_WARD } from './sample-register.ts';

/** The demo members, signed in. */
export type Cast = Record<Role, Member> & { neighbours: Member[] };

async function gather(
  enter: (person: Registration, index: number) => Promise<Member>,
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

export async function registerCast({ url, parts }: Server): Promise<Cast> {
  const cast = await gather((person, index) => register(url, person, `${DEMO_WARD}/${index + 1}`));
  const state = await cast.coordinator.unit(DEMO_WARD.slice(0, 2));
  await parts.db.transaction(async (tx) => {
    await assignRole(parts, tx, cast.coordinator.id, 'coordinator', state.id);
    await assignRole(parts, tx, cast.officer.id, 'officer');
    await assignRole(parts, tx, cast.admin.id, 'admin');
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
