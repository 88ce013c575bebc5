import { Readable } from 'node:stream';
import { formatInLagos } from '@townbell/contract/time';
import { stringify } from 'csv-stringify';
import type { FastifyReply } from 'fastify';

/** Each column's heading, and how to get its cell from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | number | null>;

/** For a column whose heading ends in "(Lagos time)". */
export const csvTime = (time: string | null): string | null =>
  time && formatInLagos(time, 'yyyy-MM-dd HH:mm:ss');

/** Streams a CSV that Excel opens with its letters intact, and in which no cell is a formula. */
export function csvStream<Row>(
  columns: CsvColumns<Row>,
  rows: AsyncIterable<Row> | Iterable<Row>,
): Readable {
  const cellsOf = (row: Row): unknown[] => Object.values(columns).map((cell) => cell(row));
  return Readable.from(rows)
    .map(cellsOf)
    .compose<Readable>(
      stringify({
        bom: true,
        header: true,
        columns: Object.keys(columns),
        escape_formulas: true,
        quoted_string: true,
        record_delimiter: 'windows',
      }),
    );
}

/** `fileName` is ours, never a user's text. */
export const sendCsv = (reply: FastifyReply, fileName: string, csv: Readable): FastifyReply =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(csv);
