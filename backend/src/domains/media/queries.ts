import type { ParentKind, ParentRef, Upload, UploadFields } from '@townbell/contract/media';
import type { Sql } from '../../core/database.ts';

export interface MediaRow extends ParentRef {
  id: string;
  contentType: string;
  sha256: string;
}

export interface NewMedia extends UploadFields {
  id: string;
  ownerId: string;
  contentType: string;
  sha256: string;
  sentWhileHidden: boolean;
}

const URL = `'/media/' || media.id`;

export const findMedia = (sql: Sql, id: string): Promise<MediaRow | undefined> =>
  sql.first(
    `select id, parent_kind as "parentKind", parent_id as "parentId", content_type as "contentType", sha256
     from media where id = $1`,
    [id],
  );

export const findUpload = (
  sql: Sql,
  ownerId: string,
  clientId: string,
): Promise<Upload | undefined> =>
  sql.first(`select ${URL} as url, sha256 from media where owner_id = $1 and client_id = $2`, [
    ownerId,
    clientId,
  ]);

/** Undefined when the record already has `limit` files. */
export const insertMedia = (
  sql: Sql,
  file: NewMedia,
  limit: number,
  now: Date,
): Promise<Upload | undefined> =>
  sql.first(
    `insert into media (id, parent_kind, parent_id, owner_id, client_id, content_type, sha256, created_at,
       sent_while_hidden)
     select $1, $2, $3, $4, $5, $6, $7, $8, $9
     where (select count(*) from media where parent_kind = $2 and parent_id = $3) < $10
     returning ${URL} as url, sha256`,
    [
      file.id,
      file.parentKind,
      file.parentId,
      file.ownerId,
      file.clientId,
      file.contentType,
      file.sha256,
      now,
      file.sentWhileHidden,
      limit,
    ],
  );

export async function listUrlsUploadedBy(
  sql: Sql,
  { parentKind, parentId }: ParentRef,
  ownerId: string,
): Promise<string[]> {
  const rows = await sql.rows<{ url: string }>(
    `select ${URL} as url from media where parent_kind = $1 and parent_id = $2 and owner_id = $3`,
    [parentKind, parentId, ownerId],
  );
  return rows.map(({ url }) => url);
}

export const deleteMediaAt = (
  sql: Sql,
  { parentKind, parentId }: ParentRef,
  urls: string[],
): Promise<{ id: string }[]> =>
  sql.rows(
    `delete from media where parent_kind = $1 and parent_id = $2 and ${URL} = any($3) returning id`,
    [parentKind, parentId, urls],
  );

export const deleteMedia = (
  sql: Sql,
  kind: ParentKind,
  parentIds: string[],
): Promise<{ id: string }[]> =>
  sql.rows('delete from media where parent_kind = $1 and parent_id = any($2) returning id', [
    kind,
    parentIds,
  ]);

export async function disownMedia(sql: Sql, ownerId: string): Promise<void> {
  await sql.run('update media set owner_id = null, client_id = null where owner_id = $1', [
    ownerId,
  ]);
}

export const hasAnyMedia = async (sql: Sql): Promise<boolean> =>
  (await sql.first('select from media limit 1')) !== undefined;
