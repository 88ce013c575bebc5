import type { Registration } from '@townbell/contract/accounts';
import { tidyCode } from '@townbell/contract/common';
import { makeCode } from '../../core/codes.ts';
import { brokenUniqueKey, type Sql } from '../../core/database.ts';
import { invalid, Refusal } from '../../core/errors.ts';
import { idempotent } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import type { Vault } from '../../core/vault.ts';
import { refuseCommonPassword } from './common-passwords.ts';
import { checkRepeat } from './credentials.ts';
import { hashPassword } from './passwords.ts';
import { findByReferralCode, insertUser, type SealedIdentity } from './queries.ts';

const REFERRAL_CODE_LENGTH = 7;
/** Someone who does not say which notice they read is shown the current one. */
const FIRST_CONSENT_VERSION = 1;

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

/** It does not say which is taken, so one try cannot test both a number and an email. */
export function explainTakenIdentity(error: unknown): never {
  const key = brokenUniqueKey(error);
  if (key !== 'users_phone_key' && key !== 'users_email_key') throw error;
  const message = 'That phone number or email already has an account.';
  throw new Refusal(409, {
    code: 'contactTaken',
    message,
    fields: { phone: message, email: message },
  });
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
  { db, vault, hashCost, now }: Services,
  registration: Registration,
): Promise<string> {
  refuseCommonPassword(registration.password);
  const details = {
    ...sealIdentity(vault, registration),
    referredBy: await referrerId(db, registration.referralCode),
    passwordHash: await hashPassword(registration.password, hashCost),
    clientId: registration.clientId,
    consentVersion: registration.consentVersion ?? FIRST_CONSENT_VERSION,
    sharesWithCoordinators: registration.sharesWithCoordinators,
  };
  let user: { id: string } | undefined;
  while (!user) {
    const referralCode = makeCode(REFERRAL_CODE_LENGTH);
    user = await insertUser(db, { ...details, referralCode }, now()).catch(explainTakenIdentity);
  }
  return user.id;
}

export const register = (services: Services, registration: Registration): Promise<string> =>
  idempotent(
    () => createAccount(services, registration),
    () => checkRepeat(services, registration.phone, registration),
  );
