import { isUtf8 } from 'node:buffer';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { invalid, type Refusal } from './errors.ts';

/** The columns to read, each with the headings that it may go by, best first. */
export interface Columns<Name extends string> {
  headings: Record<Name, [string, ...string[]]>;
  required: Name[];
}

export interface TableRow<Name extends string> {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Trimmed. Empty where the cell or an optional column is missing. */
  cells: Record<Name, string>;
  /** The row has more cells than the header, as when a separator in a name was left unquoted. */
  overflows: boolean;
}

interface Header<Name extends string> {
  delimiter: string;
  row: number;
  width: number;
  positions: [Name, number][];
}

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 20;
const AS_SPREADSHEETS_SAVE: Options = {
  bom: true,
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

const badFile = (message: string): Refusal => invalid({ file: message });

const strayQuote = (row: number): Refusal =>
  badFile(`Row ${row} has a quotation mark that is never closed.`);

/** `Full Code`, `FULL_CODE` and `full-code` are one heading. */
const simplify = (heading: string): string => heading.toLowerCase().replace(/[^a-z0-9]/g, '');

/** The file stays as bytes: as a string, a register would take several times the memory. */
function asUtf8(bytes: Uint8Array): Buffer {
  if (!isUtf8(bytes))
    throw badFile('This file is not UTF-8 text. In Excel, choose Save As, then "CSV UTF-8".');
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** The header is the early row, under whichever separator, that has the required columns. */
function findHeader<Name extends string>(text: Buffer, columns: Columns<Name>): Header<Name> {
  const names = Object.keys(columns.headings) as Name[];
  let fewestMissing = columns.required;
  for (const delimiter of DELIMITERS) {
    const options = {
      ...AS_SPREADSHEETS_SAVE,
      delimiter,
      to: ROWS_SEARCHED_FOR_HEADER,
      skip_records_with_error: true,
    };
    for (const [index, cells] of parse(text, options).entries()) {
      const simplified = cells.map(simplify);
      const positionOf = (name: Name): number =>
        columns.headings[name]
          .map((heading) => simplified.indexOf(simplify(heading)))
          .find((position) => position >= 0) ?? -1;
      const missing = columns.required.filter((name) => positionOf(name) < 0);
      if (missing.length === 0) {
        const positions = names.map((name): [Name, number] => [name, positionOf(name)]);
        return { delimiter, row: index + 1, width: cells.length, positions };
      }
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  const headings = fewestMissing.map((name) => `"${columns.headings[name][0]}"`);
  throw badFile(`The file has no column headed ${headings.join(' or ')}.`);
}

/** Reads a CSV as people save one: any separator, heading case or column order, a title, blank rows. */
export function readTable<Name extends string>(
  bytes: Uint8Array,
  columns: Columns<Name>,
  onRow: (row: TableRow<Name>) => void,
): void {
  const text = asUtf8(bytes);
  const header = findHeader(text, columns);
  let row = 0;
  const readRecord = (record: string[]): null => {
    row += 1;
    // A stray opening quote runs on to the next one, and would swallow the rows between.
    if (record.some((cell) => cell.includes('"') && /[\r\n]/.test(cell))) throw strayQuote(row);
    const lastFilled = record.findLastIndex((cell) => cell.trim() !== '');
    if (row > header.row && lastFilled >= 0) {
      const entries = header.positions.map(([name, position]) => [
        name,
        record[position]?.trim() ?? '',
      ]);
      const cells = Object.fromEntries(entries) as Record<Name, string>;
      onRow({ row, cells, overflows: lastFilled >= header.width });
    }
    return null;
  };
  try {
    parse(text, { ...AS_SPREADSHEETS_SAVE, delimiter: header.delimiter, on_record: readRecord });
  } catch (error) {
    if (error instanceof CsvError) throw strayQuote(row + 1);
    throw error;
  }
}
