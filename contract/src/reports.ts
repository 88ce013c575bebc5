import { z } from 'zod';
import { ClientId, Id, PageQuery, Reason, Timestamp } from './common.ts';
import { UnitRef } from './units.ts';

export const IncidentType = z.enum(
  ['violence', 'voteBuying', 'materialsLate', 'intimidation', 'other'],
  'Choose what happened.',
);
export type IncidentType = z.infer<typeof IncidentType>;

export const INCIDENT_TYPES: Record<IncidentType, string> = {
  violence: 'Violence',
  voteBuying: 'Vote buying',
  materialsLate: 'Materials late',
  intimidation: 'Intimidation',
  other: 'Other',
};

export const Severity = z.enum(['low', 'medium', 'high'], 'Choose how serious it is.');
export type Severity = z.infer<typeof Severity>;

/** For election incidents and results. */
export const VerificationStatus = z.enum(['pending', 'verified', 'rejected']);
export type VerificationStatus = z.infer<typeof VerificationStatus>;

export const CivicStatus = z.enum(['open', 'inReview', 'resolved', 'dismissed']);
export type CivicStatus = z.infer<typeof CivicStatus>;

export const ReportStatus = z.enum([...VerificationStatus.options, ...CivicStatus.options]);
export type ReportStatus = z.infer<typeof ReportStatus>;

export const ReportReview = z
  .object({
    status: ReportStatus.exclude(['pending']),
    reason: Reason.nullish(),
    /** The status that the reviewer saw. Naming a review, with a reason, overrules it. */
    from: ReportStatus.optional(),
    /** The verified result that the officer means to replace. */
    replacesId: Id.optional(),
    /** The unit's other results that the officer saw, and rejects by verifying this one. */
    rejectIds: z.array(Id).max(100).optional(),
    clientId: ClientId.optional(),
  })
  .refine(({ status, reason }) => (status !== 'rejected' && status !== 'dismissed') || reason, {
    path: ['reason'],
    error: 'Say why. The reporter will read it.',
  });
export type ReportReview = z.infer<typeof ReportReview>;

/** Sent only to an officer who asks, by "Show reporter". */
export const Reporter = z.object({
  fullName: z.string(),
  phone: z.string().nullable(),
});
export type Reporter = z.infer<typeof Reporter>;

export const Decision = z.object({
  status: ReportStatus,
  reason: z.string().nullable(),
  reviewerName: z.string().nullable(),
  createdAt: Timestamp,
});
export type Decision = z.infer<typeof Decision>;

/** What every kind of report has. */
export const ReportBase = z.object({
  id: z.string(),
  status: ReportStatus,
  /** The reviewer's words on the latest decision. */
  reason: z.string().nullable(),
  /** When the user made it. `createdAt` is when it reached us. */
  madeAt: Timestamp,
  createdAt: Timestamp,
  /** The phone's clock was wrong, so `madeAt` is only an estimate. */
  timeDoubtful: z.boolean(),
  /** Both times give only the day, to protect the reporter. */
  dayOnly: z.boolean().optional(),
  /** Whether the reader made it. Only then is its `clientId` sent. */
  isMine: z.boolean(),
  clientId: z.string().optional(),
});

/** What one report gains when an officer reads it. */
export const OfficerView = z.object({
  decisions: z.array(Decision).optional(),
});
export type OfficerView = z.infer<typeof OfficerView>;

/** How a result compares with the unit's verified one, or else with an earlier one. */
export const Duplicate = z.enum(['agrees', 'differs']).nullable();
export type Duplicate = z.infer<typeof Duplicate>;

/** A line in My Reports or the Situation Room's feed. */
export const ReportSummary = ReportBase.extend({
  kind: z.enum(['election', 'civic', 'result']),
  unit: UnitRef,
  type: IncidentType.nullable(),
  severity: Severity.nullable(),
  category: z.string().nullable(),
  contestName: z.string().nullable(),
  /** The start of an incident's description. */
  excerpt: z.string().nullable(),
  /** For officers only: it tells that someone else has reported from the unit. */
  duplicate: Duplicate.optional(),
  /** A result that is rejected only because a correction took its place. */
  corrected: z.boolean(),
  photoCount: z.number(),
});
export type ReportSummary = z.infer<typeof ReportSummary>;

export const FeedQuery = PageQuery.extend({
  status: ReportStatus.optional(),
  /** Without it, election incidents and results. */
  type: z.enum([...IncidentType.options, 'result', 'civic']).optional(),
  severity: Severity.optional(),
  unitId: Id.optional(),
});
export type FeedQuery = z.infer<typeof FeedQuery>;

export const FeedCountQuery = FeedQuery.omit({ cursor: true }).extend({ afterId: Id });
export type FeedCountQuery = z.infer<typeof FeedCountQuery>;

export const FeedCount = z.object({ count: z.number() });
export type FeedCount = z.infer<typeof FeedCount>;

export const WithinUnitQuery = z.object({ unitId: Id.optional() });
