import { z } from 'zod';
import { Timestamp } from './common.ts';
import { CivicEvent } from './events.ts';
import { Headline } from './news.ts';
import { TaskSummary } from './tasks.ts';
import { UnitRef } from './units.ts';

export const Home = z.object({
  points: z.number(),
  pointsToday: z.number(),
  wardRank: z.number(),
  ward: UnitRef,
  nextEvent: CivicEvent.nullable(),
  tasks: z.array(TaskSummary),
  news: z.array(Headline),
  /** Pinned articles that are too old to be in `news`. */
  pinned: z.array(Headline),
});
export type Home = z.infer<typeof Home>;

/** Counting stops here, so a count of this many means "or more". */
export const MOST_REVIEWS_COUNTED = 100;

/** One kind of thing that waits for the reader's decision. */
export const WaitingReviews = z.object({
  kind: z.enum(['completions', 'civicReports', 'groups', 'incidents', 'results', 'adminResets']),
  count: z.number(),
  /** Only for completions: the time of a report could point to its reporter. */
  oldestAt: Timestamp.nullish(),
});
export type WaitingReviews = z.infer<typeof WaitingReviews>;
