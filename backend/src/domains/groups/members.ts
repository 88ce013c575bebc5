import {
  DONE,
  formatNumber,
  type Done,
  type Page,
  type SearchQuery,
} from '@townbell/contract/common';
import type { GroupMember, GroupMemberDetails, ImportReport } from '@townbell/contract/groups';
import type { Actor } from '../../core/access.ts';
import { brokenUniqueKey, type Sql, type Transaction } from '../../core/database.ts';
import { conflict, found, type Refusal } from '../../core/errors.ts';
import { pageByName } from '../../core/name-search.ts';
import type { Parts } from '../../core/parts.ts';
import type { Vault } from '../../core/vault.ts';
import { readMemberFile } from './member-file.ts';
import {
  deleteMember,
  insertMembers,
  listMembers,
  listPhoneHashes,
  phoneHashIn,
  updateMember,
} from './member-queries.ts';
import { readOwnGroup } from './service.ts';

const MAX_MEMBERS = 20_000;
const MEMBERS_PER_PAGE = 50;

/** A member list is its leader's alone. Not even an admin can read it. */
async function mustLead(sql: Sql, actor: Actor, groupId: string): Promise<void> {
  const { status } = await readOwnGroup(sql, actor, groupId);
  if (status !== 'approved')
    throw conflict('notApproved', 'The member list opens once the group is approved.');
}

const alreadyListed = (): Refusal =>
  conflict('alreadyListed', 'That number is already in the list.', 'phone');

/** Those of `members` whose numbers the list lacks, each once. The list is locked until `tx` ends. */
async function onlyNew(
  tx: Transaction,
  vault: Vault,
  groupId: string,
  members: GroupMemberDetails[],
): Promise<GroupMemberDetails[]> {
  await tx.lock(`group:${groupId}`);
  const known = await listPhoneHashes(tx, groupId);
  const fresh: GroupMemberDetails[] = [];
  for (const member of members) {
    const hash = phoneHashIn(vault, groupId, member.phone).toString('hex');
    if (!known.has(hash)) fresh.push(member);
    known.add(hash);
  }
  if (known.size > MAX_MEMBERS)
    throw conflict('listFull', `A list holds ${formatNumber(MAX_MEMBERS)} members at most.`);
  return fresh;
}

export async function readMembers(
  { db, vault }: Parts,
  actor: Actor,
  groupId: string,
  query: SearchQuery,
): Promise<Page<GroupMember>> {
  await mustLead(db, actor, groupId);
  const page = await pageByName(vault, query, MEMBERS_PER_PAGE, (cursor, limit) =>
    listMembers(db, groupId, cursor, limit),
  );
  return {
    ...page,
    items: page.items.map((member) => ({ ...member, phone: vault.open(member.sealedPhone) })),
  };
}

export async function readAllMembers(
  { db, vault }: Parts,
  groupId: string,
): Promise<GroupMemberDetails[]> {
  const members = await listMembers(db, groupId, undefined, MAX_MEMBERS);
  return members.map(({ sealedName, sealedPhone }) => ({
    fullName: vault.open(sealedName),
    phone: vault.open(sealedPhone),
  }));
}

export function addMember(
  { db, vault }: Parts,
  actor: Actor,
  groupId: string,
  member: GroupMemberDetails,
): Promise<GroupMember> {
  return db.transaction(async (tx) => {
    await mustLead(tx, actor, groupId);
    const [added] = await insertMembers(
      tx,
      vault,
      groupId,
      await onlyNew(tx, vault, groupId, [member]),
    );
    if (!added) throw alreadyListed();
    return { ...member, id: added.id };
  });
}

export async function editMember(
  { db, vault }: Parts,
  actor: Actor,
  groupId: string,
  member: GroupMember,
): Promise<GroupMember> {
  await mustLead(db, actor, groupId);
  const edited = await updateMember(db, vault, groupId, member).catch((error: unknown) => {
    throw brokenUniqueKey(error) ? alreadyListed() : error;
  });
  return { ...member, ...found(edited, 'member') };
}

export async function removeMember(
  { db }: Parts,
  actor: Actor,
  groupId: string,
  memberId: string,
): Promise<Done> {
  await mustLead(db, actor, groupId);
  await deleteMember(db, groupId, memberId);
  return DONE;
}

export async function importMembers(
  { db, vault }: Parts,
  actor: Actor,
  groupId: string,
  mode: 'preview' | 'save',
  readBytes: () => Promise<Buffer>,
): Promise<ImportReport> {
  await mustLead(db, actor, groupId);
  const { members, badRows } = await readMemberFile(await readBytes());
  return db.transaction(async (tx) => {
    const fresh = await onlyNew(tx, vault, groupId, members);
    if (mode === 'save') await insertMembers(tx, vault, groupId, fresh);
    return { added: fresh.length, repeats: members.length - fresh.length, badRows };
  });
}
