import { type Role, type User } from '@townbell/contract/accounts';
import { CONSENT_VERSION } from '@townbell/contract/privacy';
import type { Sql, Transaction } from '../../core/database.ts';

export interface UserRow extends Omit<
  User,
  'fullName' | 'phone' | 'email' | 'homeUnitLockedUntil'
> {
  sealedName: Buffer;
  sealedPhone: Buffer | null;
  sealedEmail: Buffer;
}

/** A name, phone and email as they are stored. */
export interface SealedIdentity {
  sealedName: Buffer;
  sealedPhone: Buffer;
  sealedEmail: Buffer;
  phoneHash: Buffer;
  emailHash: Buffer;
}

export interface Login {
  id: string;
  passwordHash: string;
  suspended: boolean;
}

export const findUser = (sql: Sql, id: string): Promise<UserRow | undefined> =>
  sql.first(
    `select m.id, m.sealed_name as "sealedName", m.sealed_phone as "sealedPhone",
       m.sealed_email as "sealedEmail", m.role, m.points,
       m.scope_unit_id as "scopeUnitId", unit_ref(scope) as "scopeUnit",
       m.home_unit_id as "homeUnitId", unit_ref(home) as "homeUnit",
       m.home_unit_changed_at as "homeUnitChangedAt", m.referral_code as "referralCode",
       m.referred_by as "referredBy", m.last_login_award_date as "lastLoginAwardDate",
       m.suspended_at is not null as suspended,
       m.consent_at as "consentAt", m.created_at as "createdAt"
     from users m
     left join units home on home.id = m.home_unit_id
     left join units scope on scope.id = m.scope_unit_id
     where m.id = $1`,
    [id],
  );

/** Makes one member's writes take turns. */
export async function lockUser(tx: Transaction, id: string): Promise<void> {
  await tx.run('select from users where id = $1 for no key update', [id]);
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

export const findByReferralCode = (sql: Sql, code: string): Promise<{ id: string } | undefined> =>
  sql.first('select id from users where referral_code = $1', [code]);

interface NewUser extends SealedIdentity {
  passwordHash: string;
  referralCode: string;
  referredBy: string | null;
}

/** Undefined when the referral code is already another member's. */
export const insertUser = (
  sql: Sql,
  user: NewUser,
  now: Date,
): Promise<{ id: string } | undefined> =>
  sql.first(
    `insert into users (sealed_name, sealed_phone, sealed_email, phone_hash, email_hash,
       password_hash, referral_code, referred_by, consent_version, consent_at, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10)
     on conflict (referral_code) do nothing returning id`,
    [
      user.sealedName,
      user.sealedPhone,
      user.sealedEmail,
      user.phoneHash,
      user.emailHash,
      user.passwordHash,
      user.referralCode,
      user.referredBy,
      CONSENT_VERSION,
      now,
    ],
  );

export async function updateHomeUnit(
  sql: Sql,
  id: string,
  unitId: string,
  changedAt: Date | null,
): Promise<void> {
  await sql.run(
    'update users set home_unit_id = $2, home_unit_changed_at = coalesce($3, home_unit_changed_at) where id = $1',
    [id, unitId, changedAt],
  );
}

export async function updateRole(
  sql: Sql,
  id: string,
  role: Role,
  scopeUnitId: string | null,
): Promise<void> {
  await sql.run('update users set role = $2, scope_unit_id = $3 where id = $1', [
    id,
    role,
    scopeUnitId,
  ]);
}

/** False when the member has already been seen on that day. */
export async function markLoginDay(sql: Sql, id: string, day: string): Promise<boolean> {
  const changed = await sql.run(
    'update users set last_login_award_date = $2 where id = $1 and last_login_award_date is distinct from $2',
    [id, day],
  );
  return changed > 0;
}

export const findByContact = (sql: Sql, hash: Buffer): Promise<{ id: string } | undefined> =>
  sql.first('select id from users where $1 in (phone_hash, email_hash)', [hash]);

export const findPasswordHash = (
  sql: Sql,
  id: string,
): Promise<{ passwordHash: string } | undefined> =>
  sql.first('select password_hash as "passwordHash" from users where id = $1', [id]);

export async function updatePasswordHash(
  sql: Sql,
  id: string,
  passwordHash: string,
): Promise<void> {
  await sql.run('update users set password_hash = $2 where id = $1', [id, passwordHash]);
}

export async function updateIdentity(
  sql: Sql,
  id: string,
  identity: SealedIdentity,
): Promise<void> {
  const { sealedName, sealedPhone, sealedEmail, phoneHash, emailHash } = identity;
  await sql.run(
    `update users set (sealed_name, sealed_phone, sealed_email, phone_hash, email_hash) = ($2, $3, $4, $5, $6)
     where id = $1`,
    [id, sealedName, sealedPhone, sealedEmail, phoneHash, emailHash],
  );
}

export async function clearPhone(sql: Sql, id: string): Promise<void> {
  await sql.run('update users set sealed_phone = null, phone_hash = null where id = $1', [id]);
}

export async function updateSuspension(sql: Sql, id: string, since: Date | null): Promise<void> {
  await sql.run('update users set suspended_at = $2 where id = $1', [id, since]);
}

/** Also holds back any new row that would point at the member. */
export async function lockUserForDeletion(tx: Transaction, id: string): Promise<void> {
  await tx.run('select from users where id = $1 for update', [id]);
}

export async function deleteUser(sql: Sql, id: string): Promise<void> {
  await sql.run('delete from users where id = $1', [id]);
}
