import { invalid, type Refusal } from './errors.ts';

/** Refuses a whole file for one row. `problem` reads on from the row's number. */
export const badRow = (row: number, problem: string): Refusal =>
  invalid({ file: `Row ${row}: ${problem}. Nothing was imported.` });

/** A cell as such a refusal shows it. */
export const quoted = (cell: string): string =>
  cell ? JSON.stringify(cell.slice(0, 40)) : 'empty';
