import { z } from 'zod';
import { Id } from './common.ts';
import { ContactCard } from './people.ts';
import { formatInLagos, type Time } from './time.ts';
import { UnitRef } from './units.ts';

const MONTH_ADVICE = 'A month looks like 2027-01.';
const Month = z.string(MONTH_ADVICE).regex(/^20\d\d-(0[1-9]|1[0-2])$/, MONTH_ADVICE);

export const lagosMonth = (time: Time): string => formatInLagos(time, 'yyyy-MM');

export const AreaParams = z.object({ unitId: Id });

/** This month, unless given. */
export const AreaQuery = z.object({ month: Month.optional() });
export type AreaQuery = z.infer<typeof AreaQuery>;

/** But for `groups`, each figure counts those who now live in the area and are not suspended. */
export const AreaSummary = z.object({
  unit: UnitRef,
  /** None is a vacancy. */
  coordinators: z.array(ContactCard),
  /** Had joined by the end of the month. */
  members: z.number(),
  joined: z.number(),
  /** Joined, had a task approved, checked in or finished a module in the month. */
  active: z.number(),
  /** By the end of the month, had finished every module that is now on offer. */
  trained: z.number(),
  tasksDone: z.number(),
  checkIns: z.number(),
  /** The approved support groups that the area has now. */
  groups: z.number(),
});
export type AreaSummary = z.infer<typeof AreaSummary>;

export const Area = AreaSummary.extend({
  month: z.string(),
  /** The twelve months that end with `month`, oldest first. */
  growth: z.array(z.object({ month: z.string(), joined: z.number() })),
  /** A ward has none, since a polling unit's few members could be told apart. */
  children: z.array(AreaSummary),
});
export type Area = z.infer<typeof Area>;
