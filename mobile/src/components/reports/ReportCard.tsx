import type { ReportSummary } from '@townbell/contract/reports';
import type { ReactNode } from 'react';
import { formatDay, formatRecent } from '../../format/times';
import { readableName } from '../../format/units';
import { dotted } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';
import { ConstructionIcon, FileTextIcon, SirenIcon, VoteIcon, type LucideIcon } from '../ui/icons';
import { RowCard } from '../ui/Row';
import { Text } from '../ui/Text';
import { incidentTitle, resultTitle } from './labels';
import { ReportPills } from './ReportPills';

const ICONS: Partial<Record<string, LucideIcon>> = {
  election: SirenIcon,
  civic: ConstructionIcon,
  result: VoteIcon,
};

export function ReportCard({ report }: { report: ReportSummary }): ReactNode {
  const navigation = useAppNavigation();
  const { id, kind, unit, contestName, excerpt, reason } = report;
  return (
    <RowCard
      icon={ICONS[kind] ?? FileTextIcon}
      title={
        kind === 'result' && contestName ? resultTitle(contestName, unit) : incidentTitle(report)
      }
      caption={dotted(
        report.dayOnly ? formatDay(report.madeAt) : formatRecent(report.madeAt),
        report.timeDoubtful && 'time uncertain',
        ...[unit.name, ...unit.trail].slice(-3).map(readableName),
      )}
      onPress={() => navigation.push(kind === 'result' ? 'ResultDetail' : 'IncidentDetail', { id })}
    >
      {excerpt ? <Text numberOfLines={2}>{excerpt}</Text> : null}
      <ReportPills {...report} />
      {reason ? <Text variant="caption">Reviewer: {reason}</Text> : null}
    </RowCard>
  );
}
