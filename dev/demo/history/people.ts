import type { Registration, Role } from '@townbell/contract/accounts';
import { nth } from '../cast.ts';
import { LOGINS, NEIGHBOURS, WARD_COORDINATOR } from '../logins.ts';
import { DEMO_LGA, DEMO_STATE, DEMO_WARD } from '../sample-register.ts';
import type { Dice } from './dice.ts';
import { nameIn } from './names.ts';
import type { Place, PlaceAt } from './places.ts';
import { oldestFirst } from './rows.ts';
import { stateOf, STATES } from './states.ts';

export const DAYS_OF_HISTORY = 92;

const OTHERS_IN_WARD = 34;
const OTHERS_IN_LGA = 130;

export interface Person extends Pick<Registration, 'fullName' | 'phone' | 'email'> {
  home: Place;
  /** When they joined. */
  daysAgo: number;
  /** From 0 to 1: how likely they are to take part in anything. */
  zeal: number;
  role: Role;
  scope?: Place;
  /** A test login or a neighbour. What they do today is scripted, and not left to the dice. */
  isCast: boolean;
}

function planCast(placeAt: PlaceAt): Person[] {
  const ward = placeAt(DEMO_WARD);
  const person = (who: Registration, unit: number, daysAgo: number, zeal: number): Person => ({
    ...who,
    home: nth(ward.children, unit),
    daysAgo,
    zeal,
    role: 'volunteer',
    isCast: true,
  });

  return [
    { ...person(LOGINS.admin, 4, DAYS_OF_HISTORY + 0.9, 0.25), role: 'admin' },
    { ...person(LOGINS.officer, 3, DAYS_OF_HISTORY + 0.6, 0.3), role: 'officer' },
    {
      ...person(LOGINS.coordinator, 0, DAYS_OF_HISTORY + 0.3, 0.5),
      role: 'coordinator',
      scope: placeAt(DEMO_STATE),
    },
    person(LOGINS.volunteer, 1, 85.5, 0.75),
    person(LOGINS.groupLeader, 2, 61.5, 0.45),
    ...NEIGHBOURS.map((who, index): Person => {
      const neighbour = person(who, index, 90.5 - 2 * index, 0.85 - 0.05 * index);
      return who === WARD_COORDINATOR
        ? { ...neighbour, role: 'coordinator', scope: ward }
        : neighbour;
    }),
  ];
}

/** A ward for each of the other members. The demo's own ward and LGA are the best filled. */
function planWards(placeAt: PlaceAt, dice: Dice): Place[] {
  const otherWards = placeAt(DEMO_LGA).children.filter(({ code }) => code !== DEMO_WARD);
  return [
    ...Array.from({ length: OTHERS_IN_WARD }, () => placeAt(DEMO_WARD)),
    ...Array.from({ length: OTHERS_IN_LGA }, () => dice.pickUnevenly(otherWards)),
    ...[...STATES].flatMap(([state, { members }]) => {
      const lgas = dice.shuffled(placeAt(state).children.filter(({ code }) => code !== DEMO_LGA));
      return Array.from({ length: members }, () => dice.pick(dice.pickUnevenly(lgas).children));
    }),
  ];
}

/** Everyone, in the order that they joined. More join each week, and a few do most of the work. */
export function planPeople(placeAt: PlaceAt, dice: Dice): Person[] {
  const others = planWards(placeAt, dice).map((ward, index): Person => ({
    fullName: nameIn(stateOf(ward.code).region, dice),
    phone: `+234800001${String(index).padStart(4, '0')}`,
    email: `member${index}@example.com`,
    home: dice.pick(ward.children),
    daysAgo: DAYS_OF_HISTORY - (DAYS_OF_HISTORY - 0.5) * Math.sqrt(dice.between(0, 1)),
    zeal: 0.02 + 0.85 * dice.between(0, 1) ** 2.5,
    role: 'volunteer',
    isCast: false,
  }));
  return oldestFirst([...planCast(placeAt), ...others]);
}
