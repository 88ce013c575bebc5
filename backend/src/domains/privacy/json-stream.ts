import type { Readable } from 'node:stream';
import { ROWS_PER_TURN, streamInTurns } from '../../core/export-turns.ts';

function* listPieces(list: unknown[]): Generator<string> {
  yield '[';
  for (let start = 0; start < list.length; start += ROWS_PER_TURN) {
    const items = list.slice(start, start + ROWS_PER_TURN).map((item) => JSON.stringify(item));
    yield `${start > 0 ? ',' : ''}${items.join(',')}`;
  }
  yield ']';
}

function* objectPieces(sections: Record<string, unknown>): Generator<string> {
  yield '{';
  for (const [index, [name, section]] of Object.entries(sections).entries()) {
    yield `${index > 0 ? ',' : ''}${JSON.stringify(name)}:`;
    if (Array.isArray(section)) yield* listPieces(section);
    else yield JSON.stringify(section ?? null);
  }
  yield '}';
}

/** A user may have thousands of reports, and writing them all at once would hold up the process. */
export const jsonStream = (sections: Record<string, unknown>): Readable =>
  streamInTurns(objectPieces(sections));
