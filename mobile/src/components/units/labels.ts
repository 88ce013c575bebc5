import type { UnitRef } from '@townbell/contract/units';
import { nameOf } from '../../format/units';

const MOST_WORDS = 5;

/** A polling unit's name can run to five lines, which would push its button off the screen. */
function shortened(name: string): string {
  const words = name.split(' ');
  return words.length > MOST_WORDS ? `${words.slice(0, MOST_WORDS).join(' ')}…` : name;
}

/** A chosen place, as the button that confirms it says it. Polling units share names. */
export const choiceLabel = (unit: UnitRef): string =>
  unit.level === 'pu' ? `${shortened(nameOf(unit))} (${unit.code})` : `all of ${nameOf(unit)}`;
