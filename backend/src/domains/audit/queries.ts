import { AUDIT_TOPICS, type AuditQuery, type AuditRecord } from '@townbell/contract/audit';
import { sqlChoice, type Sql } from '../../core/database.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';

export interface AuditRow extends AuditRecord {
  sealedActorName: Buffer | null;
  userId: string | null;
  sealedUserName: Buffer | null;
  subjectName: string | null;
  areaName: string | null;
}

export async function insertAuditEntry(
  sql: Sql,
  entry: Omit<AuditRecord, 'id' | 'createdAt'>,
  now: Date,
): Promise<void> {
  await sql.run(
    'insert into audit_entries (actor_id, action, subject_id, detail, created_at) values ($1, $2, $3, $4, $5)',
    [entry.actorId, entry.action, entry.subjectId, entry.detail, now],
  );
}

/**
 * Entries, newest first, with the present names of what their ids stand for. An action's first word
 * says what kind of record its subject is. No report or reporter is ever looked up.
 */
export function listAuditEntries(
  sql: Sql,
  { cursor, topic, actorId }: AuditQuery,
): Promise<AuditRow[]> {
  const kinds = sqlChoice(AUDIT_TOPICS[topic]?.join());
  return sql.rows(
    `with page as (
       select *, split_part(action, '.', 1) as kind from audit_entries
       where id < (select $1::bigint) and (${actorId === undefined} or actor_id = $2)
         and (${kinds} is null or split_part(action, '.', 1) = any(string_to_array(${kinds}, ',')))
       order by id desc limit ${PAGE_LIMIT}
     )
     select page.id, actor_id as "actorId", action, subject_id as "subjectId", detail,
       page.created_at as "createdAt", actor.sealed_name as "sealedActorName",
       affected.id as "userId", affected.sealed_name as "sealedUserName",
       case page.kind
         when 'article' then (select title from news where id = subject_id)
         when 'assignment' then (
           select title from tasks where id = (select task_id from assignments where id = subject_id)
         )
         when 'badge' then (select name from badges where id = subject_id)
         when 'contest' then (select name from contests where id = subject_id)
         when 'donation' then (select reference from donations where id = subject_id)
         when 'event' then (select title from events where id = subject_id)
         when 'group' then (select name from groups where id = subject_id)
         when 'module' then (select title from modules where id = subject_id)
         when 'results' then (select name from contests where id = subject_id)
         when 'rsvp' then (
           select title from events where id = (select event_id from rsvps where id = subject_id)
         )
         when 'task' then (select title from tasks where id = subject_id)
         when 'units' then (select name from contests where id = subject_id)
       end as "subjectName",
       (select name from units where id = (detail ->> 'scopeId')::bigint) as "areaName"
     from page
     left join users actor on actor.id = actor_id
     left join users affected on affected.id = case page.kind
       when 'member' then subject_id
       when 'assignment' then (select user_id from assignments where id = subject_id)
       when 'donation' then (select user_id from donations where id = subject_id)
       when 'rsvp' then (select user_id from rsvps where id = subject_id)
     end
     order by page.id desc`,
    [before(cursor), actorId],
  );
}
