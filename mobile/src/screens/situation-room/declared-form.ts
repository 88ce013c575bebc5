import { formatNumber } from '@townbell/contract/common';
import {
  FIGURE_ADVICE,
  NO_FIGURES_ADVICE,
  readDeclaredCount,
  Source,
  type Declared,
  type DeclaredEdit,
  type Votes,
} from '@townbell/contract/declared';
import { z } from 'zod';
import type { Description } from '../../components/forms/stale-edits';

/**
 * The source, and a field under each party's code. Each party is a field of its own so that a
 * colleague's correction of one figure can be merged with ours of another.
 */
export type TypedDeclared = Record<string, unknown>;

export const declaredForm = (
  parties: string[],
): z.ZodType<Pick<DeclaredEdit, 'votes' | 'source'>, TypedDeclared> =>
  z.record(z.string(), z.unknown()).transform((typed, context) => {
    const complain = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const textIn = (field: string): string =>
      typeof typed[field] === 'string' ? typed[field] : '';

    const votes: Votes = {};
    for (const party of parties) {
      const count = readDeclaredCount(textIn(party));
      if (Number.isNaN(count)) complain(party, FIGURE_ADVICE);
      if (count !== undefined) votes[party] = count;
    }
    if (Object.keys(votes).length === 0) complain('votes', NO_FIGURES_ADVICE);

    const source = Source.safeParse(textIn('source'));
    for (const { message } of source.error?.issues ?? []) complain('source', message);
    return { votes, source: source.data ?? '' };
  });

export const typedDeclared = ({ parties, votes, source }: Declared): TypedDeclared => ({
  source,
  ...Object.fromEntries(parties.map((party) => [party, String(votes[party] ?? '')])),
});

export const describeDeclared = ({ parties, votes, source }: Declared): Description => ({
  Source: source,
  ...Object.fromEntries(
    parties.map((party) => [
      party,
      votes[party] === undefined ? 'not known' : formatNumber(votes[party]),
    ]),
  ),
});
