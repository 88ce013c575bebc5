import { ROWS_SEARCHED_FOR_HEADER, type Row } from '../../core/csv-reading.ts';
import { looksLikePhone } from './phone-cells.ts';

/** A column of a member list that is not empty. */
export interface Column {
  position: number;
  heading: string;
  /** Its first cells that are not blank. */
  cells: string[];
}

const CELLS_SAMPLED = 30;
const MAX_COLUMNS = 104;

const PHONE = /phone(?!tic)|mobile|\btel\b|\bgsm\b|whats ?app|\bcell\b|contact (no|number)/;
const ANY_NAME = /names?\b|^members?$/;
const FULL_NAME = /^(your |members?( s)? ?)?(full ?)?names?( of members?| in full)?$|^members?$/;
const NAME_PARTS = [
  /(first|given|fore) ?name/,
  /(middle|other|additional) ?name/,
  /surname|(last|family) ?name/,
];
/** Headings over something other than the member's own name or phone. */
const NOT_THE_MEMBER =
  /\b(kin|guarantor|referee|leader|group(?! members?)|business|bank|ward|label|type|phonetic|prefix|suffix|username|nickname)\b/;

/** Case, punctuation and remarks in brackets do not count: `Full_Name (as on card)` is `full name`. */
function isHeading(kind: RegExp, heading: string): boolean {
  const words = (text: string): string =>
    text
      .toLowerCase()
      .replace(/[^a-z]+/g, ' ')
      .trim();
  const [beforeRemark = ''] = heading.split('(');
  return kind.test(words(beforeRemark)) && !NOT_THE_MEMBER.test(words(heading));
}

const headed = (kind: RegExp, columns: Column[]): Column[] =>
  columns.filter(({ heading }) => isHeading(kind, heading));

/** The first of the columns that score highest, unless none scores at all. */
function best(columns: Column[], score: (column: Column) => number): Column | undefined {
  const scores = columns.map(score);
  return columns[scores.indexOf(Math.max(1, ...scores))];
}

/** Undefined when the list has no headings. */
export function findHeader(rows: Row[]): Row | undefined {
  const early = rows.slice(0, ROWS_SEARCHED_FOR_HEADER);
  const phonePosition = ({ cells }: Row): number =>
    cells.slice(0, MAX_COLUMNS).findIndex(looksLikePhone);
  const namesBoth = ({ cells }: Row): boolean =>
    cells.some((cell) => isHeading(PHONE, cell)) &&
    cells.some((cell) => isHeading(ANY_NAME, cell) && !isHeading(PHONE, cell));
  const known = early.find((row) => namesBoth(row) && phonePosition(row) < 0);
  if (known) return known;

  // Headings in any other words are known by the text that stands over the first phone number.
  const firstMember = early.find((row) => phonePosition(row) >= 0);
  if (!firstMember) return undefined;
  const above = early[early.indexOf(firstMember) - 1];
  return /^\p{L}/u.test(above?.cells[phonePosition(firstMember)] ?? '') ? above : undefined;
}

export function columnsOf(header: Row | undefined, rows: Row[]): Column[] {
  return Array.from({ length: MAX_COLUMNS }, (_, position) => ({
    position,
    heading: header?.cells[position] ?? '',
    cells: rows
      .map(({ cells }) => cells[position] ?? '')
      .filter(Boolean)
      .slice(0, CELLS_SAMPLED),
  })).filter(({ cells }) => cells.length > 0);
}

export function guessPhoneColumn(columns: Column[]): number | undefined {
  const phonesIn = ({ cells }: Column): number => cells.filter(looksLikePhone).length;
  const byHeading = headed(PHONE, columns);
  return (best(byHeading, phonesIn) ?? best(columns, phonesIn) ?? byHeading[0])?.position;
}

/** A ward or a trade is words too, but names are seldom repeated, and mostly have a space. */
function likenessToNames({ cells }: Column): number {
  const names = [...new Set(cells)].filter((cell) => /^\p{L}[^\d@]+$/u.test(cell));
  return names.length + names.filter((name) => name.includes(' ')).length;
}

/** True when, in most rows that have it, the part is already inside the longer name. */
function isPartOf(name: Column, part: Column, rows: Row[]): boolean {
  const wordsIn = ({ cells }: Row, { position }: Column): string[] =>
    (cells[position] ?? '').toLowerCase().split(/[\s,]+/, 20);
  const filled = rows.filter(({ cells }) => cells[part.position]).slice(0, CELLS_SAMPLED);
  const repeating = filled.filter((row) => {
    const [whole, some] = [wordsIn(row, name), wordsIn(row, part)];
    return whole.length > some.length && some.every((word) => whole.includes(word));
  });
  return repeating.length > filled.length / 2;
}

/** The positions of the columns that make up a name, in the order in which it is said. */
export function guessNameColumns(allColumns: Column[], rows: Row[]): number[] {
  const columns = allColumns.filter(
    ({ heading, cells }) =>
      !NOT_THE_MEMBER.test(heading.toLowerCase()) && cells.some((cell) => /\p{L}/u.test(cell)),
  );
  const [name] = headed(FULL_NAME, columns);
  const parts = [...new Set(NAME_PARTS.flatMap((part) => headed(part, columns).slice(0, 1)))];
  const chosen = name ? [name, ...parts.filter((part) => !isPartOf(name, part, rows))] : parts;
  if (chosen.length > 0) return chosen.map(({ position }) => position);

  const likeliest =
    best(headed(ANY_NAME, columns), likenessToNames) ??
    best(columns, likenessToNames) ??
    columns[0];
  return likeliest ? [likeliest.position] : [];
}
