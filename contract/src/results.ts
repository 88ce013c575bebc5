import { z } from 'zod';
import { chosenId, ClientId, Id } from './common.ts';
import { Figures, requireArithmetic } from './figures.ts';
import { UnitRef } from './places.ts';
import { OfficerView, ReportBase, ReportSummary, VerificationStatus } from './reports.ts';

export const NewResult = Figures.extend({
  clientId: ClientId,
  contestId: chosenId('Choose a contest.'),
  puId: chosenId('Choose a polling unit.'),
}).superRefine(requireArithmetic);
export type NewResult = z.infer<typeof NewResult>;

/** Figures in a reply, which for an area can be of any size. */
const Totals = z.object({
  registered: z.number(),
  accredited: z.number(),
  rejected: z.number(),
  votes: z.record(z.string(), z.number()),
});

const Sheet = Totals.extend({
  id: z.string(),
  status: VerificationStatus,
  sheetPhotoUrl: z.string().nullable(),
});

export const Result = ReportBase.extend({
  ...OfficerView.shape,
  ...Sheet.shape,
  contestId: z.string(),
  contestName: z.string(),
  puId: z.string(),
  unit: UnitRef,
  /** Null on the first submission for its unit and contest. */
  duplicate: ReportSummary.shape.duplicate,
  /** For officers: the unit's verified submission, or else the earliest that is not rejected. */
  rival: Sheet.nullable().optional(),
});
export type Result = z.infer<typeof Result>;

export const NextResultRequest = z.object({
  /** Keeps to one area, such as a state. */
  unitId: Id.optional(),
  skipIds: z.array(Id).max(200).default([]),
});
export type NextResultRequest = z.infer<typeof NextResultRequest>;

/** `waiting` is counted no further than this. */
export const MOST_WAITING_COUNTED = 5000;

export const NextResult = z.object({ result: Result.nullable(), waiting: z.number() });
export type NextResult = z.infer<typeof NextResult>;

export const AreaTally = Totals.extend({
  unit: UnitRef,
  /** Polling units: all in the contest, those verified, and those with only waiting results. */
  units: z.object({ total: z.number(), verified: z.number(), pending: z.number() }),
});
export type AreaTally = z.infer<typeof AreaTally>;

export const Tally = AreaTally.extend({
  children: z.array(AreaTally),
  /** For the whole of a nationwide contest: in how many states each party has a quarter of the votes. */
  quarterStates: z.record(z.string(), z.number()).nullable(),
  /** For a polling unit: every submission, and so every sheet. */
  submissions: z.array(ReportSummary),
});
export type Tally = z.infer<typeof Tally>;
