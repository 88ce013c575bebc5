import { brokeConstraint } from './database.ts';
import { Refusal } from './errors.ts';

/** True when a rule or a constraint turned a write down, so that it surely saved nothing. */
export const wasRefused = (error: unknown): boolean =>
  error instanceof Refusal || brokeConstraint(error);

/**
 * Makes a write safe to repeat. The record's table is unique on its owner and `client_id`, so a
 * repeat fails there, or sooner on a rule that the first copy changed (the last slot, a deadline
 * since passed). Either way the answer is the earlier record. New work pays for no look-up.
 */
export async function once<Saved>(
  write: () => Promise<Saved>,
  findEarlier: () => Promise<Saved | undefined>,
): Promise<Saved> {
  try {
    return await write();
  } catch (error) {
    const earlier = wasRefused(error) ? await findEarlier() : undefined;
    if (earlier === undefined) throw error;
    return earlier;
  }
}
