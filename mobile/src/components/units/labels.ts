import type { UnitRef } from '@townbell/contract/units';
import { nameOf } from '../../format/units';

/** A chosen place, as the button that confirms it says it. Polling units share names. */
export const choiceLabel = (unit: UnitRef): string =>
  unit.level === 'pu' ? `${nameOf(unit)} (${unit.code})` : `all of ${nameOf(unit)}`;
