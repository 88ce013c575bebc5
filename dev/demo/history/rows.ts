import type { Sql } from '@townbell/backend/core/database';
import { nth } from '../cast.ts';

/** Values by column name. All the rows of one insert have the same columns. */
export type Row = Record<string, unknown>;

/** Bytes as PostgreSQL reads them from JSON. */
export const bytea = (bytes: Buffer): string => `\\x${bytes.toString('hex')}`;

function insertInto(table: string, rows: Row[]): string {
  const columns = Object.keys(nth(rows, 0)).join();
  return `insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, $1)`;
}

export async function insertRows(sql: Sql, table: string, rows: Row[]): Promise<void> {
  if (rows.length > 0) await sql.run(insertInto(table, rows), [JSON.stringify(rows)]);
}

/** Gives the new row's id. */
export async function insertRow(sql: Sql, table: string, row: Row): Promise<string> {
  const text = `${insertInto(table, [row])} returning id`;
  return (await sql.one<{ id: string }>(text, [JSON.stringify([row])])).id;
}

export const oldestFirst = <Item extends { daysAgo: number }>(items: Item[]): Item[] =>
  items.toSorted((a, b) => b.daysAgo - a.daysAgo);

/** Saves a row for each item, so that ids rise with time as in real use. Gives the items their ids. */
export async function insertInOrder<Item extends { daysAgo: number }>(
  sql: Sql,
  table: string,
  items: Item[],
  toRow: (item: Item) => Row,
): Promise<(Item & { id: string })[]> {
  const ordered = oldestFirst(items);
  const rows = ordered.map(toRow);
  const saved = await sql.rows<{ id: string }>(`${insertInto(table, rows)} returning id`, [
    JSON.stringify(rows),
  ]);
  return ordered.map((item, index) => ({ ...item, id: nth(saved, index).id }));
}
