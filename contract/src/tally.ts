import { z } from 'zod';
import { PageQuery } from './common.ts';
import { DeclaredComparison } from './declared.ts';
import { ReportSummary, WithinUnitQuery } from './reports.ts';
import { Totals } from './results.ts';
import { UnitRef } from './units.ts';

/** Where a polling unit stands in a contest. Of those that apply to it, it counts as the first. */
export const UnitStatus = z.enum(['verified', 'notHeld', 'pending', 'irregular', 'silent']);
export type UnitStatus = z.infer<typeof UnitStatus>;

export const UnitTally = Totals.extend({
  unit: UnitRef,
  /** Polling units: all in the contest, and those of each status. The rest are silent. */
  units: z.object({
    total: z.number(),
    verified: z.number(),
    pending: z.number(),
    irregular: z.number(),
    notHeld: z.number(),
  }),
  /** Null until an officer has recorded what was declared for this place. */
  declared: DeclaredComparison.nullable(),
});
export type UnitTally = z.infer<typeof UnitTally>;

export const Tally = UnitTally.extend({
  contestName: z.string(),
  children: z.array(UnitTally),
  /** For the whole of a nationwide contest: in how many states each party has a quarter of the votes. */
  quarterStates: z.record(z.string(), z.number()).nullable(),
  /** For a polling unit: every result and irregular sheet. */
  submissions: z.array(ReportSummary),
});
export type Tally = z.infer<typeof Tally>;

export const PERCENT_BEFORE_A_LEAD = 5;

/** The first few units say nothing about who is ahead, and a rumour of it travels fast. */
export const mayShowLead = ({ total, verified }: UnitTally['units']): boolean =>
  verified > 0 && 100 * verified >= PERCENT_BEFORE_A_LEAD * total;

export const UnverifiedStatus = UnitStatus.exclude(['verified']);
export type UnverifiedStatus = z.infer<typeof UnverifiedStatus>;

/** Without `status`, every unit that has no verified result. */
export const UnverifiedUnitsQuery = WithinUnitQuery.extend({
  ...PageQuery.shape,
  status: UnverifiedStatus.optional(),
});
export type UnverifiedUnitsQuery = z.infer<typeof UnverifiedUnitsQuery>;

export const UnverifiedUnit = z.object({ id: z.string(), unit: UnitRef, status: UnverifiedStatus });
export type UnverifiedUnit = z.infer<typeof UnverifiedUnit>;
