import type { Incident, NewNote, PassedTo } from '@townbell/contract/incidents';
import { INCIDENT_TYPES, type ReportStatus, type Severity } from '@townbell/contract/reports';
import type { UnitRef } from '@townbell/contract/units';
import { contestTitle } from '../../format/contests';
import { labelOf } from '../../format/labels';
import { countOf } from '../../format/words';
import type { PillProps } from '../ui/Pill';

export const SEVERITIES: Record<Severity, string> = { low: 'Low', medium: 'Medium', high: 'High' };

export const REPORT_PILLS: Record<ReportStatus, PillProps> = {
  pending: { tone: 'caution', label: 'Pending' },
  verified: { tone: 'good', label: 'Verified' },
  rejected: { tone: 'bad', label: 'Rejected' },
  open: { tone: 'caution', label: 'Open' },
  inReview: { tone: 'note', label: 'In review' },
  resolved: { tone: 'good', label: 'Resolved' },
  dismissed: { tone: 'plain', label: 'Dismissed' },
};

export const SENT_PILL: PillProps = { tone: 'note', label: 'Sent' };

export function incidentTitle({
  type,
  category,
  contestName,
}: Partial<Pick<Incident, 'type' | 'category' | 'contestName'>>): string {
  if (contestName) return `Irregular sheet, ${contestTitle(contestName)}`;
  const name = type ? labelOf(INCIDENT_TYPES, type) : category;
  return name && name !== 'Other' ? name : 'Other incident';
}

export const resultTitle = (contestName: string, unit: UnitRef): string =>
  `${contestTitle(contestName)} result, ${unit.code}`;

export const PASSED_TO: Record<PassedTo, string> = {
  police: 'Police',
  inec: 'INEC',
  coordinator: 'Our coordinator',
  lawyers: 'Our lawyers',
};

const PASSED_TITLES: Record<PassedTo, string> = {
  police: 'Passed to the police',
  inec: 'Passed to INEC',
  coordinator: 'Passed to our coordinator',
  lawyers: 'Passed to our lawyers',
};

export const noteTitle = ({ passedTo }: Pick<NewNote, 'passedTo'>): string =>
  passedTo ? labelOf(PASSED_TITLES, passedTo) : 'Note';

export const seriousWaitingText = (count: number): string =>
  `${countOf(count, 'serious report')} ${count === 1 ? 'has' : 'have'} no officer`;
