import { isInScope } from '@townbell/contract/accounts';
import type { Incident } from '@townbell/contract/incidents';
import type { ReportReview, ReportStatus } from '@townbell/contract/reports';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useIncident } from '../../api/incidents';
import { useEnqueue, usePendingAction, useQueuedFor } from '../../api/queued';
import { reportSubject, reviewReport } from '../../api/report-writes';
import { ReasonButton } from '../../components/forms/ReasonButton';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { FiguresTable } from '../../components/reports/FiguresTable';
import { incidentTitle } from '../../components/reports/labels';
import { OverruleButton } from '../../components/reports/OverruleButton';
import { ReportHistory } from '../../components/reports/ReportHistory';
import { ReportPills } from '../../components/reports/ReportPills';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Facts } from '../../components/ui/Facts';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { formatPosition, fullNameOf } from '../../format/units';
import type { RouteProps } from '../../routing/routes';
import { CorrectIrregularButton } from '../results/CorrectButtons';

type Decide = (review: ReportReview) => Promise<void>;

function CivicButtons({ status, onDecide }: { status: ReportStatus; onDecide: Decide }): ReactNode {
  if (status === 'resolved' || status === 'dismissed')
    return <Button title="Reopen" variant="outline" onPress={() => onDecide({ status: 'open' })} />;
  return (
    <ButtonRow>
      <ReasonButton
        title="Dismiss"
        hint="The reporter will read this."
        answer="Dismiss report"
        onSubmit={(reason) => onDecide({ status: 'dismissed', reason })}
      />
      <Button
        grow
        title={status === 'open' ? 'Start review' : 'Mark resolved'}
        onPress={() => onDecide({ status: status === 'open' ? 'inReview' : 'resolved' })}
      />
    </ButtonRow>
  );
}

function ElectionButtons({
  status,
  onDecide,
}: {
  status: ReportStatus;
  onDecide: Decide;
}): ReactNode {
  if (status !== 'pending') return <OverruleButton status={status} onDecide={onDecide} />;
  return (
    <ButtonRow>
      <ReasonButton
        title="Reject"
        hint="The reporter will read this."
        answer="Reject report"
        onSubmit={(reason) => onDecide({ status: 'rejected', reason })}
      />
      <ConfirmButton
        grow
        variant="primary"
        title="Verify"
        question="Verify this report?"
        consequence="The decision is recorded under your name."
        answer="Yes, verify"
        onPress={() => onDecide({ status: 'verified' })}
      />
    </ButtonRow>
  );
}

function Particulars({ incident }: { incident: Incident }): ReactNode {
  const { unit, addressText, lat, lng, figures } = incident;
  return (
    <>
      <ReportPills {...incident} />
      <Text role="heading" variant="headline">
        {incidentTitle(incident)}
      </Text>
      <Text selectable>{incident.description}</Text>
      <PhotoStrip {...incident} />
      {figures && <FiguresTable figures={figures} />}
      <Facts
        facts={{
          Place: fullNameOf(unit),
          Address: addressText,
          Position: lat !== null && lng !== null && formatPosition({ lat, lng }),
        }}
      />
      <ReportHistory {...incident} />
    </>
  );
}

export function IncidentDetailScreen({ route }: RouteProps<'IncidentDetail'>): ReactNode {
  const { id } = route.params;
  const me = useMe();
  const enqueue = useEnqueue();
  const queued = useQueuedFor(reportSubject(id));
  const isDeciding = usePendingAction(reportSubject(id)) !== undefined;

  function footer(incident: Incident): ReactNode {
    const decide: Decide = (review) =>
      enqueue(
        reviewReport('incidents', id, incidentTitle(incident), {
          ...review,
          from: incident.status,
        }),
      );
    if (incident.isMine)
      return incident.contestId && <CorrectIrregularButton incident={incident} />;
    if (isDeciding) return null;
    if (incident.kind === 'civic')
      return (
        isInScope(me, incident.unit) && <CivicButtons status={incident.status} onDecide={decide} />
      );
    return me.role === 'officer' && <ElectionButtons status={incident.status} onDecide={decide} />;
  }

  return (
    <DetailScreen title="Report" read={useIncident(id)} footer={footer}>
      {(incident) => (
        <>
          <QueuedCards items={queued} />
          <Particulars incident={incident} />
        </>
      )}
    </DetailScreen>
  );
}
