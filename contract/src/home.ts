import { z } from 'zod';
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
});
export type Home = z.infer<typeof Home>;
