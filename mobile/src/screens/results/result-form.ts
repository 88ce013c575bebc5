import type { Contest } from '@townbell/contract/contests';
import { arithmeticFaults, describeFaults, type Figures } from '@townbell/contract/figures';
import type { UnitRef } from '@townbell/contract/units';
import { z } from 'zod';
import { KeptFiles } from '../../components/forms/PhotoField';
import { FigureBoxes, readFigures, requireCounts, typedFigures } from './typed-figures';

export type SheetContest = Pick<Contest, 'id' | 'name' | 'parties'>;

const Typed = FigureBoxes.extend({
  step: z.number(),
  /** A copy, so that a draft can still be finished after its contest has closed. */
  contest: z.custom<SheetContest>(),
  unit: z.custom<UnitRef>(),
  photos: KeptFiles,
  /** In a correction, the photo that the server already has. A new one takes its place. */
  sentPhoto: z.object({ resultId: z.string(), url: z.string() }).nullable(),
  /** For each fault of arithmetic that the observer has confirmed, the figures that they meant. */
  confirmed: z.object({ accredited: z.string().optional(), votes: z.string().optional() }),
});
export type TypedResult = z.infer<typeof Typed>;

export type FaultyField = keyof TypedResult['confirmed'];

export const blankResult = ({ id, name, parties }: SheetContest, unit: UnitRef): TypedResult => ({
  ...typedFigures(),
  step: 0,
  contest: { id, name, parties },
  unit,
  photos: [],
  sentPhoto: null,
  confirmed: {},
});

export const figuresOf = (typed: TypedResult): Figures => readFigures(typed, typed.contest.parties);

/** The figures that a fault is made of. If one of them changes, it has to be confirmed again. */
export function figuresBehind(field: FaultyField, typed: TypedResult): string {
  const { registered, accredited, rejected, votes } = figuresOf(typed);
  return JSON.stringify(
    field === 'accredited' ? [registered, accredited] : [accredited, rejected, votes],
  );
}

export const isConfirmed = (field: FaultyField, typed: TypedResult): boolean =>
  typed.confirmed[field] === figuresBehind(field, typed);

export const ResultForm = Typed.superRefine((typed, context) => {
  const figures = figuresOf(typed);
  requireCounts(figures, context);

  for (const field of ['accredited', 'votes'] as const) {
    const message = arithmeticFaults(figures)[field];
    if (message && !isConfirmed(field, typed))
      context.addIssue({ code: 'custom', path: [field], message });
  }

  // An irregular sheet goes as an incident, which cannot share a result's photo.
  const reusesPhoto = typed.sentPhoto && !describeFaults(figures);
  if (typed.photos.length === 0 && !reusesPhoto)
    context.addIssue({ code: 'custom', path: ['photos'], message: 'Add a photo of the sheet.' });
});

/** What must be right before each step can be left. */
export const STEP_FIELDS: Record<'counts' | 'votes' | 'photo', (keyof TypedResult)[]> = {
  counts: ['registered', 'accredited', 'rejected'],
  votes: ['parties', 'votes'],
  photo: ['photos'],
};

/** The step that a draft was left on, or an earlier one that still needs something. */
export function stepToShow(typed: TypedResult): number {
  const atFault = ResultForm.safeParse(typed).error?.issues.map(({ path }) => path[0]) ?? [];
  const steps = Object.values(STEP_FIELDS);
  const first = steps.findIndex((fields) => fields.some((field) => atFault.includes(field)));
  return Math.min(typed.step, first < 0 ? steps.length : first);
}
