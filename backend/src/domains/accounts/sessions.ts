import { randomBytes } from 'node:crypto';
import type { JWT } from '@fastify/jwt';
import type { Tokens } from '@townbell/contract/accounts';
import { DAY, MINUTE, SECOND } from '@townbell/contract/time';
import type { Transaction } from '../../core/database.ts';
import { unauthenticated } from '../../core/errors.ts';
import type { Parts } from '../../core/parts.ts';
import {
  deleteSession,
  deleteSessionsOf,
  insertSession,
  rotateSession,
  type Session,
} from './session-queries.ts';

const ACCESS_LIFETIME = 15 * MINUTE;
/** A sign-in ends when its phone has not been heard from for this long. */
const IDLE_LIFETIME = 180 * DAY;

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

const idleLimit = (now: Date): Date => new Date(now.getTime() + IDLE_LIFETIME);

function signAccessToken(jwt: JWT, session: Session, now: Date): string {
  const exp = Math.floor((now.getTime() + ACCESS_LIFETIME) / SECOND);
  return jwt.sign({ sub: session.userId, sid: session.id, exp } satisfies Claims);
}

export function readAccessToken(jwt: JWT, token: string, now: Date): Session {
  let claims: Claims;
  try {
    claims = jwt.verify<Claims>(token);
  } catch {
    throw unauthenticated();
  }
  if (claims.exp * SECOND <= now.getTime()) throw unauthenticated();
  return { id: claims.sid, userId: claims.sub };
}

export async function startSession(
  { db, vault, now }: Parts,
  jwt: JWT,
  userId: string,
): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  const session = await insertSession(
    db,
    userId,
    vault.fingerprint(`refresh:${refreshToken}`),
    idleLimit(now()),
  );
  return { accessToken: signAccessToken(jwt, session, now()), refreshToken };
}

/** A token always has the same successor, so a refresh whose reply was lost can be repeated. */
export async function refreshSession(
  { db, vault, now }: Parts,
  jwt: JWT,
  used: string,
): Promise<Tokens> {
  const refreshToken = vault.fingerprint(`successor:${used}`).toString('base64url');
  const session = await rotateSession(db, {
    usedHash: vault.fingerprint(`refresh:${used}`),
    nextHash: vault.fingerprint(`refresh:${refreshToken}`),
    now: now(),
    expiresAt: idleLimit(now()),
  });
  if (!session) throw unauthenticated('Your sign-in has ended. Sign in again.');
  return { accessToken: signAccessToken(jwt, session, now()), refreshToken };
}

export function endSession({ db, live }: Parts, sessionId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await deleteSession(tx, sessionId);
    live.disconnect(tx, `session:${sessionId}`);
  });
}

export async function endSessionsOf(
  { live }: Parts,
  tx: Transaction,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await deleteSessionsOf(tx, userId, keptSessionId);
  live.disconnect(tx, `member:${userId}`);
}
