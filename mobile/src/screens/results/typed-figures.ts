import { Figures, readCount } from '@townbell/contract/figures';
import { z } from 'zod';

/** A sheet's figures as a form holds them. */
export const FigureBoxes = z.object({
  registered: z.string(),
  accredited: z.string(),
  rejected: z.string(),
  parties: z.record(z.string(), z.string().optional()),
  /** Holds nothing, but gives the error about the votes' total a field of its own. */
  votes: z.null(),
});
export type TypedFigures = z.infer<typeof FigureBoxes>;

export const typedFigures = (figures?: Figures): TypedFigures => ({
  registered: String(figures?.registered ?? ''),
  accredited: String(figures?.accredited ?? ''),
  rejected: String(figures?.rejected ?? ''),
  parties: Object.fromEntries(
    Object.entries(figures?.votes ?? {}).map(([party, count]) => [party, String(count)]),
  ),
  votes: null,
});

/** A blank is NaN and not 0: a skipped party must not pass for one with no votes. */
export const readFigures = (typed: TypedFigures, ballot: string[]): Figures => ({
  registered: readCount(typed.registered),
  accredited: readCount(typed.accredited),
  rejected: readCount(typed.rejected),
  votes: Object.fromEntries(ballot.map((party) => [party, readCount(typed.parties[party] ?? '')])),
});

/** Puts an error on each field that does not hold a count. */
export function requireCounts(figures: Figures, context: z.RefinementCtx): void {
  for (const { path, message } of Figures.safeParse(figures).error?.issues ?? []) {
    const field = path.map((part) => (part === 'votes' ? 'parties' : part));
    context.addIssue({ code: 'custom', path: field, message });
  }
}
