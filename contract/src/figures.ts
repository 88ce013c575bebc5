import { z } from 'zod';
import { formatNumber, text, wholeNumber } from './common.ts';
import { readWholeNumber } from './typed-numbers.ts';

export const MAX_PARTIES = 100;

/** Far above any polling unit's register. */
export const Count = wholeNumber(0, 100_000);

/** Reads a figure as it is copied from a sheet, where NIL or a dash is 0. NaN if it is no figure. */
export const readCount = (typed: string): number =>
  /^(nill?|zero|[-–—−]+)$/i.test(typed.trim()) ? 0 : readWholeNumber(typed);

export const PartyCode = text('a party code', 12)
  .toUpperCase()
  .regex(/^[A-Z][A-Z0-9-]*$/, 'A party code is letters and digits, like ABC.');

/** The numbers on a result sheet, whether or not they add up. */
export const Figures = z.object({
  registered: Count,
  accredited: Count,
  rejected: Count,
  votes: z
    .record(text('a party code', 12), Count, 'Enter the votes for each party.')
    .refine(
      (votes) => Object.keys(votes).length <= MAX_PARTIES,
      `A sheet has at most ${MAX_PARTIES} parties.`,
    ),
});
export type Figures = z.infer<typeof Figures>;

export const totalVotes = (votes: Figures['votes']): number =>
  Object.values(votes).reduce((sum, count) => sum + count, 0);

/** The votes that were typed, in the order of the ballot, and then any for parties not on it. */
export function inBallotOrder(votes: Figures['votes'], ballot: string[]): Figures['votes'] {
  const place = (party: string): number =>
    ballot.includes(party) ? ballot.indexOf(party) : ballot.length;
  return Object.fromEntries(Object.entries(votes).sort(([a], [b]) => place(a) - place(b)));
}

/** True when two sheets would add the same to a tally. */
export function sameFigures(a: Figures, b: Figures): boolean {
  const parties = Object.keys({ ...a.votes, ...b.votes });
  return (
    a.registered === b.registered &&
    a.accredited === b.accredited &&
    a.rejected === b.rejected &&
    parties.every((party) => (a.votes[party] ?? 0) === (b.votes[party] ?? 0))
  );
}

/** What a sheet's arithmetic gets wrong, by the field at fault. The form and the server both ask this. */
export function arithmeticFaults({
  registered,
  accredited,
  rejected,
  votes,
}: Figures): Partial<Record<keyof Figures, string>> {
  const faults: Partial<Record<keyof Figures, string>> = {};
  const ballots = totalVotes(votes) + rejected;
  if (accredited > registered)
    faults.accredited = `Accredited cannot be more than the ${formatNumber(registered)} registered.`;
  if (ballots > accredited) {
    faults.votes = `Votes and rejected ballots come to ${formatNumber(ballots)}, more than the ${formatNumber(accredited)} accredited.`;
  }
  return faults;
}

/** What does not add up, in words. Empty for a sheet that does. */
export const describeFaults = (figures: Figures): string =>
  Object.values(arithmeticFaults(figures)).join(' ');

export function requireArithmetic(figures: Figures, context: z.RefinementCtx): void {
  for (const [field, message] of Object.entries(arithmeticFaults(figures)))
    context.addIssue({ code: 'custom', path: [field], message });
}
