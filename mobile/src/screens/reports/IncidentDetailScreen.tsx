import { isInScope } from '@townbell/contract/accounts';
import type { Incident } from '@townbell/contract/incidents';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useIncident } from '../../api/incidents';
import { usePendingAction, useQueuedFor } from '../../api/queued';
import { reportSubject } from '../../api/report-writes';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { IncidentParticulars } from '../../components/reports/IncidentParticulars';
import { IncidentReviewButtons } from '../../components/reports/IncidentReviewButtons';
import type { RouteProps } from '../../routing/routes';
import { CorrectIrregularButton } from '../results/CorrectButtons';

export function IncidentDetailScreen({ route }: RouteProps<'IncidentDetail'>): ReactNode {
  const { id } = route.params;
  const me = useMe();
  const queued = useQueuedFor(reportSubject(id));
  const isDeciding = usePendingAction(reportSubject(id)) !== undefined;

  function footer(incident: Incident): ReactNode {
    if (incident.isMine)
      return incident.contestId && <CorrectIrregularButton incident={incident} />;
    const mayReview =
      incident.kind === 'civic' ? isInScope(me, incident.unit) : me.role === 'officer';
    return mayReview && !isDeciding && <IncidentReviewButtons incident={incident} />;
  }

  return (
    <DetailScreen title="Report" read={useIncident(id)} footer={footer}>
      {(incident) => (
        <>
          <QueuedCards items={queued} />
          <IncidentParticulars incident={incident} />
        </>
      )}
    </DetailScreen>
  );
}
