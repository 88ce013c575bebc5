import type { Credentials } from '@townbell/contract/accounts';
import type { Sql } from '../../core/database.ts';
import { forbidden, found, invalid, unauthenticated } from '../../core/errors.ts';
import { forgetGuesses, limitGuesses } from '../../core/guesses.ts';
import type { Services } from '../../core/services.ts';
import { findLogin, findPassword, wasPasswordSetBy } from './password-queries.ts';
import { passwordMatches } from './passwords.ts';
import { findUser } from './queries.ts';

/** Counted by what was typed, not by account: a shared count would link a phone to its email. */
const signInTarget = (contact: string): string => `sign-in:${contact}`;
const confirmationTarget = (userId: string): string => `password:${userId}`;

export const credentialsOf = (contact: string, password: string): Credentials =>
  contact.includes('@') ? { email: contact, password } : { phone: contact, password };

/** Gives the id of the user whose credentials these are. Every mismatch gets the same answer. */
export async function checkCredentials(
  services: Services,
  { phone, email, password }: Credentials,
): Promise<string> {
  const hashOf = (value?: string): Buffer | null =>
    value ? services.vault.fingerprint(value) : null;
  const login = await limitGuesses(services, signInTarget(phone ?? email ?? ''), async () => {
    const candidate = await findLogin(services.db, hashOf(phone), hashOf(email));
    const matches = await passwordMatches(candidate?.passwordHash, password, services.hashCost);
    if (!candidate || !matches)
      throw unauthenticated('Those details do not match an account. Check them and try again.');
    return candidate;
  });
  if (login.suspended) throw forbidden('This account is suspended. Contact an administrator.');
  return login.id;
}

/**
 * Gives the user's id when this registration or reset has already been done. The repeat is checked
 * as a sign-in, under the same limit on guesses, so a `clientId` alone opens nothing.
 */
export async function checkRepeat(
  services: Services,
  contact: string,
  { clientId, password }: Pick<Credentials, 'clientId' | 'password'>,
): Promise<string | undefined> {
  const isRepeat = await wasPasswordSetBy(
    services.db,
    services.vault.fingerprint(contact),
    clientId,
  );
  return isRepeat ? checkCredentials(services, credentialsOf(contact, password)) : undefined;
}

/** A stolen phone must not be enough to take over or destroy an account. */
export function confirmPassword(
  services: Services,
  userId: string,
  password: string,
): Promise<void> {
  return limitGuesses(services, confirmationTarget(userId), async () => {
    const { passwordHash } = found(await findPassword(services.db, userId), 'member');
    if (!(await passwordMatches(passwordHash, password, services.hashCost)))
      throw invalid({ password: 'That is not your password.' });
  });
}

/** Wrong guesses at an old password say nothing about a new one. */
export async function endLockOut(services: Services, sql: Sql, userId: string): Promise<void> {
  const { sealedPhone, sealedEmail } = found(await findUser(sql, userId), 'member');
  const signIns = [sealedPhone, sealedEmail]
    .filter((sealed) => sealed !== null)
    .map((sealed) => signInTarget(services.vault.open(sealed)));
  await forgetGuesses(services, sql, [...signIns, confirmationTarget(userId)]);
}
