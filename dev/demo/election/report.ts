import type { Figures } from '@townbell/contract/figures';
import type { NewElectionIncident } from '@townbell/contract/incidents';
import type { VerificationStatus } from '@townbell/contract/reports';
import type { Member } from '../history/accounts.ts';
import type { Dice } from '../history/dice.ts';
import type { Place } from '../history/places.ts';

export type IncidentWords = Pick<NewElectionIncident, 'type' | 'severity' | 'description'>;

export interface Sheet {
  contestId: string;
  figures: Figures;
}

interface Sent {
  member: Member;
  unit: Place;
  daysAgo: number;
  status: VerificationStatus;
}

export type PlannedResult = Sent & { kind: 'result'; sheet: Sheet };

/** One with a sheet is an irregular sheet. */
export type PlannedIncident = Sent & { kind: 'incident'; words: IncidentWords; sheet?: Sheet };

export type PlannedReport = PlannedResult | PlannedIncident;

/** How far behind the officers are, as a part of the day so far. */
export const REVIEW_DELAY = 0.05;

export function planStatus(daysAgo: number, dice: Dice): VerificationStatus {
  if (daysAgo < REVIEW_DELAY) return 'pending';
  return dice.chance(0.04) ? 'rejected' : 'verified';
}
