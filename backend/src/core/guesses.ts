import { MINUTE, SECOND } from '@townbell/contract/time';
import type { Sql } from './database.ts';
import { Refusal, tooMany } from './errors.ts';
import type { Services } from './services.ts';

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
  { db, vault, now }: Services,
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
  services: Services,
  target: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await countGuess(services, target, WRONG_SECRETS);
  const result = await attempt().catch(async (error: unknown) => {
    // We were too busy to look at the secret, so it was no guess.
    if (error instanceof Refusal && error.statusCode === 503) await uncountGuess(services, target);
    throw error;
  });
  await uncountGuess(services, target);
  return result;
}

async function uncountGuess({ db, vault }: Services, target: string): Promise<void> {
  await db.run('update guesses set count = count - 1 where target_hash = $1', [
    vault.fingerprint(target),
  ]);
}

export async function forgetGuesses(
  { vault }: Services,
  sql: Sql,
  targets: string[],
): Promise<void> {
  await sql.run('delete from guesses where target_hash = any($1)', [
    targets.map((target) => vault.fingerprint(target)),
  ]);
}

export async function forgetOldGuesses({ db, now }: Services): Promise<void> {
  await db.run('delete from guesses where resets_at <= $1', [now()]);
}
