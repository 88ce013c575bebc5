import { sameFigures } from '@townbell/contract/figures';
import type { ReportReview } from '@townbell/contract/reports';
import type { UnitSubmission } from '@townbell/contract/results';

/** One of a unit's results, with what the officer's screen calls it. */
export interface NamedSheet extends UnitSubmission {
  name: string;
}

export const nameSheets = (submissions: UnitSubmission[]): NamedSheet[] =>
  submissions.map((submission, index) => ({ ...submission, name: `Sheet ${index + 1}` }));

/** The sheet under review and, if any differs from it, the one to hold beside it. Oldest first. */
export function sheetsToShow(chosen: NamedSheet, all: NamedSheet[]): NamedSheet[] {
  const differing = all.filter((other) => !sameFigures(other, chosen));
  const rival = differing.find(({ status }) => status === 'verified') ?? differing[0];
  return all.filter((sheet) => sheet === chosen || sheet === rival);
}

/** A decision, with all that the officer saw in making it, so that it can act on nothing else. */
export function withWhatWasSeen(
  review: ReportReview,
  chosen: UnitSubmission,
  all: UnitSubmission[],
): ReportReview {
  if (review.status !== 'verified') return { ...review, from: chosen.status };
  const differing = all.filter((other) => other.needsReview && !sameFigures(other, chosen));
  return {
    ...review,
    from: chosen.status,
    replacesId: all.find(({ status }) => status === 'verified')?.id,
    rejectIds: differing.map(({ id }) => id),
  };
}
