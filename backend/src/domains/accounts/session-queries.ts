import { NATION } from '@townbell/contract/places';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';

export interface Session {
  id: string;
  userId: string;
}

export const findActor = (sql: Sql, { id, userId }: Session): Promise<Actor | undefined> =>
  sql.first(
    `select m.id, s.id as "sessionId", m.role, scope.code as "scopeCode",
       coalesce(home.path, '{${NATION.id}}') as "homePath"
     from sessions s
     join users m on m.id = s.user_id
     left join units home on home.id = m.home_unit_id
     left join units scope on scope.id = m.scope_unit_id
     where s.id = $1 and s.user_id = $2 and m.suspended_at is null`,
    [id, userId],
  );

export const insertSession = (
  sql: Sql,
  userId: string,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<Session> =>
  sql.one(
    `insert into sessions (user_id, current_hash, expires_at) values ($1, $2, $3)
     returning id, user_id as "userId"`,
    [userId, tokenHash, expiresAt],
  );

interface Rotation {
  usedHash: Buffer;
  nextHash: Buffer;
  now: Date;
  expiresAt: Date;
}

export const rotateSession = (sql: Sql, rotation: Rotation): Promise<Session | undefined> =>
  sql.first(
    `update sessions s set previous_hash = $1, current_hash = $2, expires_at = $4
     from users m
     where (s.current_hash = $1 or s.previous_hash = $1) and s.expires_at > $3
       and m.id = s.user_id and m.suspended_at is null
     returning s.id, s.user_id as "userId"`,
    [rotation.usedHash, rotation.nextHash, rotation.now, rotation.expiresAt],
  );

export async function deleteSession(sql: Sql, id: string): Promise<void> {
  await sql.run('delete from sessions where id = $1', [id]);
}

export async function deleteExpiredSessions(sql: Sql, now: Date): Promise<void> {
  await sql.run('delete from sessions where expires_at <= $1', [now]);
}

export async function deleteSessionsOf(
  sql: Sql,
  userId: string,
  keptId: string | undefined,
): Promise<void> {
  await sql.run('delete from sessions where user_id = $1 and id is distinct from $2', [
    userId,
    keptId,
  ]);
}
