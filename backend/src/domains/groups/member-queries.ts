import type { GroupMemberDetails, GroupMemberParams } from '@townbell/contract/groups';
import type { Sql } from '../../core/database.ts';
import { before } from '../../core/paging.ts';
import type { Vault } from '../../core/vault.ts';

export interface MemberRow {
  id: string;
  sealedName: Buffer;
  sealedPhone: Buffer;
  version: number;
}

const MEMBER = 'id, sealed_name as "sealedName", sealed_phone as "sealedPhone", version';

export const phoneHashIn = (vault: Vault, groupId: string, phone: string): Buffer =>
  vault.fingerprint(`group:${groupId}:${phone}`);

export const listMembers = (
  sql: Sql,
  groupId: string,
  cursor: string | undefined,
  limit: number,
): Promise<MemberRow[]> =>
  sql.rows(
    `select ${MEMBER} from group_members
     where group_id = $1 and id < $2 order by id desc limit $3`,
    [groupId, before(cursor), limit],
  );

export const findMember = (
  sql: Sql,
  { id, memberId }: GroupMemberParams,
): Promise<MemberRow | undefined> =>
  sql.first(`select ${MEMBER} from group_members where group_id = $1 and id = $2`, [id, memberId]);

export async function countMembers(sql: Sql, groupId: string): Promise<number> {
  const { count } = await sql.one<{ count: number }>(
    'select count(*)::int from group_members where group_id = $1',
    [groupId],
  );
  return count;
}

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

export async function updateMember(
  sql: Sql,
  vault: Vault,
  { id, memberId }: GroupMemberParams,
  { fullName, phone }: GroupMemberDetails,
): Promise<void> {
  await sql.run(
    `update group_members
     set sealed_name = $3, sealed_phone = $4, phone_hash = $5, version = version + 1
     where group_id = $1 and id = $2`,
    [id, memberId, vault.seal(fullName), vault.seal(phone), phoneHashIn(vault, id, phone)],
  );
}

export async function deleteMember(sql: Sql, groupId: string, id: string): Promise<void> {
  await sql.run('delete from group_members where group_id = $1 and id = $2', [groupId, id]);
}
