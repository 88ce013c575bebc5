import { formatNumber } from '@townbell/contract/common';
import { shareOf, type PlaceOverview } from '@townbell/contract/overview';
import { countOf, dotted } from '../../format/words';

export const MEASURE_NAMES = {
  observers: 'Observers',
  opened: 'Opened',
  sheets: 'Sheets',
  incidents: 'Incidents',
};
export type Measure = keyof typeof MEASURE_NAMES;

/** What each measure's figure is, with its base. */
export const MEASURE_BASES: Record<Measure, string> = {
  observers: 'Units with an observer posted, of all that vote',
  opened: 'Units open by 09:30, of those that have reported',
  sheets: "Sheets verified, of all in the day's contests",
  incidents: 'Incidents reported, less those rejected',
};

export interface Reading {
  /** Short enough for a tile. */
  figure: string;
  words: string;
  /** From 0 to 1: how darkly its tile is shaded. */
  depth: number;
}

const share = (part: number, whole: number, noun: string, what: string): Reading => ({
  figure: shareOf(part, whole),
  words:
    whole === 0 ? `No ${noun} yet` : `${formatNumber(part)} of ${countOf(whole, noun)} ${what}`,
  depth: part / Math.max(whole, 1),
});

/** Incidents have no whole to be a share of, so they are shaded against the most among `places`. */
export function readingOf(
  measure: Measure,
  place: PlaceOverview,
  places: PlaceOverview[],
): Reading {
  if (measure === 'incidents') {
    const most = Math.max(1, ...places.map(({ incidents }) => incidents));
    const count = place.incidents;
    return { figure: formatNumber(count), words: countOf(count, 'incident'), depth: count / most };
  }
  if (place.votingUnits === 0) return { figure: '–', words: 'No election here that day', depth: 0 };
  if (measure === 'opened')
    return share(place.openBy0930, place.reporting, 'reporting unit', 'open by 09:30');
  if (measure === 'sheets')
    return share(place.sheetsVerified, place.sheetsExpected, 'sheet', 'verified');
  if (place.covered === 0) return { figure: '0%', words: 'Nobody is posted', depth: 0 };
  return share(
    place.covered,
    place.votingUnits,
    'unit',
    dotted('covered', `${countOf(place.arrived, 'observer')} there`),
  );
}
