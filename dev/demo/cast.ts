import type { Role } from '@townbell/contract/accounts';
import { DAY, lagosDay } from '@townbell/contract/time';
import { signIn, type SignedInCaller } from '../server/caller.ts';
import { LOGINS, NEIGHBOURS } from './logins.ts';

/** The demo users, signed in. */
export type Cast = Record<Role, SignedInCaller> & { neighbours: SignedInCaller[] };

export async function signInCast(url: string): Promise<Cast> {
  return {
    volunteer: await signIn(url, LOGINS.volunteer),
    coordinator: await signIn(url, LOGINS.coordinator),
    groupLeader: await signIn(url, LOGINS.groupLeader),
    officer: await signIn(url, LOGINS.officer),
    admin: await signIn(url, LOGINS.admin),
    neighbours: await Promise.all(NEIGHBOURS.map((neighbour) => signIn(url, neighbour))),
  };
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
