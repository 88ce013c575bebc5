import { formatNumber } from '@townbell/contract/common';
import { mayShowLead, type UnitTally } from '@townbell/contract/tally';

export const formatShare = (part: number, whole: number): string =>
  `${(whole === 0 ? 0 : (100 * part) / whole).toFixed(1)}%`;

export const byVotes = ({ votes }: Pick<UnitTally, 'votes'>): [string, number][] =>
  Object.entries(votes).sort(([, a], [, b]) => b - a);

/** Only INEC declares a winner, so a party is never more than "ahead". */
export function whoIsAhead(tally: Pick<UnitTally, 'votes' | 'units'>): string {
  const [first, second] = byVotes(tally);
  if (tally.units.verified === 0 || !first) return 'No verified result yet';
  if (!mayShowLead(tally.units)) return 'Too few units to say who leads';
  if (first[1] === 0) return 'No votes were cast';
  const lead = first[1] - (second?.[1] ?? 0);
  if (lead > 0) return `${first[0]} ahead by ${formatNumber(lead)}`;
  const level = byVotes(tally).filter(([, votes]) => votes === first[1]);
  return `${level.map(([party]) => party).join(' and ')} are level`;
}
