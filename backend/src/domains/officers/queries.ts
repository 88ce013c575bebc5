import type { AdminReset, LogSubject, Officer, OfficerLogEntry } from '@townbell/contract/officers';
import type { Severity } from '@townbell/contract/reports';
import type { Sql } from '../../core/database.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';

export type Allowance = 'ordinary' | 'serious' | 'posting';

type OfficerRow = Omit<Officer, 'fullName'> & { sealedName: Buffer };

/** The latest to be appointed come first. */
export const listOfficers = (sql: Sql): Promise<OfficerRow[]> =>
  sql.rows(
    `select id, sealed_name as "sealedName", role_since as "appointedAt",
       suspended_at is not null as suspended
     from users where role = 'officer' order by role_since desc nulls last, id desc`,
  );

export interface ReportRef extends LogSubject {
  reporterId: string | null;
  severity: Severity | null;
}

export const findReportRef = (sql: Sql, id: string): Promise<ReportRef | undefined> =>
  sql.first(
    `select 'incident' as kind, id, reporter_id as "reporterId", severity from incidents where id = $1
     union all
     select 'result', id, reporter_id, null from results where id = $1
     union all
     select 'posting', id, user_id, null from postings where id = $1`,
    [id],
  );

interface NewLogEntry {
  officerId: string;
  action: OfficerLogEntry['action'];
  allowance?: Allowance;
  subject?: LogSubject;
  userId?: string;
}

export async function insertLogEntry(
  sql: Sql,
  { officerId, action, allowance, subject, userId }: NewLogEntry,
  now: Date,
): Promise<void> {
  await sql.run(
    `insert into officer_log (officer_id, action, allowance, subject_kind, subject_id, user_id, created_at)
     values ($1, $2, $3, $4, $5, $6, $7)`,
    [officerId, action, allowance, subject?.kind, subject?.id, userId, now],
  );
}

/** When the officer has used that allowance since then, newest first. */
export const listUsesSince = (
  sql: Sql,
  officerId: string,
  allowance: Allowance,
  since: Date,
): Promise<{ createdAt: string }[]> =>
  sql.rows(
    `select created_at as "createdAt" from officer_log
     where officer_id = $1 and allowance = $2 and created_at > $3 order by created_at desc`,
    [officerId, allowance, since],
  );

interface LogRow extends Omit<OfficerLogEntry, 'officerName' | 'memberName'> {
  sealedOfficerName: Buffer | null;
  sealedMemberName: Buffer | null;
}

export const listLogEntries = (sql: Sql, cursor?: string): Promise<LogRow[]> =>
  sql.rows(
    `select entry.id, action, entry.created_at as "createdAt",
       officer.sealed_name as "sealedOfficerName", member.sealed_name as "sealedMemberName",
       case when subject_id is not null
         then json_build_object('kind', subject_kind, 'id', subject_id::text)
       end as subject
     from officer_log entry
     left join users officer on officer.id = entry.officer_id
     left join users member on member.id = entry.user_id
     where entry.id < $1 order by entry.id desc limit ${PAGE_LIMIT}`,
    [before(cursor)],
  );

/** A further reset takes a new id, and keeps the name and phone from before the first. */
export async function saveAdminReset(sql: Sql, userId: string, now: Date): Promise<void> {
  await sql.run(
    `insert into admin_resets (user_id, sealed_name, sealed_phone, created_at)
     select id, sealed_name, sealed_phone, $2 from users where id = $1
     on conflict (user_id) do update set id = default, created_at = $2`,
    [userId, now],
  );
}

interface AdminResetRow extends Omit<AdminReset, 'fullName' | 'phone'> {
  sealedName: Buffer;
  sealedPhone: Buffer | null;
}

export const listAdminResets = (sql: Sql, cursor?: string): Promise<AdminResetRow[]> =>
  sql.rows(
    `select id, sealed_name as "sealedName", sealed_phone as "sealedPhone", created_at as "createdAt"
     from admin_resets where id < $1 order by id desc limit ${PAGE_LIMIT}`,
    [before(cursor)],
  );

export const deleteAdminReset = (sql: Sql, id: string): Promise<{ userId: string } | undefined> =>
  sql.first('delete from admin_resets where id = $1 returning user_id as "userId"', [id]);
