import type { Services } from '@townbell/backend/core/services';
import type { Role } from '@townbell/contract/accounts';
import { isWithin } from '@townbell/contract/units';
import { LOGINS } from '../logins.ts';
import { openAccounts, type Member } from './accounts.ts';
import { Calendar } from './calendar.ts';
import type { Dice } from './dice.ts';
import type { Journal } from './journal.ts';
import { planPeople } from './people.ts';
import { loadPlaces, type Place, type PlaceAt } from './places.ts';
import { DAYS_BEFORE_ROLE, giveRoles } from './roles.ts';

/** The members, and what is needed to write down what they have done. */
export interface Movement {
  services: Services;
  calendar: Calendar;
  placeAt: PlaceAt;
  /** In the order that they joined. */
  members: Member[];
  journal: Journal;
}

export async function foundMovement(services: Services, dice: Dice): Promise<Movement> {
  const calendar = new Calendar(services.now());
  const placeAt = await loadPlaces(services.db);
  const people = planPeople(placeAt, dice);
  giveRoles(people, placeAt, dice);
  const members = await openAccounts(services, calendar, people);
  return { services, calendar, placeAt, members, journal: { awards: [], audit: [] } };
}

export function loginOf({ members }: Movement, role: Role): Member {
  const login = members.find(({ email }) => email === LOGINS[role].email);
  if (!login) throw new Error(`The ${role} login has no account.`);
  return login;
}

export const residentsOf = ({ members }: Movement, area: Place): Member[] =>
  members.filter(({ home }) => isWithin(home, area));

/** An area that has a coordinator. */
export interface Chapter {
  area: Place;
  coordinator: Member;
  /** When the coordinator was appointed. */
  daysAgo: number;
  /** Everyone else who lives there. */
  others: Member[];
}

export const chaptersOf = (movement: Movement): Chapter[] =>
  movement.members.flatMap((coordinator) => {
    const area = coordinator.scope;
    if (!area) return [];
    const others = residentsOf(movement, area).filter((member) => member !== coordinator);
    return { area, coordinator, daysAgo: coordinator.daysAgo - DAYS_BEFORE_ROLE, others };
  });
