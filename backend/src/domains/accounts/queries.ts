import { type Role, type User } from '@townbell/contract/accounts';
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

export const findUser = (sql: Sql, id: string): Promise<UserRow | undefined> =>
  sql.first(
    `select m.id, m.sealed_name as "sealedName", m.sealed_phone as "sealedPhone",
       m.sealed_email as "sealedEmail", m.version, m.role, m.points,
       m.scope_unit_id as "scopeUnitId", unit_ref(scope) as "scopeUnit",
       m.home_unit_id as "homeUnitId", unit_ref(home) as "homeUnit",
       m.home_unit_changed_at as "homeUnitChangedAt", m.referral_code as "referralCode",
       m.referred_by as "referredBy", m.last_login_award_date as "lastLoginAwardDate",
       m.suspended_at is not null as suspended,
       exists (select from admin_resets where user_id = m.id) as "reportsHidden",
       m.shares_with_coordinators as "sharesWithCoordinators",
       m.shares_with_members as "sharesWithMembers", m.recovery_code_due as "recoveryCodeDue",
       m.consent_at as "consentAt", m.consent_version as "consentVersion",
       m.created_at as "createdAt"
     from users m
     left join units home on home.id = m.home_unit_id
     left join units scope on scope.id = m.scope_unit_id
     where m.id = $1`,
    [id],
  );

/** Makes one user's writes take turns. */
export async function lockUser(tx: Transaction, id: string): Promise<void> {
  await tx.run('select from users where id = $1 for no key update', [id]);
}

/** Makes hiding an account's reports and giving them back take turns. */
export const lockAdminResets = (tx: Transaction): Promise<void> => tx.lock('admin resets');

export const findByReferralCode = (sql: Sql, code: string): Promise<{ id: string } | undefined> =>
  sql.first('select id from users where referral_code = $1', [code]);

interface NewUser extends SealedIdentity {
  passwordHash: string;
  clientId: string | undefined;
  consentVersion: number;
  referralCode: string;
  referredBy: string | null;
  sharesWithCoordinators: boolean | undefined;
}

/** Undefined when the referral code is already another user's. */
export const insertUser = (
  sql: Sql,
  user: NewUser,
  now: Date,
): Promise<{ id: string } | undefined> =>
  sql.first(
    `insert into users (sealed_name, sealed_phone, sealed_email, phone_hash, email_hash,
       password_hash, password_client_id, referral_code, referred_by, consent_version,
       consent_at, created_at, shares_with_coordinators, recovery_code_due)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $11, $12, true)
     on conflict (referral_code) do nothing returning id`,
    [
      user.sealedName,
      user.sealedPhone,
      user.sealedEmail,
      user.phoneHash,
      user.emailHash,
      user.passwordHash,
      user.clientId,
      user.referralCode,
      user.referredBy,
      user.consentVersion,
      now,
      user.sharesWithCoordinators,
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
  now: Date,
): Promise<void> {
  await sql.run(
    `update users set role = $2, scope_unit_id = $3,
       role_since = case when role = $2 then role_since else $4 end,
       shares_with_members = case when scope_unit_id = $3 then shares_with_members end
     where id = $1`,
    [id, role, scopeUnitId, now],
  );
}

/** False when the user has already been seen on that day. */
export async function markLoginDay(sql: Sql, id: string, day: string): Promise<boolean> {
  const changed = await sql.run(
    'update users set last_login_award_date = $2 where id = $1 and last_login_award_date is distinct from $2',
    [id, day],
  );
  return changed > 0;
}

export const findByContact = (sql: Sql, hash: Buffer): Promise<{ id: string } | undefined> =>
  sql.first('select id from users where $1 in (phone_hash, email_hash)', [hash]);

export async function updateIdentity(
  sql: Sql,
  id: string,
  identity: SealedIdentity,
): Promise<void> {
  const { sealedName, sealedPhone, sealedEmail, phoneHash, emailHash } = identity;
  await sql.run(
    `update users set version = version + 1,
       (sealed_name, sealed_phone, sealed_email, phone_hash, email_hash) = ($2, $3, $4, $5, $6)
     where id = $1`,
    [id, sealedName, sealedPhone, sealedEmail, phoneHash, emailHash],
  );
}

export async function clearPhone(sql: Sql, id: string): Promise<void> {
  await sql.run(
    'update users set sealed_phone = null, phone_hash = null, version = version + 1 where id = $1',
    [id],
  );
}

export async function updateConsent(
  sql: Sql,
  id: string,
  version: number,
  now: Date,
): Promise<void> {
  await sql.run(
    'update users set consent_version = $2, consent_at = $3 where id = $1 and consent_version < $2',
    [id, version, now],
  );
}

export async function updateSuspension(sql: Sql, id: string, since: Date | null): Promise<void> {
  await sql.run('update users set suspended_at = $2 where id = $1', [id, since]);
}

/** Also holds back any new row that would point at the user. */
export async function lockUserForDeletion(tx: Transaction, id: string): Promise<void> {
  await tx.run('select from users where id = $1 for update', [id]);
}

export async function deleteUser(sql: Sql, id: string): Promise<void> {
  await sql.run('delete from users where id = $1', [id]);
}

/** Only the points domain calls this, with each entry that it writes. */
export async function addToPoints(sql: Sql, id: string, amount: number): Promise<void> {
  await sql.run('update users set points = points + $2 where id = $1', [id, amount]);
}
