import type { Credentials, Registration } from '@townbell/contract/accounts';
import { tidyCode } from '@townbell/contract/common';
import { makeCode } from '../../core/codes.ts';
import { brokenUniqueKey, type Sql } from '../../core/database.ts';
import { conflict, forbidden, invalid, unauthenticated } from '../../core/errors.ts';
import { limitGuesses } from '../../core/guesses.ts';
import type { Parts } from '../../core/parts.ts';
import type { Vault } from '../../core/vault.ts';
import { hashPassword, passwordMatches } from './passwords.ts';
import { findByReferralCode, findLogin, insertUser, type SealedIdentity } from './queries.ts';

const REFERRAL_CODE_LENGTH = 7;

type Identity = Pick<Registration, 'fullName' | 'phone' | 'email'>;

export const sealIdentity = (
  vault: Vault,
  { fullName, phone, email }: Identity,
): SealedIdentity => ({
  sealedName: vault.seal(fullName),
  sealedPhone: vault.seal(phone),
  sealedEmail: vault.seal(email),
  phoneHash: vault.fingerprint(phone),
  emailHash: vault.fingerprint(email),
});

export function explainTakenIdentity(error: unknown): never {
  const key = brokenUniqueKey(error);
  if (key === 'users_phone_key')
    throw conflict('phoneTaken', 'That phone number already has an account.', 'phone');
  if (key === 'users_email_key')
    throw conflict('emailTaken', 'That email already has an account.', 'email');
  throw error;
}

async function referrerId(sql: Sql, code: string | undefined): Promise<string | null> {
  if (!code) return null;
  const referrer = await findByReferralCode(sql, tidyCode(code));
  if (!referrer)
    throw invalid({ referralCode: 'Nobody has that referral code. Check it, or leave it empty.' });
  return referrer.id;
}

/** Makes a volunteer, and gives their id. */
export async function createAccount(
  { db, vault, now }: Parts,
  registration: Registration,
): Promise<string> {
  const details = {
    ...sealIdentity(vault, registration),
    referredBy: await referrerId(db, registration.referralCode),
    passwordHash: await hashPassword(registration.password),
  };
  let user: { id: string } | undefined;
  while (!user) {
    const referralCode = makeCode(REFERRAL_CODE_LENGTH);
    user = await insertUser(db, { ...details, referralCode }, now()).catch(explainTakenIdentity);
  }
  return user.id;
}

/** Gives the id of the member whose credentials these are. Every mismatch gets the same answer. */
export async function checkCredentials(
  parts: Parts,
  { phone, email, password }: Credentials,
): Promise<string> {
  const hashOf = (value?: string): Buffer | null => (value ? parts.vault.fingerprint(value) : null);
  // Counted by what was typed, not by account: a shared count would link a phone to its email.
  const login = await limitGuesses(parts, `sign-in:${phone ?? email ?? ''}`, async () => {
    const candidate = await findLogin(parts.db, hashOf(phone), hashOf(email));
    const matches = await passwordMatches(candidate?.passwordHash, password);
    if (!candidate || !matches)
      throw unauthenticated('Those details do not match an account. Check them and try again.');
    return candidate;
  });
  if (login.suspended) throw forbidden('This account is suspended. Contact an administrator.');
  return login.id;
}
