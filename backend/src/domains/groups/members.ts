import { DONE, formatNumber, type Done, type SearchQuery } from '@townbell/contract/common';
import type {
  GroupMember,
  GroupMemberDetails,
  GroupMemberEdit,
  GroupMemberPage,
  GroupMemberParams,
  ImportFields,
  ImportReport,
  NewGroupMember,
} from '@townbell/contract/groups';
import { matchesPhoneSearch } from '@townbell/contract/phone-search';
import type { Actor } from '../../core/access.ts';
import { brokenUniqueKey, type Sql, type Transaction } from '../../core/database.ts';
import { conflict, found, type Refusal } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import { pageByName } from '../../core/name-search.ts';
import type { Services } from '../../core/services.ts';
import type { Vault } from '../../core/vault.ts';
import { mustBeCurrent } from '../../core/versions.ts';
import { readMemberFile } from './member-file.ts';
import {
  countMembers,
  deleteMember,
  findMember,
  insertMembers,
  listMembers,
  listPhoneHashes,
  phoneHashIn,
  updateMember,
} from './member-queries.ts';
import { lockGroup } from './queries.ts';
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
  await lockGroup(tx, groupId);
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
  { db, vault }: Services,
  actor: Actor,
  groupId: string,
  query: SearchQuery,
): Promise<GroupMemberPage> {
  await mustLead(db, actor, groupId);
  const page = await pageByName(
    vault,
    query,
    MEMBERS_PER_PAGE,
    (cursor, limit) => listMembers(db, groupId, cursor, limit),
    ({ sealedPhone }) => matchesPhoneSearch(vault.open(sealedPhone), query.search ?? ''),
  );
  return {
    ...page,
    total: await countMembers(db, groupId),
    items: page.items.map((member) => ({ ...member, phone: vault.open(member.sealedPhone) })),
  };
}

export async function readAllMembers(
  { db, vault }: Services,
  groupId: string,
): Promise<GroupMemberDetails[]> {
  const members = await listMembers(db, groupId, undefined, MAX_MEMBERS);
  return members.map(({ sealedName, sealedPhone }) => ({
    fullName: vault.open(sealedName),
    phone: vault.open(sealedPhone),
  }));
}

export async function readMember(
  { db, vault }: Services,
  actor: Actor,
  which: GroupMemberParams,
): Promise<GroupMember> {
  await mustLead(db, actor, which.id);
  const { sealedName, sealedPhone, ...member } = found(await findMember(db, which), 'member');
  return { ...member, fullName: vault.open(sealedName), phone: vault.open(sealedPhone) };
}

export async function addMember(
  services: Services,
  actor: Actor,
  groupId: string,
  member: NewGroupMember,
): Promise<GroupMember> {
  const key = { userId: actor.id, clientId: member.clientId, action: `groupMember.add:${groupId}` };
  const memberId = await idempotentTransaction(services, key, async (tx) => {
    await mustLead(tx, actor, groupId);
    const fresh = await onlyNew(tx, services.vault, groupId, [member]);
    const [added] = await insertMembers(tx, services.vault, groupId, fresh);
    if (!added) throw alreadyListed();
    return added.id;
  });
  return readMember(services, actor, { id: groupId, memberId });
}

export async function editMember(
  services: Services,
  actor: Actor,
  which: GroupMemberParams,
  edit: GroupMemberEdit,
): Promise<GroupMember> {
  const key = {
    userId: actor.id,
    clientId: edit.clientId,
    action: `groupMember.edit:${which.memberId}`,
  };
  await idempotentTransaction(services, key, async (tx) => {
    await mustLead(tx, actor, which.id);
    await lockGroup(tx, which.id);
    mustBeCurrent(found(await findMember(tx, which), 'member'), edit);
    await updateMember(tx, services.vault, which, edit).catch((error: unknown) => {
      throw brokenUniqueKey(error) ? alreadyListed() : error;
    });
  });
  return readMember(services, actor, which);
}

export async function removeMember(
  { db }: Services,
  actor: Actor,
  groupId: string,
  memberId: string,
): Promise<Done> {
  await mustLead(db, actor, groupId);
  await deleteMember(db, groupId, memberId);
  return DONE;
}

export async function importMembers(
  services: Services,
  actor: Actor,
  groupId: string,
  { mode, clientId, ...columns }: ImportFields,
  readBytes: () => Promise<Buffer>,
): Promise<ImportReport> {
  await mustLead(services.db, actor, groupId);
  const { members, ...report } = await readMemberFile(await readBytes(), columns);
  const key = { userId: actor.id, clientId, action: `groupMembers.${mode}:${groupId}` };
  const added = await idempotentTransaction(services, key, async (tx) => {
    const fresh = await onlyNew(tx, services.vault, groupId, members);
    if (mode === 'save') await insertMembers(tx, services.vault, groupId, fresh);
    return fresh.length;
  });
  return { ...report, added, repeats: members.length - added };
}
