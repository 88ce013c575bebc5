import { createHash, randomUUID } from 'node:crypto';
import type { Sql } from '@townbell/backend/core/database';
import type { Services } from '@townbell/backend/core/services';
import type { ParentKind } from '@townbell/contract/media';
import { insertRows } from './rows.ts';

export interface StoredPhoto {
  id: string;
  sha256: string;
}

export async function storePhoto({ files }: Services, jpeg: Buffer): Promise<StoredPhoto> {
  const id = randomUUID();
  await files.save(id, jpeg);
  return { id, sha256: createHash('sha256').update(jpeg).digest('hex') };
}

export const attachPhoto = (
  sql: Sql,
  photo: StoredPhoto,
  parent: { kind: ParentKind; id: string; ownerId: string; at: Date },
): Promise<void> =>
  insertRows(sql, 'media', [
    {
      ...photo,
      parent_kind: parent.kind,
      parent_id: parent.id,
      owner_id: parent.ownerId,
      content_type: 'image/jpeg',
      created_at: parent.at,
    },
  ]);
