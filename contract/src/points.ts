import { z } from 'zod';
import { Timestamp } from './common.ts';

export const DAILY_LOGIN_POINTS = 2;
export const REFERRAL_POINTS = 20;

export const PointsReason = z.enum([
  'task',
  'event',
  'dailyLogin',
  'referral',
  'donation',
  'training',
]);
export type PointsReason = z.infer<typeof PointsReason>;

export const PointsEntry = z.object({
  id: z.string(),
  userId: z.string(),
  amount: z.number(),
  reason: PointsReason,
  refId: z.string(),
  /** What it was for, such as the task's title. */
  title: z.string().nullable(),
  /** On a negative entry: the entry that it takes back. */
  reversesId: z.string().nullable(),
  createdAt: Timestamp,
});
export type PointsEntry = z.infer<typeof PointsEntry>;
