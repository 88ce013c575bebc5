import { z } from 'zod';
import { CivicEvent } from './events.ts';
import { UnitRef } from './places.ts';
import { TaskSummary } from './tasks.ts';

export const Home = z.object({
  points: z.number(),
  pointsToday: z.number(),
  wardRank: z.number(),
  ward: UnitRef,
  nextEvent: CivicEvent.nullable(),
  tasks: z.array(TaskSummary),
});
export type Home = z.infer<typeof Home>;
