import { formatNumber } from '@townbell/contract/common';
import {
  NOT_A_SAMPLE,
  OPENING_MARKS,
  shareOf,
  type Briefing,
  type DayOverview,
} from '@townbell/contract/overview';
import { INCIDENT_TYPES } from '@townbell/contract/reports';
import { formatInLagos } from '@townbell/contract/time';
import { invalid } from '../../core/errors.ts';
import type { Services } from '../../core/services.ts';
import { readOverview } from './overview.ts';

const partOf = (part: number, whole: number): string =>
  `${formatNumber(part)} of ${formatNumber(whole)} (${shareOf(part, whole)})`;

const coverageLines = ({ counts, votingUnits }: DayOverview): string[] => [
  `Polling units with an observer posted: ${partOf(counts.covered, votingUnits)}`,
  `Observers who have arrived: ${formatNumber(counts.arrived)} of ${formatNumber(counts.observers)}`,
];

function openingLines({ counts }: DayOverview): string[] {
  if (counts.reporting === 0) return ['No unit has reported yet.'];
  return OPENING_MARKS.map(
    ({ clock, count }) => `Open by ${clock}: ${partOf(counts[count], counts.reporting)}`,
  );
}

function incidentLines({ incidents }: DayOverview): string[] {
  const types = incidents.byType.filter(({ verified }) => verified > 0);
  if (types.length === 0) return ['None so far.'];
  return types.map(({ type, verified }) => `${INCIDENT_TYPES[type]}: ${formatNumber(verified)}`);
}

/** A text to publish. Counts for less than a state could point to the person behind them. */
export async function readBriefing(
  services: Services,
  pollDate: string,
  unitId: string | undefined,
): Promise<Briefing> {
  const overview = await readOverview(services, pollDate, unitId);
  const { level, name } = overview.unit;
  if (level !== 'national' && level !== 'state')
    throw invalid({ unitId: 'A briefing is for a state or the nation.' });

  const paragraphs = [
    [
      `TOWNBELL BRIEFING: ${name.toUpperCase()}`,
      `Polling day of ${formatInLagos(pollDate, 'EEEE d MMMM yyyy')}`,
      `As at ${formatInLagos(services.now(), "HH:mm 'on' d MMMM yyyy")}, Lagos time`,
    ],
    ['COVERAGE', ...coverageLines(overview)],
    ['OPENING, AMONG UNITS THAT HAVE REPORTED', ...openingLines(overview)],
    ['VERIFIED INCIDENTS', ...incidentLines(overview)],
    [NOT_A_SAMPLE],
  ];
  return { text: paragraphs.map((lines) => lines.join('\n')).join('\n\n') };
}
