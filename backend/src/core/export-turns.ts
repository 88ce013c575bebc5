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

/** A download keeps its place until it has all been sent, since it holds memory until then. */
export const downloads = new UserQueues({
  atOnce: 2,
  waiting: 60,
  message: 'You have too many downloads going. Let them finish, and try again.',
});
