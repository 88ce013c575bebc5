import { DAY } from '@townbell/contract/time';
import { brokeConstraint, type Transaction } from './database.ts';
import { Refusal } from './errors.ts';
import type { Services } from './services.ts';

/** True when a rule or a constraint turned a write down, so that it surely saved nothing. */
export const wasRefused = (error: unknown): boolean =>
  error instanceof Refusal || brokeConstraint(error);

/**
 * Makes a write safe to repeat, where the record keeps its own `client_id` under a unique index.
 * A repeat fails on that index, or sooner on a rule that the first copy changed, such as the last
 * slot. Only then is the earlier record looked for, and if there is one it is the answer.
 */
export async function idempotent<Saved>(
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

const KEY_LIFETIME = 90 * DAY;

/** What tells one write from every other. */
export interface IdempotencyKey {
  userId: string;
  /** Without one, the write runs every time. */
  clientId: string | undefined;
  /** What is done, and to what: `article.edit:12`. */
  action: string;
}

/**
 * Runs `write` in a transaction, unless it has already run under this key. Either way it gives
 * what `write` gave the first time, which is stored unencrypted: return ids or counts, and read the
 * record afterwards. A write that was refused leaves no key, so it can be tried again.
 */
export function idempotentTransaction<Outcome>(
  { db, now }: Services,
  { userId, clientId, action }: IdempotencyKey,
  write: (tx: Transaction) => Promise<Outcome>,
): Promise<Outcome> {
  if (!clientId) return db.transaction(write);
  const key = [userId, clientId, action];

  return db.transaction(async (tx) => {
    // If another copy is running, this waits until that one has committed or rolled back.
    const added = await tx.run(
      `insert into idempotency_keys (user_id, client_id, action, created_at) values ($1, $2, $3, $4)
       on conflict do nothing`,
      [...key, now()],
    );
    if (added === 0) {
      const earlier = await tx.one<{ outcome: Outcome }>(
        'select outcome from idempotency_keys where (user_id, client_id, action) = ($1, $2, $3)',
        key,
      );
      return earlier.outcome;
    }

    const outcome = await write(tx);
    await tx.run(
      'update idempotency_keys set outcome = $4 where (user_id, client_id, action) = ($1, $2, $3)',
      [...key, JSON.stringify(outcome)],
    );
    return outcome;
  });
}

export async function deleteOldIdempotencyKeys({ db, now }: Services): Promise<void> {
  await db.run('delete from idempotency_keys where created_at < $1', [
    new Date(now().getTime() - KEY_LIFETIME),
  ]);
}
