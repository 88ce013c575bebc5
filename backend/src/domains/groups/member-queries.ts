import type { GroupMember, GroupMemberDetails } from '@townbell/contract/groups';
import type { Sql } from '../../core/database.ts';
import { before } from '../../core/paging.ts';
import type { Vault } from '../../core/vault.ts';

export interface MemberRow {
  id: string;
  sealedName: Buffer;
  sealedPhone: Buffer;
}

export const phoneHashIn = (vault: Vault, groupId: string, phone: string): Buffer =>
  vault.fingerprint(`group:${groupId}:${phone}`);

export const listMembers = (
  sql: Sql,
  groupId: string,
  cursor: string | undefined,
  limit: number,
): Promise<MemberRow[]> =>
  sql.rows(
    `select id, sealed_name as "sealedName", sealed_phone as "sealedPhone" from group_members
     where group_id = $1 and id < $2 order by id desc limit $3`,
    [groupId, before(cursor), limit],
  );

export async function listPhoneHashes(sql: Sql, groupId: string): Promise<Set<string>> {
  const rows = await sql.rows<{ hash: string }>(
    `select encode(phone_hash, 'hex') as hash from group_members where group_id = $1`,
    [groupId],
  );
  return new Set(rows.map(({ hash }) => hash));
}

export const insertMembers = (
  sql: Sql,
  vault: Vault,
  groupId: string,
  members: GroupMemberDetails[],
): Promise<{ id: string }[]> =>
  sql.rows(
    `insert into group_members (group_id, sealed_name, sealed_phone, phone_hash)
     select $1, * from unnest($2::bytea[], $3::bytea[], $4::bytea[]) returning id`,
    [
      groupId,
      members.map(({ fullName }) => vault.seal(fullName)),
      members.map(({ phone }) => vault.seal(phone)),
      members.map(({ phone }) => phoneHashIn(vault, groupId, phone)),
    ],
  );

export const updateMember = (
  sql: Sql,
  vault: Vault,
  groupId: string,
  { id, fullName, phone }: GroupMember,
): Promise<{ id: string } | undefined> =>
  sql.first(
    `update group_members set sealed_name = $3, sealed_phone = $4, phone_hash = $5
     where group_id = $1 and id = $2 returning id`,
    [groupId, id, vault.seal(fullName), vault.seal(phone), phoneHashIn(vault, groupId, phone)],
  );

export async function deleteMember(sql: Sql, groupId: string, id: string): Promise<void> {
  await sql.run('delete from group_members where group_id = $1 and id = $2', [groupId, id]);
}
