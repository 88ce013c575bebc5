import { sameFigures } from '@townbell/contract/figures';
import type { ReportReview } from '@townbell/contract/reports';
import type { UnitSubmission } from '@townbell/contract/results';

/** One of a unit's results, with what the officer's screen calls it. */
export interface NamedSheet extends UnitSubmission {
  name: string;
}

export const nameSheets = (submissions: UnitSubmission[]): NamedSheet[] =>
  submissions.map((submission, index) => ({ ...submission, name: `Sheet ${index + 1}` }));

/** A correction comes before its original, whose typo would otherwise be one tap from the tally. */
export function firstToReview(sheets: NamedSheet[]): NamedSheet | undefined {
  const waiting = sheets.filter(({ needsReview }) => needsReview);
  const corrections = waiting.filter(({ correctsId, mayReview }) => correctsId && mayReview);
  return corrections.at(-1) ?? waiting[0] ?? sheets[0];
}

/** Those that are rejected if the chosen sheet is verified. */
export const rivalsOf = <Sheet extends UnitSubmission>(chosen: Sheet, all: Sheet[]): Sheet[] =>
  all.filter((other) => other.needsReview && !sameFigures(other, chosen));

/** The sheet under review and, if any differs from it, the one to hold beside it. Oldest first. */
export function sheetsToShow(chosen: NamedSheet, all: NamedSheet[]): NamedSheet[] {
  const differing = all.filter((other) => !sameFigures(other, chosen));
  const rival =
    differing.find(({ status }) => status === 'verified') ??
    differing.find(({ id }) => id === chosen.correctsId) ??
    differing.find(({ needsReview }) => needsReview) ??
    differing[0];
  return all.filter((sheet) => sheet === chosen || sheet === rival);
}

/** A decision, with all that the officer saw in making it, so that it can act on nothing else. */
export function withWhatWasSeen(
  review: ReportReview,
  chosen: UnitSubmission,
  all: UnitSubmission[],
): ReportReview {
  if (review.status !== 'verified') return { ...review, from: chosen.status };
  return {
    ...review,
    from: chosen.status,
    replacesId: all.find(({ status }) => status === 'verified')?.id,
    rejectIds: rivalsOf(chosen, all).map(({ id }) => id),
  };
}
