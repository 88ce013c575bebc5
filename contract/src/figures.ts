import { z } from 'zod';
import { formatNumber, text, wholeNumber } from './common.ts';

export const MAX_PARTIES = 100;

/** Far above any polling unit's register. */
export const Count = wholeNumber(0, 100_000);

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

export function requireArithmetic(figures: Figures, context: z.RefinementCtx): void {
  for (const [field, message] of Object.entries(arithmeticFaults(figures)))
    context.addIssue({ code: 'custom', path: [field], message });
}
