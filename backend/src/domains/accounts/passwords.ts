import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode a letter with marks, so passwords are normalised.

/** Argon2id, at the library's defaults of 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** Takes as long with no account as with one, so that timing does not show who is a member. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
