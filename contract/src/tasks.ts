import { z } from 'zod';
import { chosenId, ClientId, instant, PageQuery, text, Timestamp, wholeNumber } from './common.ts';
import { Level, UnitRef } from './units.ts';
import { Versioned } from './writes.ts';

export const MAX_ACCEPTED_TASKS = 5;
export const MAX_COMPLETION_PHOTOS = 3;

export const DEADLINE_HAS_PASSED = 'Choose a deadline that is still to come.';

export const TaskStatus = z.enum(['open', 'full', 'closed']);
export type TaskStatus = z.infer<typeof TaskStatus>;

export const AssignmentStatus = z.enum([
  'accepted',
  'submitted',
  'approved',
  'rejected',
  'expired',
]);
export type AssignmentStatus = z.infer<typeof AssignmentStatus>;

export const TaskDetails = z.object({
  title: text('a title', 120),
  description: text('a description', 4000),
  points: wholeNumber(1, 500),
  deadline: instant('Choose a deadline.'),
  slots: wholeNumber(1, 100_000),
});
export type TaskDetails = z.infer<typeof TaskDetails>;

export const TaskEdit = TaskDetails.extend(Versioned.shape);
export type TaskEdit = z.infer<typeof TaskEdit>;

export const NewTask = TaskDetails.extend({
  clientId: ClientId,
  unitId: chosenId('Choose an area.'),
});
export type NewTask = z.infer<typeof NewTask>;

export const Completion = z.object({
  clientId: ClientId,
  note: text('a note on what you did', 2000),
  photoCount: wholeNumber(0, MAX_COMPLETION_PHOTOS).default(0),
});
export type Completion = z.infer<typeof Completion>;

export const TasksQuery = PageQuery.extend({
  level: Level.optional(),
  /** Without it, a list by area leaves out closed tasks. */
  status: TaskStatus.optional(),
  /**
   * `nearby`: the home unit and above. `managed`: a coordinator's scope and below. `all`: both.
   * `mine`: accepted or awaiting review. `finished`: approved, rejected or expired.
   */
  view: z.enum(['all', 'nearby', 'managed', 'mine', 'finished']).default('all'),
});
export type TasksQuery = z.infer<typeof TasksQuery>;

export const Assignment = z.object({
  id: z.string(),
  taskId: z.string(),
  userId: z.string(),
  status: AssignmentStatus,
  /** What approval pays: the task's points when it was accepted. */
  points: z.number(),
  note: z.string().nullable(),
  /** How many photos to expect. `photoUrls` holds those that have arrived. */
  photoCount: z.number(),
  photoUrls: z.array(z.string()),
  /** Made before the deadline, but reached the server after it. */
  arrivedLate: z.boolean(),
  /** The phone's clock jumped, so we cannot be sure when the completion was made. */
  timeIsDoubtful: z.boolean(),
  reviewerId: z.string().nullable(),
  reason: z.string().nullable(),
  updatedAt: Timestamp,
});
export type Assignment = z.infer<typeof Assignment>;

/** What a task's card shows. */
export const TaskSummary = z.object({
  id: z.string(),
  level: Level,
  title: z.string(),
  points: z.number(),
  deadline: Timestamp,
  slots: z.number(),
  acceptedCount: z.number(),
  status: TaskStatus,
  /** Set when a coordinator closed it. A task past its deadline is closed too, but can be extended. */
  closedAt: Timestamp.nullable(),
  /** The status of the reader's latest assignment. */
  myStatus: AssignmentStatus.nullable(),
  /** What the reader's assignment pays, while they have one that is accepted, sent or approved. */
  myPoints: z.number().nullable(),
});
export type TaskSummary = z.infer<typeof TaskSummary>;

export const Task = TaskSummary.extend({
  unitId: z.string(),
  unit: UnitRef,
  description: z.string(),
  createdBy: z.string().nullable(),
  version: z.number(),
  /** The reviewer's words on the reader's latest assignment. */
  myReason: z.string().nullable(),
  /** On the reader's second try: why the one before was rejected. */
  myEarlierRejection: z.string().nullable(),
});
export type Task = z.infer<typeof Task>;

export const WaitingCompletion = Assignment.extend({
  volunteerName: z.string(),
  taskTitle: z.string(),
  /** On a second try: why the one before was rejected. */
  earlierRejection: z.string().nullable(),
});
export type WaitingCompletion = z.infer<typeof WaitingCompletion>;

/** `id` is the user's, and `name` is a first name and initial. */
export const SlotHolder = z.object({ id: z.string(), name: z.string(), status: AssignmentStatus });
export type SlotHolder = z.infer<typeof SlotHolder>;
