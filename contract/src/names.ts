import { withoutInvisible } from './invisible.ts';

/** A letter with its tone marks and dots, which may be separate code points. */
const firstLetter = (word: string): string => /\p{L}\p{M}*/u.exec(word)?.[0].toUpperCase() ?? '';

const wordSet = (words: string): Set<string> => new Set(words.split(/\s+/));

/** Prince, King and Justice are left out, since many people have them as first names. */
const TITLES = wordSet(`mr mrs ms miss madam sir dame lady dr doctor prof professor engr engineer
  barr barrister arc pharm surv hon honourable sen senator amb ambassador comrade comr cllr
  high chief otunba lolo hrh alhaji alh alhaja hajiya hajia mallam malam mal mallama malama
  sheikh imam ustaz pastor pst rev revd reverend fr bishop evang evangelist apostle prophet
  deacon deaconess dcn elder capt col gen`);

const SUFFIXES = wordSet('jr jnr sr snr esq phd jp rtd mrs miss');

const lettersOf = (word: string): string => word.replace(/[.,()]/g, '').toLowerCase();

function firstAndLast(fullName: string): [string, string] {
  // A full stop or a bracket also parts words, as in "Dr.(Mrs)Ada".
  const words: string[] = fullName.match(/[^\s.()]+\.?/g) ?? [];
  const names = words
    .slice(words.findIndex((word) => !TITLES.has(lettersOf(word))))
    .filter((word) => !SUFFIXES.has(lettersOf(word)));
  // "Dr. Umeh" keeps its title, or the whole surname would be shown.
  const [first = '', ...others] = names.length > 1 ? names : words;
  return [first, others.at(-1) ?? ''];
}

export const firstName = (fullName: string): string => firstAndLast(fullName)[0];

/** First name and initial: all that other users see of a name. */
export function shortName(fullName: string): string {
  const [first, last] = firstAndLast(fullName);
  const initial = firstLetter(last);
  return initial ? `${first} ${initial}.` : first;
}

export const initials = (fullName: string): string =>
  firstAndLast(fullName).map(firstLetter).join('');

/** What people type for the letters of Nigerian languages that their keyboard lacks. */
const PLAIN_LETTERS: Record<string, string> = {
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
  ƴ: 'y',
  ǝ: 'e',
  ə: 'e',
  ɛ: 'e',
  ɔ: 'o',
  ŋ: 'n',
};

/** Lower case, with no tone marks, hooks or apostrophes. */
const plainSpelling = (words: string): string =>
  withoutInvisible(words)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʼ`´]/gu, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** True when each word of `search` is in `name`, however either is marked or punctuated. */
export function matchesSearch(name: string, search: string): boolean {
  const plainName = plainSpelling(name).replace(/[.-]/g, '');
  return plainSpelling(search)
    .split(/[\s\p{P}]+/u)
    .every((word) => plainName.includes(word));
}

const FCT_CODE = '37';
const FCT_NAMES = 'FCT Federal Capital Territory Abuja';

/** Words that people add to a place's name, and the register leaves out. */
const KIND_OF_UNIT = /\s(state|lga|local government( area)?|area council|ward)\s*$/i;

/** Like `matchesSearch`, but also takes "Lagos State" for Lagos and "Abuja" for the FCT. */
export const matchesUnitSearch = (
  { name, code }: { name: string; code: string },
  search: string,
): boolean =>
  matchesSearch(
    code === FCT_CODE ? `${name} ${FCT_NAMES}` : name,
    search.replace(KIND_OF_UNIT, ''),
  );
