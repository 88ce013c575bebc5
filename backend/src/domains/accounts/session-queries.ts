import { NATION } from '@townbell/contract/units';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import type { EndReason } from './end-reasons.ts';

export interface Session {
  id: string;
  userId: string;
}

export const listActors = (sql: Sql, sessionIds: string[]): Promise<Actor[]> =>
  sql.rows(
    `select m.id, s.id as "sessionId", m.role,
       case when scope.id is not null then json_build_object('code', scope.code) end as "scopeUnit",
       coalesce(home.path, '{${NATION.id}}') as "homePath"
     from sessions s
     join users m on m.id = s.user_id
     left join units home on home.id = m.home_unit_id
     left join units scope on scope.id = m.scope_unit_id
     where s.id = any((select $1::bigint[])::bigint[]) and m.suspended_at is null`,
    [sessionIds],
  );

interface NewSession {
  userId: string;
  clientId: string | undefined;
  tokenHash: Buffer;
  sealedToken: Buffer;
  expiresAt: Date;
}

/** Gives the earlier session when this `clientId` has already started one. */
export const insertSession = (
  sql: Sql,
  session: NewSession,
): Promise<Session & { sealedToken: Buffer }> =>
  sql.one(
    `insert into sessions (user_id, client_id, current_hash, sealed_token, expires_at)
     values ($1, $2, $3, $4, $5)
     on conflict (user_id, client_id) where client_id is not null do update set client_id = $2
     returning id, user_id as "userId", sealed_token as "sealedToken"`,
    [session.userId, session.clientId, session.tokenHash, session.sealedToken, session.expiresAt],
  );

interface Rotation {
  usedHash: Buffer;
  nextHash: Buffer;
  now: Date;
  expiresAt: Date;
}

export const rotateSession = (sql: Sql, rotation: Rotation): Promise<Session | undefined> =>
  sql.first(
    `update sessions s
     set previous_hash = $1, current_hash = $2, expires_at = $4, client_id = null, sealed_token = null
     from users m
     where (s.current_hash = $1 or s.previous_hash = $1) and s.expires_at > $3
       and m.id = s.user_id and m.suspended_at is null
     returning s.id, s.user_id as "userId"`,
    [rotation.usedHash, rotation.nextHash, rotation.now, rotation.expiresAt],
  );

export async function markSessionEnded(sql: Sql, id: string, reason: EndReason): Promise<void> {
  await sql.run(
    `with ended as (delete from sessions where id = $1 returning *)
     insert into ended_sessions (id, current_hash, previous_hash, reason, expires_at)
     select id, current_hash, previous_hash, $2, expires_at from ended`,
    [id, reason],
  );
}

export async function markSessionsEnded(
  sql: Sql,
  userId: string,
  reason: EndReason,
  keptId: string | undefined,
): Promise<void> {
  await sql.run(
    `with ended as (delete from sessions where user_id = $1 and id is distinct from $3 returning *)
     insert into ended_sessions (id, current_hash, previous_hash, reason, expires_at)
     select id, current_hash, previous_hash, $2, expires_at from ended`,
    [userId, reason, keptId],
  );
}

export const findEndedSession = (
  sql: Sql,
  id: string,
): Promise<{ reason: EndReason } | undefined> =>
  sql.first('select reason from ended_sessions where id = $1', [id]);

export const findEndedSessionByToken = (
  sql: Sql,
  tokenHash: Buffer,
): Promise<{ reason: EndReason } | undefined> =>
  sql.first('select reason from ended_sessions where current_hash = $1 or previous_hash = $1', [
    tokenHash,
  ]);

export async function deleteExpiredSessions(sql: Sql, now: Date): Promise<void> {
  await sql.run('delete from sessions where expires_at <= $1', [now]);
  await sql.run('delete from ended_sessions where expires_at <= $1', [now]);
}
