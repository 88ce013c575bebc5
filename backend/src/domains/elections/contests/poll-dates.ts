import { format, isValid, parse } from 'date-fns';

/** After tidying, when single spaces are the only separators. A wholly numeric date is day first. */
const PATTERNS = [
  'd M yyyy',
  'd M yy',
  'yyyy M d',
  'yyyyMMdd',
  'd MMMM yyyy',
  'd MMMM yy',
  'MMMM d yyyy',
];

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const TIME_OF_DAY = /[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m|Z|\+0[01]:?00)?$/i;
const ORDINAL = /(?<=\d)(st|nd|rd|th)\b( of)?/i;

/** Reads `16/01/2027`, `16-Jan-27` or `Saturday, 16th January 2027` as `2027-01-16`. */
export function readPollDate(typed: string): string | undefined {
  const tidy = typed
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(ORDINAL, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const date = PATTERNS.map((pattern) => parse(tidy, pattern, new Date(2050, 0))).find(
    (candidate) => isValid(candidate) && candidate.getFullYear() >= 2000,
  );
  return date && format(date, 'yyyy-MM-dd');
}
