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
