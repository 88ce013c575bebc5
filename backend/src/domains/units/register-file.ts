import { CODE_LENGTH, readUnitCode } from '@townbell/contract/units';
import { badRow, quoted } from '../../core/bad-rows.ts';
import { readTable, type Columns, type TableRow } from '../../core/csv-reading.ts';
import { invalid, type Refusal } from '../../core/errors.ts';

export const REGISTER_LEVELS = ['state', 'lga', 'ward', 'pu'] as const;
export type RegisterLevel = (typeof REGISTER_LEVELS)[number];

export interface ListedUnit {
  row: number;
  level: RegisterLevel;
  code: string;
  name: string;
  lat: number | null;
  lng: number | null;
  previousCode: string | null;
}

type Column = RegisterLevel | 'code' | 'lat' | 'lng' | 'previousCode';
type Row = TableRow<Column>;

const COLUMNS: Columns<Column> = {
  headings: {
    code: ['full_code'],
    state: ['state_name'],
    lga: ['lga_name'],
    ward: ['ward_name'],
    pu: ['pu_name'],
    lat: ['lat', 'latitude'],
    lng: ['lng', 'longitude'],
    previousCode: ['previous_code'],
  },
  required: ['code', 'state', 'lga', 'ward', 'pu'],
};

const MAX_NAME_LENGTH = 300;

function badCell({ row, cells }: Row, column: Column, expected: string): Refusal {
  const [heading] = COLUMNS.headings[column];
  return badRow(row, `${heading} is ${quoted(cells[column])}, and should be ${expected}`);
}

function readCode(row: Row, column: 'code' | 'previousCode'): string {
  const code = readUnitCode(row.cells[column]);
  if (code?.length !== CODE_LENGTH.pu) throw badCell(row, column, 'a code like 24/11/01/002');
  return code;
}

function readName(row: Row, level: RegisterLevel): string {
  const name = row.cells[level].replace(/\s+/g, ' ').normalize();
  if (!name || name.length > MAX_NAME_LENGTH || name.includes('\0')) {
    throw badCell(row, level, `a name of up to ${MAX_NAME_LENGTH} characters`);
  }
  return name;
}

function readDegrees(row: Row, column: 'lat' | 'lng', limit: number): number | null {
  if (!row.cells[column]) return null;
  // Degrees never reach a thousand, so a comma can only be a decimal mark.
  const degrees = Number(row.cells[column].replace(',', '.'));
  if (Number.isNaN(degrees) || Math.abs(degrees) > limit) {
    throw badCell(row, column, `a number from -${limit} to ${limit}, or empty`);
  }
  return degrees;
}

/** Every place that a register file names: its polling units and the areas above them. */
export function readRegister(bytes: Uint8Array): ListedUnit[] {
  const units = new Map<string, ListedUnit>();
  const rowOfPreviousCode = new Map<string, number>();

  function addParent(row: Row, level: RegisterLevel, code: string): void {
    const name = readName(row, level);
    const known = units.get(code);
    if (!known) {
      units.set(code, {
        row: row.row,
        level,
        code,
        name,
        lat: null,
        lng: null,
        previousCode: null,
      });
    } else if (known.name.toUpperCase() !== name.toUpperCase()) {
      throw badCell(row, level, `"${known.name}", which is what row ${known.row} calls ${code}`);
    }
  }

  function addPollingUnit(row: Row, code: string): void {
    const twin = units.get(code);
    if (twin) throw badRow(row.row, `${code} is also on row ${twin.row}`);
    const previousCode = row.cells.previousCode ? readCode(row, 'previousCode') : null;
    if (previousCode) {
      const rival = rowOfPreviousCode.get(previousCode);
      if (rival) throw badRow(row.row, `previous_code ${previousCode} is also on row ${rival}`);
      rowOfPreviousCode.set(previousCode, row.row);
    }
    const [lat, lng] = [readDegrees(row, 'lat', 90), readDegrees(row, 'lng', 180)];
    units.set(code, {
      row: row.row,
      level: 'pu',
      code,
      name: readName(row, 'pu'),
      lat,
      lng,
      previousCode,
    });
  }

  readTable(bytes, COLUMNS, (row) => {
    if (row.overflows) throw badRow(row.row, 'it has more cells than the header');
    const code = readCode(row, 'code');
    for (const level of ['state', 'lga', 'ward'] as const) {
      addParent(row, level, code.slice(0, CODE_LENGTH[level]));
    }
    addPollingUnit(row, code);
  });
  if (units.size === 0) throw invalid({ file: 'The file lists no polling units.' });
  return [...units.values()];
}
