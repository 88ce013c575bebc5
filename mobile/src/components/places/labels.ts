import type { UnitRef } from '@townbell/contract/places';
import { nameOf } from '../../format/places';

/** A chosen place, as the button that confirms it says it. Polling units share names. */
export const choiceLabel = (unit: UnitRef): string =>
  unit.level === 'pu' ? `${nameOf(unit)} (${unit.code})` : `all of ${nameOf(unit)}`;
