import { officeRank, type Contest, type PollingDay } from '@townbell/contract/contests';
import { formatDay } from './times';
import { readableName } from './units';

/** `Senate: LAGOS WEST` as `Senate: Lagos West`. */
export const contestTitle = (name: string): string => name.replace(/[^:()]+/g, readableName);

/** What a contest's name adds to its office: `Lagos West`, or nothing for the presidency. */
export const seatOf = ({ name, office }: Pick<Contest, 'name' | 'office'>): string | undefined =>
  office && name !== office ? contestTitle(name).replace(/^[^:]+:\s*/, '') : undefined;

/** Each polling day with its label, earliest first. */
export function dayChoices(days: { pollDate: string }[]): Record<string, string> {
  const dates = days.map(({ pollDate }) => pollDate).sort();
  return Object.fromEntries(dates.map((date) => [date, formatDay(date)]));
}

export const officesOf = (days: PollingDay[]): string[] =>
  [...new Set(days.flatMap(({ offices }) => offices))].sort(
    (a, b) => officeRank(a) - officeRank(b),
  );

/** The empty choice is any office. */
export const officeChoices = (days: PollingDay[]): Record<string, string> => ({
  '': 'Any office',
  ...Object.fromEntries(officesOf(days).map((office) => [office, office])),
});
