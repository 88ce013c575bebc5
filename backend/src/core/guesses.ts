import { MINUTE, SECOND } from '@townbell/contract/time';
import type { Sql } from './database.ts';
import { tooMany } from './errors.ts';
import type { Parts } from './parts.ts';

export interface GuessLimit {
  max: number;
  windowMs: number;
  message: (waitMs: number) => string;
}

const WRONG_SECRETS: GuessLimit = {
  max: 10,
  windowMs: 15 * MINUTE,
  message: (waitMs) => `Too many wrong tries. Try again in ${Math.ceil(waitMs / MINUTE)} min.`,
};

/** Counts a try at `target`, and refuses one that is past the limit. Call it outside any transaction. */
export async function countGuess(
  { db, vault, now }: Parts,
  target: string,
  limit: GuessLimit,
): Promise<void> {
  const time = now();
  const { count, resetsAt } = await db.one<{ count: number; resetsAt: string }>(
    `insert into guesses as g (target_hash, count, resets_at) values ($1, 1, $3)
     on conflict (target_hash) do update set
       count = case when g.resets_at <= $2 then 1 else g.count + 1 end,
       resets_at = case when g.resets_at <= $2 then $3 else g.resets_at end
     returning count, resets_at as "resetsAt"`,
    [vault.fingerprint(target), time, new Date(time.getTime() + limit.windowMs)],
  );
  if (count > limit.max) {
    const waitMs = Date.parse(resetsAt) - time.getTime();
    throw tooMany(limit.message(waitMs), Math.ceil(waitMs / SECOND));
  }
}

/**
 * Runs `attempt`, which throws when a secret was guessed wrongly, and allows ten such failures
 * for `target` in 15 minutes. A try is counted before it runs, so parallel guesses gain nothing.
 * Call it outside any transaction.
 */
export async function limitGuesses<Result>(
  parts: Parts,
  target: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await countGuess(parts, target, WRONG_SECRETS);
  const result = await attempt();
  await parts.db.run('update guesses set count = count - 1 where target_hash = $1', [
    parts.vault.fingerprint(target),
  ]);
  return result;
}

export async function forgetGuesses({ vault }: Parts, sql: Sql, targets: string[]): Promise<void> {
  await sql.run('delete from guesses where target_hash = any($1)', [
    targets.map((target) => vault.fingerprint(target)),
  ]);
}

export async function forgetOldGuesses({ db, now }: Parts): Promise<void> {
  await db.run('delete from guesses where resets_at <= $1', [now()]);
}
