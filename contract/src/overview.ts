import { z } from 'zod';
import { PollDate } from './contests.ts';
import { SeriousWaiting } from './incidents.ts';
import { IncidentType, WithinUnitQuery } from './reports.ts';
import { UnitRef } from './units.ts';

/** The first two count people. The rest count polling units, each once however many are there. */
export const DayCounts = z.object({
  observers: z.number(),
  /** Any answer shows that its observer is there. */
  arrived: z.number(),
  covered: z.number(),
  /** Those that have said when voting opened, or that no election was held. */
  reporting: z.number(),
  opened: z.number(),
  openBy0830: z.number(),
  openBy0930: z.number(),
  openBy1130: z.number(),
  materialsShort: z.number(),
  bvasDown: z.number(),
  counted: z.number(),
  resultPosted: z.number(),
  notHeldWaiting: z.number(),
  notHeld: z.number(),
});
export type DayCounts = z.infer<typeof DayCounts>;

export const COUNT_NAMES: (keyof DayCounts)[] = DayCounts.keyof().options;

export const OPENING_MARKS = [
  { clock: '08:30', count: 'openBy0830' },
  { clock: '09:30', count: 'openBy0930' },
  { clock: '11:30', count: 'openBy1130' },
] as const;

export const NOT_A_SAMPLE = 'These are units where we have observers, not a random sample.';

/** Rounded down, so that 100% always means all. */
export function shareOf(part: number, whole: number): string {
  if (whole === 0) return '–';
  const percent = Math.floor((100 * part) / whole);
  return percent === 0 && part > 0 ? '<1%' : `${percent}%`;
}

/** Only what a tile or a row shows, since officers fetch the 37 states all day. */
export const PlaceOverview = DayCounts.pick({
  covered: true,
  arrived: true,
  reporting: true,
  openBy0930: true,
}).extend({
  ...UnitRef.pick({ id: true, code: true, name: true }).shape,
  votingUnits: z.number(),
  sheetsExpected: z.number(),
  sheetsVerified: z.number(),
  incidents: z.number(),
});
export type PlaceOverview = z.infer<typeof PlaceOverview>;

export const DayOverview = z.object({
  unit: UnitRef,
  /** Serious incidents, of whatever day, that no officer has decided or holds. */
  serious: SeriousWaiting,
  votingUnits: z.number(),
  counts: DayCounts,
  /** A sheet is one unit's in one contest, counted by where it stands in that tally. */
  sheets: z.object({
    expected: z.number(),
    verified: z.number(),
    pending: z.number(),
    irregular: z.number(),
  }),
  /** The day's election incidents, without the rejected ones. Hour 24 is the next day's first. */
  incidents: z.object({
    byType: z.array(z.object({ type: IncidentType, count: z.number(), verified: z.number() })),
    byHour: z.array(z.object({ hour: z.number(), count: z.number() })),
  }),
  children: z.array(PlaceOverview),
});
export type DayOverview = z.infer<typeof DayOverview>;

export const Briefing = z.object({ text: z.string() });
export type Briefing = z.infer<typeof Briefing>;

export const CoverageQuery = WithinUnitQuery.extend({ pollDate: PollDate });
export type CoverageQuery = z.infer<typeof CoverageQuery>;

export const PlaceCoverage = z.object({
  unit: UnitRef,
  /** Polling units: those that vote that day, and those where someone is posted. */
  units: z.object({ total: z.number(), covered: z.number() }),
});
export type PlaceCoverage = z.infer<typeof PlaceCoverage>;

export const Coverage = PlaceCoverage.extend({ children: z.array(PlaceCoverage) });
export type Coverage = z.infer<typeof Coverage>;
