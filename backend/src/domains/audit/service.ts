import type { AuditAction, AuditEntry } from '@townbell/contract/audit';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import type { Services } from '../../core/services.ts';
import { insertAuditEntry } from './queries.ts';

export interface AuditedAction {
  action: AuditAction;
  subjectId?: string;
  /** Ids and fixed words only: never a name, a contact or anything that a user typed. */
  detail?: AuditEntry['detail'];
}

/** Records a privileged action. Call it in the transaction that does the action. */
export const audit = (
  { now }: Services,
  sql: Sql,
  actor: Pick<Actor, 'id'>,
  entry: AuditedAction,
): Promise<void> =>
  insertAuditEntry(sql, { actorId: actor.id, subjectId: null, detail: {}, ...entry }, now());
