import { z } from 'zod';
import { Id, PageQuery, Timestamp } from './common.ts';

/** Every privileged action that is recorded, with the words for it. */
export const AUDIT_ACTIONS = {
  'admin.create': 'Made an administrator from the command line',
  'article.edit': 'Edited an article',
  'article.publish': 'Published an article',
  'article.retract': 'Retracted an article',
  'assignment.review': 'Reviewed a completion',
  'badge.create': 'Added a badge',
  'badge.delete': 'Deleted a badge',
  'badge.edit': 'Edited a badge',
  'contest.close': 'Closed a contest',
  'contest.create': 'Added a contest',
  'contest.delete': 'Deleted a contest',
  'contest.edit': 'Edited a contest',
  'contest.reopen': 'Reopened a contest',
  'donation.dealWithFlag': "Dealt with a donation's flag",
  'event.cancel': 'Cancelled an event',
  'event.create': 'Posted an event',
  'event.edit': 'Edited an event',
  'event.renewCode': 'Renewed a check-in code',
  'group.edit': 'Edited a support group',
  'group.review': 'Reviewed a support group',
  'group.reviewChange': "Reviewed a group's new name or area",
  'group.withdraw': 'Withdrew a support group',
  'incidents.export': 'Exported incidents',
  'ledger.export': 'Exported the donation ledger',
  'member.freePhone': "Freed a member's phone number",
  'member.moveHome': "Corrected a member's home unit",
  'member.resetCode': 'Issued a reset code',
  'member.restore': 'Restored a member',
  'member.reversePoints': 'Took back points',
  'member.setRole': "Set a member's role",
  'member.suspend': 'Suspended a member',
  'module.create': 'Added a module',
  'module.edit': 'Edited a module',
  'module.restore': 'Restored a module',
  'module.retire': 'Retired a module',
  'modules.reorder': 'Reordered the modules',
  'pollingDay.close': 'Closed a polling day',
  'pollingDay.open': 'Opened a polling day',
  'results.export': 'Exported results',
  'rsvp.checkIn': 'Checked a member in by hand',
  'rsvp.undoCheckIn': 'Undid a check-in',
  'task.close': 'Closed a task',
  'task.create': 'Posted a task',
  'task.edit': 'Edited a task',
  'units.export': 'Exported the units not tallied',
};
export type AuditAction = keyof typeof AUDIT_ACTIONS;

export const AuditTopic = z.enum([
  'all',
  'members',
  'tasks',
  'events',
  'groups',
  'content',
  'elections',
  'donations',
]);
export type AuditTopic = z.infer<typeof AuditTopic>;

/** The first words of the actions under each topic. Null stands for all of them. */
export const AUDIT_TOPICS: Record<AuditTopic, string[] | null> = {
  all: null,
  members: ['admin', 'member'],
  tasks: ['task', 'assignment'],
  events: ['event', 'rsvp'],
  groups: ['group'],
  content: ['article', 'badge', 'module', 'modules'],
  elections: ['contest', 'incidents', 'pollingDay', 'results', 'units'],
  donations: ['donation', 'ledger'],
};

export const isDoneToUser = (action: AuditAction): boolean =>
  /^(member|assignment|donation|rsvp)\./.test(action);

export const AuditQuery = PageQuery.extend({
  topic: AuditTopic.default('all'),
  actorId: Id.optional(),
});
export type AuditQuery = z.infer<typeof AuditQuery>;

/** What is stored: ids and fixed words. */
export const AuditRecord = z.object({
  id: z.string(),
  actorId: z.string(),
  action: z.enum(Object.keys(AUDIT_ACTIONS) as AuditAction[]),
  subjectId: z.string().nullable(),
  detail: z.record(z.string(), z.union([z.string(), z.number(), z.null()])),
  createdAt: Timestamp,
});
export type AuditRecord = z.infer<typeof AuditRecord>;

/** Names are looked up on reading, so each is null once its owner has been deleted. */
export const AuditEntry = AuditRecord.extend({
  actorName: z.string().nullable(),
  /** The user to whom it was done. */
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  /** The task, event or other record to which it was done. */
  subjectName: z.string().nullable(),
  /** The area that came with a coordinator's role. */
  areaName: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof AuditEntry>;
