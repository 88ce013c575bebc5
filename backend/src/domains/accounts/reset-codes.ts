import type { ResetCode } from '@townbell/contract/accounts';
import { tidyCode } from '@townbell/contract/common';
import { DAY } from '@townbell/contract/time';
import { makeCode } from '../../core/codes.ts';
import type { Sql } from '../../core/database.ts';
import { invalid } from '../../core/errors.ts';
import type { Parts } from '../../core/parts.ts';
import type { Vault } from '../../core/vault.ts';

const ADMINS_CODE_LASTS = DAY;

type Issuer = 'member' | 'admin';

const hashOf = (vault: Vault, code: string): Buffer => vault.fingerprint(`reset:${tidyCode(code)}`);

/** Replaces that issuer's earlier code. A member's own lasts until it is used. */
export async function issueResetCode(
  { vault, now }: Parts,
  sql: Sql,
  userId: string,
  issuer: Issuer,
): Promise<ResetCode> {
  const code = [makeCode(4), makeCode(4), makeCode(4)].join('-');
  const expiresAt = issuer === 'admin' ? new Date(now().getTime() + ADMINS_CODE_LASTS) : null;
  await sql.run(
    `insert into reset_codes (user_id, issuer, code_hash, expires_at) values ($1, $2, $3, $4)
     on conflict (user_id, issuer) do update set code_hash = $3, expires_at = $4`,
    [userId, issuer, hashOf(vault, code), expiresAt],
  );
  return { code };
}

/** Uses the code up, and gives its member's id. */
export async function redeemResetCode(
  { vault, now }: Parts,
  sql: Sql,
  contact: string,
  code: string,
): Promise<string> {
  const redeemed = await sql.first<{ id: string }>(
    `delete from reset_codes c using users m
     where m.id = c.user_id and $1 in (m.phone_hash, m.email_hash) and m.suspended_at is null
       and c.code_hash = $2 and (c.expires_at is null or c.expires_at > $3)
     returning m.id`,
    [vault.fingerprint(contact), hashOf(vault, code), now()],
  );
  if (!redeemed)
    throw invalid({ code: 'That code is not one for this account, or it is used or too old.' });
  return redeemed.id;
}

export async function deleteResetCodes(sql: Sql, userId: string): Promise<void> {
  await sql.run('delete from reset_codes where user_id = $1', [userId]);
}
