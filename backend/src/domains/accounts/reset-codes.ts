import { randomUUID } from 'node:crypto';
import { tidyCode } from '@townbell/contract/common';
import { DAY } from '@townbell/contract/time';
import { codeFrom } from '../../core/codes.ts';
import type { Sql } from '../../core/database.ts';
import { invalid } from '../../core/errors.ts';
import type { IdempotencyKey } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import type { Vault } from '../../core/vault.ts';

const ADMINS_CODE_LASTS = DAY;

type Issuer = 'member' | 'admin';

const hashOf = (vault: Vault, code: string): Buffer => vault.fingerprint(`reset:${tidyCode(code)}`);

interface CodeRequest {
  issuerId: string;
  userId: string;
  clientId: string | undefined;
}

/**
 * The code is worked out from the `clientId`, so a repeat is shown the same one. The key to save it
 * under holds only the code's hash, so nothing that is stored gives the code away.
 */
export function prepareResetCode(
  vault: Vault,
  { issuerId, userId, clientId = randomUUID() }: CodeRequest,
): { code: string; key: IdempotencyKey } {
  const secret = vault.fingerprint(`reset code:${issuerId}:${userId}:${clientId}`);
  const code = [0, 4, 8].map((start) => codeFrom(secret.subarray(start, start + 4))).join('-');
  const codeHash = hashOf(vault, code).toString('hex');
  return { code, key: { userId: issuerId, clientId: codeHash, action: 'resetCode.issue' } };
}

/** Replaces that issuer's earlier code. A user's own lasts until it is used. */
export async function saveResetCode(
  { vault, now }: Services,
  sql: Sql,
  userId: string,
  issuer: Issuer,
  code: string,
): Promise<void> {
  const expiresAt = issuer === 'admin' ? new Date(now().getTime() + ADMINS_CODE_LASTS) : null;
  await sql.run(
    `insert into reset_codes (user_id, issuer, code_hash, expires_at) values ($1, $2, $3, $4)
     on conflict (user_id, issuer) do update set code_hash = $3, expires_at = $4`,
    [userId, issuer, hashOf(vault, code), expiresAt],
  );
}

interface RedeemedCode {
  userId: string;
  issuer: Issuer;
}

/** Uses the code up, and says whose it was and who issued it. */
export async function redeemResetCode(
  { vault, now }: Services,
  sql: Sql,
  contact: string,
  code: string,
): Promise<RedeemedCode> {
  const redeemed = await sql.first<RedeemedCode>(
    `delete from reset_codes c using users m
     where m.id = c.user_id and $1 in (m.phone_hash, m.email_hash) and m.suspended_at is null
       and c.code_hash = $2 and (c.expires_at is null or c.expires_at > $3)
     returning m.id as "userId", c.issuer`,
    [vault.fingerprint(contact), hashOf(vault, code), now()],
  );
  if (!redeemed)
    throw invalid({ code: 'That code is not one for this account, or it is used or too old.' });
  return redeemed;
}

export async function deleteResetCodes(sql: Sql, userId: string): Promise<void> {
  await sql.run('delete from reset_codes where user_id = $1', [userId]);
}
