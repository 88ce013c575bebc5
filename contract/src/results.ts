import { z } from 'zod';
import { chosenId, ClientId, Id } from './common.ts';
import { Office } from './contests.ts';
import { Figures, requireArithmetic } from './figures.ts';
import { NextRequest } from './lines.ts';
import { Duplicate, OfficerView, ReportBase, VerificationStatus } from './reports.ts';
import { UnitRef } from './units.ts';
import { Repeatable } from './writes.ts';

/** How many results a user may send for one unit and contest, corrections included. */
export const MAX_RESULTS_PER_SHEET = 5;

export const NewResult = Figures.extend({
  clientId: ClientId,
  contestId: chosenId('Choose a contest.'),
  puId: chosenId('Choose a polling unit.'),
  /** For a correction: the user's earlier result, whose photo serves for this one too. */
  sheetFromId: Id.optional(),
}).superRefine(requireArithmetic);
export type NewResult = z.infer<typeof NewResult>;

/** The figures as an officer reads them from a result's photo. */
export const ResultCorrection = Figures.extend(Repeatable.shape).superRefine(requireArithmetic);
export type ResultCorrection = z.infer<typeof ResultCorrection>;

/** Figures in a reply, which for an area can be of any size. */
export const Totals = z.object({
  registered: z.number(),
  accredited: z.number(),
  rejected: z.number(),
  votes: z.record(z.string(), z.number()),
});

/** Something about a result that is worth an officer's second look. It accuses nobody. */
export const Flag = z.object({
  kind: z.enum([
    'highTurnout',
    'manyAccredited',
    'registeredDiffers',
    'severalLgas',
    'partiesNotTyped',
    'partiesOffBallot',
  ]),
  label: z.string(),
});
export type Flag = z.infer<typeof Flag>;

/** `votes` holds only the parties that were typed. */
const Sheet = Totals.extend({
  id: z.string(),
  status: VerificationStatus,
  /** It is rejected only because a correction took its place. */
  corrected: z.boolean(),
  /** Set on an officer's correction: the result that it corrects. */
  correctsId: z.string().nullable(),
  sheetPhotoUrl: z.string().nullable(),
});

/** One of a unit's results for a contest, as an officer sees it beside the others. */
export const UnitSubmission = Sheet.extend({
  needsReview: z.boolean(),
  /** False when this officer sent it or typed it. */
  mayReview: z.boolean(),
  /** How many different observers have sent these figures. */
  observers: z.number(),
  flags: z.array(Flag),
});
export type UnitSubmission = z.infer<typeof UnitSubmission>;

export const Result = ReportBase.extend({
  ...Sheet.shape,
  contestId: z.string(),
  contestName: z.string(),
  /** The contest's ballot as it is now. */
  parties: z.array(z.string()),
  puId: z.string(),
  unit: UnitRef,

  // The rest is for officers only.
  ...OfficerView.shape,
  duplicate: Duplicate.optional(),
  /** What `duplicate` compares it with. */
  rival: Sheet.nullable().optional(),
  /** This result and the unit's others that are not rejected, oldest first. */
  submissions: z.array(UnitSubmission).optional(),
  /** The incidents that carry a sheet from this unit which does not add up. */
  irregularIds: z.array(z.string()).optional(),
});
export type Result = z.infer<typeof Result>;

/** What a user has sent for a unit and contest: a result, or an irregular sheet as an incident. */
export const SentSheet = z.object({
  id: z.string(),
  kind: z.enum(['result', 'irregular']),
  contestId: z.string(),
  puId: z.string(),
  status: VerificationStatus,
});
export type SentSheet = z.infer<typeof SentSheet>;

/** Skipping or releasing a result does so for its whole unit. */
export const NextResultRequest = NextRequest.extend({ office: Office.optional() });
export type NextResultRequest = z.infer<typeof NextResultRequest>;

/** `result` is the oldest of its unit's that need a review, and `waiting` counts units. */
export const NextResult = z.object({ result: Result.nullable(), waiting: z.number() });
export type NextResult = z.infer<typeof NextResult>;
