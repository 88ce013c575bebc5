import type { InboxNotice, LatestNotice, ReadMarks } from '@townbell/contract/notices';
import { NATION } from '@townbell/contract/units';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';
import type { NewNotice } from './sending-queries.ts';

const NOTICE = `id, kind, notice_subject(kind, subject_id) as subject,
  read_at as "readAt", created_at as "createdAt"`;

/** Newest first. Each row also counts the whole inbox's unread notices, to save a round trip. */
export const listInbox = (
  sql: Sql,
  reader: Actor,
  cursor: string | undefined,
): Promise<(InboxNotice & { unread: number })[]> =>
  sql.rows(
    `with inbox as (select * from inbox_of($1, $2))
     select ${NOTICE}, (select count(*)::int from inbox where read_at is null) as unread
     from inbox where id < $3 order by id desc limit ${PAGE_LIMIT}`,
    [reader.id, reader.homePath, before(cursor)],
  );

export const findLatestNotice = (sql: Sql, reader: Actor): Promise<LatestNotice> =>
  sql.one('select max(id) as id from inbox_of($1, $2)', [reader.id, reader.homePath]);

export const listNoticesOf = (sql: Sql, userId: string): Promise<InboxNotice[]> =>
  sql.rows(
    `with home as (select path from units join users on users.home_unit_id = units.id where users.id = $1)
     select ${NOTICE} from inbox_of($1, coalesce((select path from home), '{${NATION.id}}')) order by id`,
    [userId],
  );

export const findUnread = (
  sql: Sql,
  reader: Actor,
  { kind, subjectId }: NewNotice,
): Promise<{ id: string } | undefined> =>
  sql.first(
    'select id from inbox_of($1, $2) where kind = $3 and subject_id = $4 and read_at is null',
    [reader.id, reader.homePath, kind, subjectId],
  );

export async function markRead(
  sql: Sql,
  reader: Actor,
  { ids, upToId }: ReadMarks,
  now: Date,
): Promise<void> {
  await sql.run(
    `with marked as (
       select id from inbox_of($1, $2) where read_at is null and (id = any($3) or id <= $4)
     ),
     own as (update notices set read_at = $5 where user_id = $1 and id in (select id from marked))
     insert into notice_reads (user_id, notice_id, read_at)
     select $1, id, $5 from notices where unit_id = any($2) and id in (select id from marked)
     for key share on conflict do nothing`,
    [reader.id, reader.homePath, ids, upToId, now],
  );
}

export async function setReportNoticesHidden(
  sql: Sql,
  userId: string,
  hidden: boolean,
): Promise<void> {
  await sql.run(
    `update notices set hidden = $2
     where user_id = $1 and kind in ('incident.reviewed', 'result.reviewed')`,
    [userId, hidden],
  );
}

/** Gives how many it deleted. */
export const deleteNoticesBefore = (sql: Sql, time: Date, limit: number): Promise<number> =>
  sql.run(
    'delete from notices where id = any(array(select id from notices where created_at < $1 limit $2))',
    [time, limit],
  );
