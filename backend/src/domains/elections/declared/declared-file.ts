import { readDeclaredCount, Source, type Votes } from '@townbell/contract/declared';
import { NATION, readUnitCode } from '@townbell/contract/units';
import { badRow, quoted } from '../../../core/bad-rows.ts';
import { readRows, ROWS_SEARCHED_FOR_HEADER, type Row } from '../../../core/csv-reading.ts';
import { invalid } from '../../../core/errors.ts';

export interface ListedPlace {
  row: number;
  code: string;
  /** This and `source` are empty when the file gives none. */
  name: string;
  source: string;
  votes: Votes;
}

export interface DeclaredFile {
  places: ListedPlace[];
  /** The headings that are neither ours nor a party's, such as "Total". */
  unreadColumns: string[];
}

/** Where each column is. One that the file lacks is at -1. */
interface Layout extends Record<keyof typeof HEADINGS, number> {
  header: Row;
  parties: Map<string, number>;
}

/** Room for every ward, LGA and state. */
const MOST = { megabytes: 4, lines: 20_000, columns: 200 };

/** The headings that each column may go by, best first. */
const HEADINGS = {
  code: ['code', 'unit code', 'area code', 'place code', 'full code', 'ward code', 'lga code'],
  name: ['name', 'place', 'area'],
  source: ['source'],
};

/** `Obio/Akpor` and `OBIO-AKPOR` are one name, as `Unit code` and `unit_code` are one heading. */
export const isSameName = (one: string, other: string): boolean =>
  lettersOf(one) === lettersOf(other);

const lettersOf = (name: string): string => name.toLowerCase().replace(/[^a-z0-9%]/g, '');

const positionOf = (headings: string[], { cells }: Row): number =>
  headings
    .map((heading) => cells.findIndex((cell) => isSameName(cell, heading)))
    .find((position) => position >= 0) ?? -1;

function findParties(header: Row, known: string[]): Map<string, number> {
  const parties = new Map<string, number>();
  for (const [position, heading] of header.cells.entries()) {
    const party = known.find((code) => isSameName(code, heading.replace(/votes?/i, '')));
    if (party && parties.has(party)) throw badRow(header.row, `${party} heads two columns`);
    if (party) parties.set(party, position);
  }
  if (parties.size === 0)
    throw invalid({
      file: `The file has no column headed with a party's code, like "${known[0] ?? ''}".`,
    });
  return parties;
}

function findLayout(rows: Row[], knownParties: string[]): Layout {
  const header = rows
    .slice(0, ROWS_SEARCHED_FOR_HEADER)
    .find((row) => positionOf(HEADINGS.code, row) >= 0);
  if (!header) throw invalid({ file: 'The file has no column headed "code".' });
  return {
    header,
    code: positionOf(HEADINGS.code, header),
    name: positionOf(HEADINGS.name, header),
    source: positionOf(HEADINGS.source, header),
    parties: findParties(header, knownParties),
  };
}

function readCode(row: number, cell: string): string {
  // The nation holds the whole of any seat.
  if (/^(nigeria|(whole )?seat)$/i.test(cell)) return NATION.code;
  const code = readUnitCode(cell);
  // "24.1" is what a spreadsheet leaves of 24.10, so it cannot be taken for 24/01.
  if (code !== null && !cell.includes('.')) return code;
  throw badRow(
    row,
    `code is ${quoted(cell)}, and should be like 24/11, or "seat" for the whole seat. ` +
      'If a spreadsheet made it a date or a number, format the column as text',
  );
}

function readVotes({ row, cells }: Row, parties: Layout['parties']): Votes {
  const votes: Votes = {};
  for (const [party, position] of parties) {
    const cell = cells[position] ?? '';
    const count = readDeclaredCount(cell);
    if (Number.isNaN(count))
      throw badRow(
        row,
        `${party} is ${quoted(cell)}, and should be a whole number, or blank if not known`,
      );
    if (count !== undefined) votes[party] = count;
  }
  return votes;
}

/** Undefined for a row with no figures, such as a place that has yet to declare. */
function readPlace({ row, cells }: Row, layout: Layout): ListedPlace | undefined {
  if (cells.findLastIndex(Boolean) >= layout.header.cells.length)
    throw badRow(
      row,
      'it has more cells than the header. Put a figure or name that has a comma in quotation marks',
    );
  const votes = readVotes({ row, cells }, layout.parties);
  if (Object.keys(votes).length === 0) return undefined;

  const source = cells[layout.source] ?? '';
  if (source && !Source.safeParse(source).success)
    throw badRow(
      row,
      `source should be plain text of at most ${Source.maxLength ?? ''} characters`,
    );
  return {
    row,
    code: readCode(row, cells[layout.code] ?? ''),
    name: cells[layout.name] ?? '',
    source,
    votes,
  };
}

/** Reads a CSV with a row for each place, and a column for each of some `knownParties`. */
export function readDeclaredFile(bytes: Uint8Array, knownParties: string[]): DeclaredFile {
  const rows = readRows(bytes, MOST);
  const tooWide = rows.find(({ cells }) => cells.length > MOST.columns);
  if (tooWide) throw badRow(tooWide.row, `it has more than ${MOST.columns} columns`);

  const layout = findLayout(rows, knownParties);
  const places = rows
    .filter(({ row }) => row > layout.header.row)
    .flatMap((row) => readPlace(row, layout) ?? []);
  if (places.length === 0) throw invalid({ file: 'The file has no figures.' });

  const read = [layout.code, layout.name, layout.source, ...layout.parties.values()];
  const unreadColumns = layout.header.cells.filter(
    (cell, position) => cell && !read.includes(position),
  );
  return { places, unreadColumns };
}
