import type { ReportSummary, Severity } from '@townbell/contract/reports';
import type { ReactNode } from 'react';
import { Pill, PillRow } from '../ui/Pill';
import type { Tone } from '../ui/tones';
import { REPORT_PILLS, SEVERITIES } from './labels';

const SEVERITY_TONES: Record<Severity, Tone> = { low: 'plain', medium: 'accent', high: 'bad' };

type Props = Pick<ReportSummary, 'status'> & Partial<Pick<ReportSummary, 'severity' | 'duplicate'>>;

export function ReportPills({ status, severity, duplicate }: Props): ReactNode {
  return (
    <PillRow>
      <Pill {...REPORT_PILLS[status]} />
      {severity && (
        <Pill tone={SEVERITY_TONES[severity]} label={`${SEVERITIES[severity]} severity`} />
      )}
      {duplicate && (
        <Pill tone={duplicate === 'agrees' ? 'note' : 'bad'} label={`Duplicate: ${duplicate}`} />
      )}
    </PillRow>
  );
}
