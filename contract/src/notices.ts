import { z } from 'zod';
import { Id, pageOf, Timestamp } from './common.ts';
import { DAY } from './time.ts';
import { Repeatable } from './writes.ts';

export const DAYS_NOTICES_ARE_KEPT = 90;

/** How long before its deadline a task is nearly due. */
export const NEARLY_DUE_MS = DAY;

const MOST_MARKED_AT_ONCE = 200;

/** The part before the dot says what the subject is. The SQL function `notice_subject` reads it. */
export const NoticeKind = z.enum([
  'work.approved',
  'work.rejected',
  'task.edited',
  'task.closed',
  'task.due',
  'event.moved',
  'event.cancelled',
  'event.checkInUndone',
  'incident.reviewed',
  'result.reviewed',
  'group.approved',
  'group.rejected',
  'group.changeApproved',
  'group.changeRejected',
  'group.withdrawn',
  'donation.success',
  'donation.failed',
  'donation.refunded',
  'points.referral',
  'points.reversed',
  'badge.earned',
  'role.volunteer',
  'role.groupLeader',
  'role.coordinator',
  'role.officer',
  'role.admin',
  'officer.appointed',
  'announcement.urgent',
]);
export type NoticeKind = z.infer<typeof NoticeKind>;

/** What a notice is about, as it stands when the notice is fetched. */
export const NoticeSubject = z.object({
  /** Of the record that the notice opens: for work, its task, and for a donation, its reference. */
  id: z.string(),
  name: z.string().nullish(),
  /** A reviewer's reason, an event's venue or an announcement's area. */
  note: z.string().nullish(),
  /** A task's deadline or an event's start. PostgreSQL writes it in JSON with an offset, not in UTC. */
  at: Timestamp.overwrite((time) => new Date(time).toISOString()).optional(),
  points: z.number().optional(),
  amountKobo: z.number().optional(),
});
export type NoticeSubject = z.infer<typeof NoticeSubject>;

export const InboxNotice = z.object({
  id: z.string(),
  kind: NoticeKind,
  subject: NoticeSubject.nullable(),
  readAt: Timestamp.nullable(),
  createdAt: Timestamp,
});
export type InboxNotice = z.infer<typeof InboxNotice>;

/** `unread` counts the whole inbox. */
export const InboxPage = pageOf(InboxNotice).extend({ unread: z.number() });
export type InboxPage = z.infer<typeof InboxPage>;

/** All that a closed app asks, to learn whether the inbox is worth fetching. */
export const LatestNotice = z.object({ id: z.string().nullable() });
export type LatestNotice = z.infer<typeof LatestNotice>;

/** `upToId` marks that notice and all before it, so that one which came later stays unread. */
export const ReadMarks = Repeatable.extend({
  ids: z.array(Id).max(MOST_MARKED_AT_ONCE).default([]),
  upToId: Id.optional(),
});
export type ReadMarks = z.infer<typeof ReadMarks>;
