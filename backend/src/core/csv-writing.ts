import type { Readable } from 'node:stream';
import { formatInLagos } from '@townbell/contract/time';
import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';
import { downloads, ROWS_PER_TURN, streamInTurns } from './export-turns.ts';

/** Each column's heading, and how to get its cell from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | number | null>;

type Rows<Row> = AsyncIterable<Row> | Iterable<Row>;

/** For a column whose heading ends in "(Lagos time)". */
export const csvTime = (time: string | null): string | null =>
  time && formatInLagos(time, 'yyyy-MM-dd HH:mm:ss');

async function* csvPieces<Row>(columns: CsvColumns<Row>, rows: Rows<Row>): AsyncGenerator<string> {
  let records: unknown[][] = [];
  let isFirst = true;
  const piece = (): string =>
    stringify(records, {
      bom: isFirst,
      header: isFirst,
      columns: Object.keys(columns),
      escape_formulas: true,
      quoted_string: true,
      record_delimiter: 'windows',
    });

  for await (const row of rows) {
    if (records.length === ROWS_PER_TURN) {
      yield piece();
      records = [];
      isFirst = false;
    }
    records.push(Object.values(columns).map((cell) => cell(row)));
  }
  yield piece();
}

/**
 * Streams a CSV that Excel opens with its letters intact, and in which no cell is a formula. Its
 * rows are read only as fast as they are sent, and in turn with every other export's.
 */
export const csvStream = <Row>(columns: CsvColumns<Row>, rows: Rows<Row>): Readable =>
  streamInTurns(csvPieces(columns, rows));

/** Sends a `csvStream`, and resolves once it has gone. `fileName` is ours, never a user's text. */
export const sendCsv = (reply: FastifyReply, fileName: string, csv: Readable): Promise<void> =>
  downloads.run(reply.request.actor.id, async () => {
    await reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${fileName}"`)
      .send(csv);
  });
