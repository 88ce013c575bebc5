/** A letter with its tone marks and dots, which may be separate code points. */
const firstLetter = (word: string): string => /\p{L}\p{M}*/u.exec(word)?.[0].toUpperCase() ?? '';

function firstAndLast(fullName: string): [string, string] {
  const [first = '', ...others] = fullName.trim().split(/\s+/);
  return [first, others.at(-1) ?? ''];
}

export const firstName = (fullName: string): string => firstAndLast(fullName)[0];

/** First name and initial: all that other members see of a name. */
export function shortName(fullName: string): string {
  const [first, last] = firstAndLast(fullName);
  const initial = firstLetter(last);
  return initial ? `${first} ${initial}.` : first;
}

export const initials = (fullName: string): string =>
  firstAndLast(fullName).map(firstLetter).join('');

const withoutMarksOrCase = (words: string): string =>
  words.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** True when each word of `search` is in `name`. Most keyboards have no tone marks, so those are ignored. */
export function matchesSearch(name: string, search: string): boolean {
  const plainName = withoutMarksOrCase(name);
  return withoutMarksOrCase(search)
    .split(/\s+/)
    .every((word) => plainName.includes(word));
}
