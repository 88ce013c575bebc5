import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { tooBusy } from '../../core/errors.ts';
import type { HashCost } from '../../core/services.ts';

/** Hashes run on Node's four worker threads, which every upload needs for its file. */
const twoAtATime = pLimit(2);

/** More than this would not be done before their phones gave up. */
const MOST_HASHES_WAITING = 1000;

async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (twoAtATime.pendingCount >= MOST_HASHES_WAITING) throw tooBusy();
  return twoAtATime(work);
}

// Keyboards differ in how they encode a letter with marks, so passwords are normalised.

/** Argon2id. The hash records its cost, and is checked at that cost. */
export const hashPassword = (password: string, cost: HashCost): Promise<string> =>
  inTurn(() => hash(password.normalize('NFKC'), cost));

/** Takes as long with no account as with one, so that timing does not show who is a member. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
  cost: HashCost,
): Promise<boolean> {
  if (passwordHash) return inTurn(() => verify(passwordHash, password.normalize('NFKC')));
  await hashPassword(password, cost);
  return false;
}
