import { Readable } from 'node:stream';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import pLimit from 'p-limit';
import { UserQueues } from './user-queues.ts';

const oneAtATime = pLimit(1);

/**
 * Runs one step of an export's reading, after the steps of others that were waiting. However many
 * exports are running, they use one database connection between them. Sending is not part of a
 * step, so a slow download holds up nobody else's.
 */
export const inExportTurn = <Result>(step: () => Promise<Result>): Promise<Result> =>
  oneAtATime(async () => {
    await yieldToOthers();
    return step();
  });

/** Some milliseconds of work, which is as long as an export keeps another request waiting. */
export const ROWS_PER_TURN = 100;

/** Makes each piece of a file in a turn of its own, and only as fast as the pieces are sent. */
export function streamInTurns(pieces: AsyncGenerator<string> | Generator<string>): Readable {
  const inTurns: AsyncIterator<string> = {
    next: () => inExportTurn(() => Promise.resolve(pieces.next())),
    return: () => Promise.resolve(pieces.return(undefined)),
  };
  return Readable.from({ [Symbol.asyncIterator]: () => inTurns }, { objectMode: false });
}

/** A download keeps its place until it has all been sent, since it holds memory until then. */
export const downloads = new UserQueues({
  atOnce: 2,
  waiting: 60,
  message: 'You have too many downloads going. Let them finish, and try again.',
});
