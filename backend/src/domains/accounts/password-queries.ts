import type { Sql } from '../../core/database.ts';

export interface Login {
  id: string;
  passwordHash: string;
  suspended: boolean;
}

export interface StoredPassword {
  passwordHash: string;
  /** That of the request which set it. */
  clientId: string | null;
}

/** The account that has every identifier given. */
export const findLogin = (
  sql: Sql,
  phoneHash: Buffer | null,
  emailHash: Buffer | null,
): Promise<Login | undefined> =>
  sql.first(
    `select id, password_hash as "passwordHash", suspended_at is not null as suspended
     from users
     where (phone_hash = $1 or email_hash = $2)
       and ($1 is null or phone_hash = $1) and ($2 is null or email_hash = $2)`,
    [phoneHash, emailHash],
  );

export const findPassword = (sql: Sql, userId: string): Promise<StoredPassword | undefined> =>
  sql.first(
    'select password_hash as "passwordHash", password_client_id as "clientId" from users where id = $1',
    [userId],
  );

/** True when the account with that phone or email had its password set under this `clientId`. */
export async function wasPasswordSetBy(
  sql: Sql,
  contactHash: Buffer,
  clientId: string | undefined,
): Promise<boolean> {
  const user = await sql.first(
    'select from users where $1 in (phone_hash, email_hash) and password_client_id = $2',
    [contactHash, clientId],
  );
  return user !== undefined;
}

export async function updatePassword(
  sql: Sql,
  userId: string,
  password: StoredPassword,
): Promise<void> {
  await sql.run('update users set password_hash = $2, password_client_id = $3 where id = $1', [
    userId,
    password.passwordHash,
    password.clientId,
  ]);
}
