import type { AuditEntry } from '@townbell/contract/audit';
import type { Sql } from '../../core/database.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';

export async function insertAuditEntry(
  sql: Sql,
  entry: Omit<AuditEntry, 'id' | 'createdAt'>,
  now: Date,
): Promise<void> {
  await sql.run(
    'insert into audit_entries (actor_id, action, subject_id, detail, created_at) values ($1, $2, $3, $4, $5)',
    [entry.actorId, entry.action, entry.subjectId, entry.detail, now],
  );
}

export const listAuditEntries = (sql: Sql, cursor?: string): Promise<AuditEntry[]> =>
  sql.rows(
    `select id, actor_id as "actorId", action, subject_id as "subjectId", detail, created_at as "createdAt"
     from audit_entries where id < $1 order by id desc limit ${PAGE_LIMIT}`,
    [before(cursor)],
  );
