import type { Review } from '@townbell/contract/common';
import type {
  GroupApplication,
  GroupListing,
  GroupStatus,
  SupportGroup,
} from '@townbell/contract/groups';
import type { Sql, Transaction } from '../../core/database.ts';
import { after, before, PAGE_LIMIT } from '../../core/paging.ts';
import type { Vault } from '../../core/vault.ts';

export interface GroupRow extends Omit<SupportGroup, 'leaderName' | 'leaderPhone'> {
  sealedName: Buffer | null;
  sealedPhone: Buffer | null;
  reviewerId: string | null;
}

const LISTING = `g.id, g.name, g.category, g.unit_id as "unitId", unit_ref(u) as unit,
  g.member_count as "memberCount", g.description, g.status`;

const GROUPS = `
  select ${LISTING}, g.client_id as "clientId", g.leader_id as "leaderId",
    g.sealed_leader_name as "sealedName", g.sealed_leader_phone as "sealedPhone",
    g.review_note as "reviewNote", g.reviewer_id as "reviewerId", g.version,
    g.shares_phone as "sharesPhone", g.withdrawn as "isWithdrawn",
    (
      select json_build_object('name', g.proposed_name, 'unit', unit_ref(proposed))
      from units proposed where proposed.id = g.proposed_unit_id
    ) as proposal,
    g.document_count as "documentCount", media_urls('group', g.id) as "documentUrls",
    array(
      select '/media/' || id from media
      where parent_kind = 'group' and parent_id = g.id and content_type = 'application/pdf'
      order by position
    ) as "pdfUrls"
  from groups g join units u on u.id = g.unit_id`;

export const findGroup = (sql: Sql, id: string): Promise<GroupRow | undefined> =>
  sql.first(`${GROUPS} where g.id = $1`, [id]);

/** Makes the writes to one group and its member list take turns. */
export const lockGroup = (tx: Transaction, id: string): Promise<void> => tx.lock(`group:${id}`);

export const findGroupByClientId = (
  sql: Sql,
  leaderId: string,
  clientId: string,
): Promise<GroupRow | undefined> =>
  sql.first(`${GROUPS} where g.leader_id = $1 and g.client_id = $2`, [leaderId, clientId]);

export const listGroupsLedBy = (sql: Sql, leaderId: string): Promise<GroupRow[]> =>
  sql.rows(`${GROUPS} where g.leader_id = $1 order by g.id desc`, [leaderId]);

export function listApplications(
  sql: Sql,
  status: GroupStatus,
  cursor?: string,
): Promise<GroupRow[]> {
  if (status === 'submitted')
    return sql.rows(
      `${GROUPS} where g.awaits_review and g.id > $1 order by g.id limit ${PAGE_LIMIT}`,
      [after(cursor)],
    );
  return sql.rows(`${GROUPS} where g.status = $1 and g.id > $2 order by g.id limit ${PAGE_LIMIT}`, [
    status,
    after(cursor),
  ]);
}

/** Approved groups of the units on home path $1, and of the other wards in its LGA. */
const GROUPS_NEAR = `
  select ${LISTING} from groups g join units u on u.id = g.unit_id
  where g.status = 'approved' and g.unit_id = any($1::bigint[] || array(
    select id from units where level = 'ward' and parent_id = any($1)
  ))`;

export const listGroupsNear = (
  sql: Sql,
  homePath: string[],
  cursor?: string,
): Promise<GroupListing[]> =>
  sql.rows(`${GROUPS_NEAR} and g.id < $2 order by g.id desc limit ${PAGE_LIMIT}`, [
    homePath,
    before(cursor),
  ]);

export const findGroupNear = (
  sql: Sql,
  homePath: string[],
  id: string,
): Promise<GroupListing | undefined> => sql.first(`${GROUPS_NEAR} and g.id = $2`, [homePath, id]);

/** Undefined unless the leader has agreed to calls. */
export const findSharedContact = (
  sql: Sql,
  id: string,
): Promise<{ sealedName: Buffer; sealedPhone: Buffer } | undefined> =>
  sql.first(
    `select sealed_leader_name as "sealedName", sealed_leader_phone as "sealedPhone"
     from groups where id = $1 and shares_phone`,
    [id],
  );

function valuesOf(vault: Vault, application: GroupApplication): unknown[] {
  const { clientId, name, category, unitId, memberCount, description, documentCount } = application;
  return [
    clientId,
    name,
    category,
    unitId,
    memberCount,
    description,
    vault.seal(application.leaderName),
    vault.seal(application.leaderPhone),
    documentCount,
    application.sharesPhone,
  ];
}

const APPLIED = `client_id, name, category, unit_id, member_count, description,
  sealed_leader_name, sealed_leader_phone, document_count, shares_phone`;

export const insertGroup = (
  sql: Sql,
  vault: Vault,
  leaderId: string,
  application: GroupApplication,
): Promise<{ id: string }> =>
  sql.one(
    `insert into groups (${APPLIED}, leader_id)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) returning id`,
    [...valuesOf(vault, application), leaderId],
  );

export async function updateApplication(
  sql: Sql,
  vault: Vault,
  id: string,
  application: GroupApplication,
): Promise<void> {
  await sql.run(
    `update groups set (${APPLIED}) = ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10),
       status = 'submitted', withdrawn = false, version = version + 1
     where id = $11`,
    [...valuesOf(vault, application), id],
  );
}

export async function saveGroupReview(
  sql: Sql,
  id: string,
  reviewerId: string,
  { status, reason }: Review,
): Promise<void> {
  await sql.run(
    `update groups set status = $3, review_note = nullif($4, ''), reviewer_id = $2 where id = $1`,
    [id, reviewerId, status, reason],
  );
}

export async function expectDocuments(sql: Sql, id: string, count: number): Promise<void> {
  await sql.run('update groups set document_count = $2 where id = $1', [id, count]);
}

/** An approved group stays listed, without its leader or their member list. The rest go. */
export async function forgetLeader(sql: Sql, leaderId: string): Promise<void> {
  await sql.run(`delete from groups where leader_id = $1 and status <> 'approved'`, [leaderId]);
  await sql.run(
    `with orphaned as (
       update groups set sealed_leader_name = null, sealed_leader_phone = null, client_id = null,
         review_note = null, document_count = 0, shares_phone = false,
         proposed_name = null, proposed_unit_id = null
       where leader_id = $1 returning id
     )
     delete from group_members where group_id in (select id from orphaned)`,
    [leaderId],
  );
}
