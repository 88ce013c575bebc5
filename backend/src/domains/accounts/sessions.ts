import { randomBytes } from 'node:crypto';
import type { JWT } from '@fastify/jwt';
import type { Tokens } from '@townbell/contract/accounts';
import { DAY, MINUTE, SECOND } from '@townbell/contract/time';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { unauthenticated } from '../../core/errors.ts';
import type { Services } from '../../core/services.ts';
import type { Vault } from '../../core/vault.ts';
import { sessionEnded, type EndReason } from './end-reasons.ts';
import {
  findEndedSessionByToken,
  insertSession,
  markSessionEnded,
  markSessionsEnded,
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

const hashOf = (vault: Vault, refreshToken: string): Buffer =>
  vault.fingerprint(`refresh:${refreshToken}`);

const idleLimit = (now: Date): Date => new Date(now.getTime() + IDLE_LIFETIME);

function signAccessToken(jwt: JWT, session: Session, now: Date): string {
  const exp = Math.floor((now.getTime() + ACCESS_LIFETIME) / SECOND);
  return jwt.sign({ sub: session.userId, sid: session.id, exp } satisfies Claims);
}

export function readAccessToken(
  jwt: JWT,
  token: string,
  now: Date,
  { acceptsExpiredToken = false } = {},
): Session {
  let claims: Claims;
  try {
    claims = jwt.verify<Claims>(token);
  } catch {
    throw unauthenticated();
  }
  if (claims.exp * SECOND <= now.getTime() && !acceptsExpiredToken) throw unauthenticated();
  return { id: claims.sid, userId: claims.sub };
}

/** Check the password first, even for a repeat, which gets the refresh token that the first got. */
export async function startSession(
  { db, vault, now }: Services,
  jwt: JWT,
  userId: string,
  clientId: string | undefined,
): Promise<Tokens> {
  const token = randomBytes(32).toString('base64url');
  const session = await insertSession(db, {
    userId,
    clientId,
    tokenHash: hashOf(vault, token),
    sealedToken: vault.seal(token),
    expiresAt: idleLimit(now()),
  });
  return {
    accessToken: signAccessToken(jwt, session, now()),
    refreshToken: vault.open(session.sealedToken),
  };
}

/** A token always has the same successor, so a refresh whose reply was lost can be repeated. */
export async function refreshSession(
  { db, vault, now }: Services,
  jwt: JWT,
  used: string,
): Promise<Tokens> {
  const refreshToken = vault.fingerprint(`successor:${used}`).toString('base64url');
  const usedHash = hashOf(vault, used);
  const session = await rotateSession(db, {
    usedHash,
    nextHash: hashOf(vault, refreshToken),
    now: now(),
    expiresAt: idleLimit(now()),
  });
  if (!session) {
    const ended = await findEndedSessionByToken(db, usedHash);
    throw ended
      ? sessionEnded(ended.reason)
      : unauthenticated('Your sign-in has expired. Sign in again.');
  }
  return { accessToken: signAccessToken(jwt, session, now()), refreshToken };
}

export async function endSessionsOf(
  { live }: Services,
  tx: Transaction,
  userId: string,
  reason: EndReason,
  keptSessionId?: string,
): Promise<void> {
  await markSessionsEnded(tx, userId, reason, keptSessionId);
  live.disconnect(tx, `user:${userId}`);
}

export function signOut({ db, live }: Services, { sessionId }: Actor): Promise<void> {
  return db.transaction(async (tx) => {
    await markSessionEnded(tx, sessionId, 'signedOut');
    live.disconnect(tx, `session:${sessionId}`);
  });
}

export function signOutEverywhere(services: Services, actor: Actor): Promise<void> {
  return services.db.transaction(async (tx) => {
    await markSessionEnded(tx, actor.sessionId, 'signedOutEverywhere');
    await endSessionsOf(services, tx, actor.id, 'signedOutByAnotherPhone');
  });
}
