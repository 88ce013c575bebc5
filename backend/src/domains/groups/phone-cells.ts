import { Phone } from '@townbell/contract/accounts';

const LONGEST_CELL = 100;
const FEWEST_DIGITS = 10;

/** A cell formatted as a number can gain separators and decimals: 8,031,112,222.00. */
const FORMATTED_NUMBER = /^(\d{10,13}|\d([,.]\d{3}){3,4})([.,]00?)?$/;
const MARK_BETWEEN_NUMBERS = /[,;:/\\|&\n]|\b(?:or|and)\b/i;
/** A space that has a whole number before it, and the start of another whole number after it. */
const SPACE_BETWEEN_NUMBERS = /(?<=(?:\d\D*){10}) (?=\+?234|0[789])(?=(?:\D*\d){10})/;

/** Excel shows a long number as 2.34803E+12, and saves it so in a CSV. */
export const wasShortened = (cell: string): boolean => /^\d[.,]?\d*E\+?\d+$/i.test(cell);

/** Each part of a cell that is long enough to be a phone number. */
export function numbersIn(cell: string): string[] {
  if (cell.length > LONGEST_CELL || wasShortened(cell)) return [];
  const [, formatted] = FORMATTED_NUMBER.exec(cell) ?? [];
  if (formatted) return [formatted.replace(/\D/g, '')];
  return cell
    .split(MARK_BETWEEN_NUMBERS)
    .flatMap((part) => part.split(SPACE_BETWEEN_NUMBERS))
    .filter((part) => part.replace(/\D/g, '').length >= FEWEST_DIGITS);
}

export const firstPhoneIn = (cell: string): string | undefined =>
  numbersIn(cell)
    .map((number) => Phone.safeParse(number).data)
    .find(Boolean);

/** Stricter than a phone number, so that an account or identity number seldom passes for one. */
export const looksLikePhone = (cell: string): boolean =>
  wasShortened(cell) || /^\+234[789][01]/.test(firstPhoneIn(cell) ?? '');
