import { CODE_LENGTH } from '@townbell/contract/units';
import { DEMO_LGA } from '../sample-register.ts';
import type { Dice } from './dice.ts';
import type { Person } from './people.ts';
import type { PlaceAt } from './places.ts';

/** How long a member has belonged when they are given a role. */
export const DAYS_BEFORE_ROLE = 2;

const OTHER_OFFICERS = 5;
const OTHER_GROUP_LEADERS = 36;
const MEMBERS_FOR_A_COORDINATOR = 10;

/** Five states, the demo LGA and two of its wards. Any area with few members is vacant too. */
const VACANT = ['06', '21', '34', '35', '36', DEMO_LGA, `${DEMO_LGA}/04`, `${DEMO_LGA}/07`];

const canTakeRole = ({ role, isCast, daysAgo }: Person): boolean =>
  role === 'volunteer' && !isCast && daysAgo > 14;

function byArea(people: Person[], codeLength: number): Map<string, Person[]> {
  const areas = new Map<string, Person[]>();
  for (const person of people) {
    const code = person.home.code.slice(0, codeLength);
    areas.set(code, [...(areas.get(code) ?? []), person]);
  }
  return areas;
}

/** Changes the roles of some of `people`. An area's coordinator is the first to have joined there. */
export function giveRoles(people: Person[], placeAt: PlaceAt, dice: Dice): void {
  for (const codeLength of [CODE_LENGTH.state, CODE_LENGTH.lga, CODE_LENGTH.ward]) {
    for (const [code, residents] of byArea(people, codeLength)) {
      const isLed = residents.some(({ scope }) => scope?.code === code);
      const isVacant = VACANT.includes(code) || residents.length < MEMBERS_FOR_A_COORDINATOR;
      const first = residents.find(canTakeRole);
      if (isLed || isVacant || !first) continue;
      first.role = 'coordinator';
      first.scope = placeAt(code);
      first.zeal = Math.max(first.zeal, 0.4);
    }
  }

  const rest = dice.shuffled(people.filter(canTakeRole));
  for (const person of rest.splice(0, OTHER_OFFICERS)) person.role = 'officer';
  for (const person of rest.splice(0, OTHER_GROUP_LEADERS)) person.role = 'groupLeader';
}
