import type { AuditAction } from '@townbell/contract/audit';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import type { Parts } from '../../core/parts.ts';

export interface AuditedAction {
  action: AuditAction;
  subjectId?: string;
  /** Ids and fixed words only: never a name, a contact or anything that a member typed. */
  detail?: Record<string, string | number | null>;
}

/** Records a privileged action. Call it in the transaction that does the action. */
export async function audit(
  { now }: Parts,
  sql: Sql,
  actor: Pick<Actor, 'id'>,
  entry: AuditedAction,
): Promise<void> {
  await sql.run(
    `insert into audit_entries (actor_id, action, subject_id, detail, created_at)
     values ($1, $2, $3, $4, $5)`,
    [actor.id, entry.action, entry.subjectId, entry.detail ?? {}, now()],
  );
}
