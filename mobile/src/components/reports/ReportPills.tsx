import type { ReportSummary, Severity } from '@townbell/contract/reports';
import type { ReactNode } from 'react';
import { labelOf } from '../../format/labels';
import { Pill, pillOf, PillRow, type PillProps } from '../ui/Pill';
import type { Tone } from '../ui/tones';
import { REPORT_PILLS, SENT_PILL, SEVERITIES } from './labels';

const SEVERITY_TONES: Record<Severity, Tone> = { low: 'plain', medium: 'accent', high: 'bad' };

type Props = Pick<ReportSummary, 'status'> &
  Partial<Pick<ReportSummary, 'kind' | 'severity' | 'duplicate' | 'corrected' | 'isMine'>>;

function statusPill({ kind, status, corrected, isMine }: Props): PillProps {
  if (corrected) return { tone: 'plain', label: 'Corrected' };
  // A result that corroborates another stays pending for good, and its observer is not told why.
  if (kind === 'result' && isMine && status === 'pending') return SENT_PILL;
  return pillOf(REPORT_PILLS, status);
}

export function ReportPills(report: Props): ReactNode {
  const { severity, duplicate } = report;
  return (
    <PillRow>
      <Pill {...statusPill(report)} />
      {severity && (
        <Pill tone={SEVERITY_TONES[severity]} label={`${labelOf(SEVERITIES, severity)} severity`} />
      )}
      {duplicate && (
        <Pill tone={duplicate === 'agrees' ? 'note' : 'bad'} label={`Duplicate: ${duplicate}`} />
      )}
    </PillRow>
  );
}
