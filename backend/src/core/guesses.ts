import { MINUTE, SECOND } from '@townbell/contract/time';
import { tooMany } from './errors.ts';
import type { Parts } from './parts.ts';

const MAX_GUESSES = 10;
const WINDOW = 15 * MINUTE;

/**
 * Runs `attempt`, which throws when a secret was guessed wrongly, and allows ten such failures
 * for `target` in 15 minutes. A try is counted before it runs, so parallel guesses gain nothing.
 * Call it outside any transaction.
 */
export async function limitGuesses<Result>(
  { db, vault, now }: Parts,
  target: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const targetHash = vault.fingerprint(target);
  const time = now();
  const { count, resetsAt } = await db.one<{ count: number; resetsAt: string }>(
    `insert into guesses as g (target_hash, count, resets_at) values ($1, 1, $3)
     on conflict (target_hash) do update set
       count = case when g.resets_at <= $2 then 1 else g.count + 1 end,
       resets_at = case when g.resets_at <= $2 then $3 else g.resets_at end
     returning count, resets_at as "resetsAt"`,
    [targetHash, time, new Date(time.getTime() + WINDOW)],
  );
  if (count > MAX_GUESSES) {
    const wait = Date.parse(resetsAt) - time.getTime();
    throw tooMany(
      `Too many wrong tries. Try again in ${Math.ceil(wait / MINUTE)} min.`,
      Math.ceil(wait / SECOND),
    );
  }
  const result = await attempt();
  await db.run('update guesses set count = count - 1 where target_hash = $1', [targetHash]);
  return result;
}

export async function forgetOldGuesses({ db, now }: Parts): Promise<void> {
  await db.run('delete from guesses where resets_at <= $1', [now()]);
}
