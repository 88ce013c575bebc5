import { z } from 'zod';
import { Timestamp } from './common.ts';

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
  'event.cancel': 'Cancelled an event',
  'event.create': 'Posted an event',
  'event.edit': 'Edited an event',
  'event.renewCode': 'Renewed a check-in code',
  'group.review': 'Reviewed a support group',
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
  'task.close': 'Closed a task',
  'task.create': 'Posted a task',
  'task.edit': 'Edited a task',
  'units.export': 'Exported the units not tallied',
};
export type AuditAction = keyof typeof AUDIT_ACTIONS;

export const AuditEntry = z.object({
  id: z.string(),
  actorId: z.string(),
  action: z.enum(Object.keys(AUDIT_ACTIONS) as AuditAction[]),
  subjectId: z.string().nullable(),
  detail: z.record(z.string(), z.union([z.string(), z.number(), z.null()])),
  createdAt: Timestamp,
});
export type AuditEntry = z.infer<typeof AuditEntry>;
