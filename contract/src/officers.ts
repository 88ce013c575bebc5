import { z } from 'zod';
import { Timestamp } from './common.ts';

/** How many reporters one officer may be shown in an hour, under each allowance. */
export const REPORTERS_PER_HOUR = 60;

export const Officer = z.object({
  id: z.string(),
  fullName: z.string(),
  /** Null when there is no record of the appointment. */
  appointedAt: Timestamp.nullable(),
  suspended: z.boolean(),
});
export type Officer = z.infer<typeof Officer>;

/** An account that waits to be given back. It does not say whether the account has any reports. */
export const AdminReset = z.object({
  /** Changes if the account is reset again. */
  id: z.string(),
  /** The name and phone are those from before the reset. */
  fullName: z.string(),
  phone: z.string().nullable(),
  createdAt: Timestamp,
});
export type AdminReset = z.infer<typeof AdminReset>;

/** What an officer asked to be shown the reporter of. */
export const LogSubject = z.object({
  kind: z.enum(['incident', 'result', 'posting']),
  id: z.string(),
});
export type LogSubject = z.infer<typeof LogSubject>;

export const OfficerLogEntry = z.object({
  id: z.string(),
  action: z.enum(['showReporter', 'giveBack']),
  /** Each name is null once its account is deleted. */
  officerName: z.string().nullable(),
  /** Whose account was given back. */
  memberName: z.string().nullable(),
  subject: LogSubject.nullable(),
  createdAt: Timestamp,
});
export type OfficerLogEntry = z.infer<typeof OfficerLogEntry>;
