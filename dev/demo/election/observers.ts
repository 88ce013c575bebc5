import type { Answers, NotHeldReason } from '@townbell/contract/postings';
import { CODE_LENGTH } from '@townbell/contract/units';
import type { Member } from '../history/accounts.ts';
import type { Calendar } from '../history/calendar.ts';
import type { Dice } from '../history/dice.ts';
import { residentsOf, type Movement } from '../history/movement.ts';
import type { Place } from '../history/places.ts';
import { DEMO_STATE, DEMO_WARD } from '../sample-register.ts';

export interface Observer {
  member: Member;
  unit: Place;
  answers: Answers;
}

/** How the day is going in one state. Each is a share, from 0 to 1. */
interface Progress {
  posted: number;
  punctual: number;
  counted: number;
}

const IN_DEMO_STATE: Progress = { posted: 0.5, punctual: 0.7, counted: 0.65 };

const NOT_HELD_REASONS: NotHeldReason[] = ['noOfficials', 'noMaterials', 'bvasFailed'];

/** Observers give a real polling day's hours, even if the demo starts before them. */
function planAnswers(calendar: Calendar, progress: Progress, dice: Dice): Answers {
  const between = (from: number, to: number): string =>
    calendar.hourOn(0, dice.between(from, to)).toISOString();

  if (dice.chance(0.06)) return {};
  const arrived = { at: between(6.8, 8) };
  if (dice.chance(0.04)) return { arrived };
  if (dice.chance(0.01)) return { arrived, notHeld: { reason: dice.pick(NOT_HELD_REASONS) } };

  const opened = {
    at: dice.chance(progress.punctual) ? between(8.1, 9.2) : between(9.6, 12),
    materialsComplete: dice.chance(0.9),
    bvasWorking: dice.chance(0.94),
  };
  if (!dice.chance(progress.counted)) return { arrived, opened };
  return { arrived, opened, counted: { resultPosted: dice.chance(0.88) } };
}

const mayObserve = ({ isCast, role, daysAgo }: Member): boolean =>
  !isCast && role !== 'officer' && daysAgo > 1;

/** A state's observers. Each takes their own unit, or else a free one in their ward. */
export function planObservers(movement: Movement, state: Place, dice: Dice): Observer[] {
  const progress =
    state.code === DEMO_STATE
      ? IN_DEMO_STATE
      : {
          posted: dice.between(0.2, 0.55),
          punctual: dice.between(0.25, 0.95),
          counted: dice.between(0.25, 0.6),
        };

  // The demo ward's day is scripted.
  const taken = new Set(movement.placeAt(DEMO_WARD).children);
  const observers: Observer[] = [];
  for (const member of residentsOf(movement, state)) {
    if (!mayObserve(member) || !dice.chance(progress.posted)) continue;
    const ward = movement.placeAt(member.home.code.slice(0, CODE_LENGTH.ward));
    const unit = [member.home, ...ward.children].find((one) => !taken.has(one));
    if (!unit) continue;
    taken.add(unit);
    observers.push({ member, unit, answers: planAnswers(movement.calendar, progress, dice) });
  }
  return observers;
}
