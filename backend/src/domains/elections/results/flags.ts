import { formatNumber } from '@townbell/contract/common';
import type { Figures } from '@townbell/contract/figures';
import type { Flag } from '@townbell/contract/results';
import type { ResultContext } from './queries.ts';

const HIGH_TURNOUT_PERCENT = 90;
const MANY_ACCREDITED = 1000;

/** One party's large share is not flagged: in some states, most honest sheets have one. */
export function flagsOf(result: Figures & ResultContext & { parties: string[] }): Flag[] {
  const { registered, accredited, votes, parties, otherRegistered, reporterLgas } = result;
  const notTyped = parties.filter((party) => !(party in votes));
  const offBallot = Object.keys(votes).filter((party) => !parties.includes(party));
  const flags: Flag[] = [];

  if (100 * accredited > HIGH_TURNOUT_PERCENT * registered) {
    const turnout = Math.round((100 * accredited) / registered);
    flags.push({ kind: 'highTurnout', label: `Turnout ${turnout}%` });
  }
  if (accredited > MANY_ACCREDITED)
    flags.push({
      kind: 'manyAccredited',
      label: `Over ${formatNumber(MANY_ACCREDITED)} accredited`,
    });
  if (otherRegistered.length > 0) {
    const figures = otherRegistered.slice(0, 3).map(formatNumber).join(' or ');
    flags.push({ kind: 'registeredDiffers', label: `${figures} registered in another contest` });
  }
  if (reporterLgas > 1)
    flags.push({ kind: 'severalLgas', label: `Observer reported from ${reporterLgas} LGAs` });
  if (notTyped.length > 0)
    flags.push({ kind: 'partiesNotTyped', label: `Not typed: ${notTyped.join(', ')}` });
  if (offBallot.length > 0)
    flags.push({
      kind: 'partiesOffBallot',
      label: `Not on the ballot: ${offBallot.join(', ')}`,
    });
  return flags;
}
