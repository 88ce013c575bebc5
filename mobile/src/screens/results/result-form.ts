import { covers, type Contest } from '@townbell/contract/contests';
import { arithmeticFaults, Figures, requireArithmetic } from '@townbell/contract/figures';
import type { UnitRef } from '@townbell/contract/places';
import { readWholeNumber } from '@townbell/contract/typed-numbers';
import { z } from 'zod';
import { reportIncident } from '../../api/incidents';
import { submitResult } from '../../api/results';
import { KeptFiles } from '../../components/forms/PhotoField';
import type { DraftOf } from '../../components/forms/use-draft-form';
import { resultTitle } from '../../components/reports/labels';
import type { Write } from '../../outbox/item';

const Typed = z.object({
  step: z.number(),
  /** A copy, so that a draft can still be finished after its contest has closed. */
  contest: z.custom<Contest | null>(),
  unit: z.custom<UnitRef | null>(),
  registered: z.string(),
  accredited: z.string(),
  rejected: z.string(),
  parties: z.record(z.string(), z.string().optional()),
  /** Holds nothing, but gives the error about the votes' total a field of its own. */
  votes: z.null(),
  photos: KeptFiles,
  /** The member has confirmed that the sheet itself breaks the arithmetic. */
  isAsWritten: z.boolean(),
});
export type TypedResult = z.infer<typeof Typed>;

export const blankResult = (unit: UnitRef | null): TypedResult => ({
  step: 0,
  contest: null,
  unit,
  registered: '',
  accredited: '',
  rejected: '',
  parties: {},
  votes: null,
  photos: [],
  isAsWritten: false,
});

/** A blank is NaN and not 0: a skipped party must not pass for one with no votes. */
export const figuresOf = (typed: TypedResult): Figures => ({
  registered: readWholeNumber(typed.registered),
  accredited: readWholeNumber(typed.accredited),
  rejected: readWholeNumber(typed.rejected),
  votes: Object.fromEntries(
    (typed.contest?.parties ?? []).map((party) => [
      party,
      readWholeNumber(typed.parties[party] ?? ''),
    ]),
  ),
});

export const breaksArithmetic = (figures: Figures): boolean =>
  Object.keys(arithmeticFaults(figures)).length > 0;

export const ResultForm = Typed.transform((typed, context) => {
  const { contest, unit, photos } = typed;
  const figures = figuresOf(typed);
  const fault = (path: PropertyKey[], message: string): void =>
    context.addIssue({ code: 'custom', path, message });

  if (!contest) fault(['contest'], 'Choose a contest.');
  if (!unit) fault(['unit'], 'Choose a polling unit.');
  if (!contest || !unit) return z.NEVER;

  if (!covers(contest, unit))
    fault(['unit'], `This polling unit does not vote in ${contest.name}.`);
  for (const { path, message } of Figures.safeParse(figures).error?.issues ?? []) {
    fault(
      path.map((part) => (part === 'votes' ? 'parties' : part)),
      message,
    );
  }
  if (!typed.isAsWritten) requireArithmetic(figures, context);
  if (photos.length === 0) fault(['photos'], 'Add a photo of the sheet.');
  return { contest, unit, figures, photos };
});

export type ResultDraft = DraftOf<typeof ResultForm>;

/** A sheet that does not add up goes to the officers as an incident, and never into a tally. */
export function writeFor({ contest, unit, figures, photos }: z.output<typeof ResultForm>): Write {
  if (!breaksArithmetic(figures))
    return submitResult(
      resultTitle(contest.name, unit),
      { contestId: contest.id, puId: unit.id, ...figures },
      photos,
    );
  const description = `The result sheet for ${contest.name} does not add up.`;
  return reportIncident(
    'Sheet that does not add up',
    { kind: 'election', type: 'other', severity: 'medium', unitId: unit.id, description, figures },
    photos,
  );
}
