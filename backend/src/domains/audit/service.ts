import type { AuditAction, AuditEntry } from '@townbell/contract/audit';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import type { Parts } from '../../core/parts.ts';
import { insertAuditEntry } from './queries.ts';

export interface AuditedAction {
  action: AuditAction;
  subjectId?: string;
  /** Ids and fixed words only: never a name, a contact or anything that a member typed. */
  detail?: AuditEntry['detail'];
}

/** Records a privileged action. Call it in the transaction that does the action. */
export const audit = (
  { now }: Parts,
  sql: Sql,
  actor: Pick<Actor, 'id'>,
  entry: AuditedAction,
): Promise<void> =>
  insertAuditEntry(sql, { actorId: actor.id, subjectId: null, detail: {}, ...entry }, now());
