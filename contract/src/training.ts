import { z } from 'zod';
import { Id, optionalText, text, Timestamp, wholeNumber } from './common.ts';
import { Repeatable, Versioned } from './writes.ts';

export const MAX_MODULE_PICTURES = 20;

const VIDEO_ADVICE = 'Enter a link that starts with https://';

export const ModuleDetails = z.object({
  title: text('a title', 120),
  body: text('the lesson', 20_000),
  videoUrl: optionalText('a link', 500)
    .transform((typed) => typed || null)
    .pipe(z.url({ protocol: /^https$/, error: VIDEO_ADVICE }).nullable())
    .nullish(),
  points: wholeNumber(1, 500),
});
export type ModuleDetails = z.infer<typeof ModuleDetails>;

export const NewModule = ModuleDetails.extend(Repeatable.shape);
export type NewModule = z.infer<typeof NewModule>;

export const ModuleEdit = ModuleDetails.extend(Versioned.shape);
export type ModuleEdit = z.infer<typeof ModuleEdit>;

/** Anything else, such as a YouTube link, is a web page that no player can open. */
export const isPlayable = (videoUrl: string): boolean =>
  /^https:\/\/[^?#]+\/[^?#]+\.(mp4|m4v|mov|m3u8)([?#]|$)/i.test(videoUrl);

export const Retirement = Repeatable.extend({ retired: z.boolean() });
export type Retirement = z.infer<typeof Retirement>;

const ModuleIds = z.array(Id).max(1000);

/** `seenIds` is the list as the admin saw it. If it has changed since, the new order is refused. */
export const ModuleOrder = Repeatable.extend({ ids: ModuleIds, seenIds: ModuleIds.optional() });
export type ModuleOrder = z.infer<typeof ModuleOrder>;

export const TrainingModule = z.object({
  id: z.string(),
  title: z.string(),
  order: z.number(),
  /** Markdown. */
  body: z.string(),
  videoUrl: z.string().nullable(),
  points: z.number(),
  retired: z.boolean(),
  version: z.number(),
  completedAt: Timestamp.nullable(),
});
export type TrainingModule = z.infer<typeof TrainingModule>;

export const TrainingProgress = z.object({
  userId: z.string(),
  moduleId: z.string(),
  completedAt: Timestamp,
});
export type TrainingProgress = z.infer<typeof TrainingProgress>;
