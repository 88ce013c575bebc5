import { formatNumber } from '@townbell/contract/common';
import type { Declared, Votes } from '@townbell/contract/declared';
import type { UnitTally } from '@townbell/contract/tally';
import { labelOf } from '../../format/labels';
import { LEVEL_LABELS, nameOf } from '../../format/units';
import { dotted } from '../../format/words';
import { byVotes } from './tally-words';

export const SHORTFALL_CAUSES = 'Cancelled units or copying mistakes can cause a shortfall.';

export const SOURCE_HINT = 'Such as the collation form, or who published it. Name no observer.';

/** A seat that spans several LGAs is kept under its state, whose name would mislead. */
export function placeTitle({ unit, isWholeSeat }: Pick<Declared, 'unit' | 'isWholeSeat'>): string {
  if (unit.level === 'national') return nameOf(unit);
  if (isWholeSeat) return 'The whole seat';
  // Many wards have "Ward" in their name already.
  if (unit.level === 'ward') return nameOf(unit);
  return `${nameOf(unit)} ${labelOf(LEVEL_LABELS, unit.level)}`;
}

export const votesText = (votes: Votes): string =>
  dotted(...byVotes({ votes }).map(([party, count]) => `${party}\u00a0${formatNumber(count)}`));

/** Each party that falls short and by how much, largest first. */
export const shortfallsOf = ({ declared }: Pick<UnitTally, 'declared'>): [string, number][] =>
  byVotes({ votes: declared?.shortfalls ?? {} });

export const shortfallLabel = (shortfall: number): string => `${formatNumber(shortfall)} short`;

export const shortfallText = (party: string, shortfall: number): string =>
  `${party} was declared ${formatNumber(shortfall)} fewer ${shortfall === 1 ? 'vote' : 'votes'} than our sheets show.`;
