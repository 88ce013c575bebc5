import type { Incident } from '@townbell/contract/incidents';
import type { ReportReview, ReportStatus } from '@townbell/contract/reports';
import type { ReactNode } from 'react';
import { useEnqueue } from '../../api/queued';
import { reviewReport } from '../../api/report-writes';
import { ReasonButton } from '../forms/ReasonButton';
import { Button, ButtonRow } from '../ui/Button';
import { ConfirmButton } from '../ui/SheetButton';
import { incidentTitle } from './labels';
import { OverruleButton } from './OverruleButton';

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

interface Props {
  incident: Incident;
  /** In the officers' line, verifying takes one tap. */
  isInLine?: boolean;
}

export function IncidentReviewButtons({ incident, isInLine }: Props): ReactNode {
  const enqueue = useEnqueue();
  const { id, kind, status } = incident;
  const decide: Decide = (review) =>
    enqueue(reviewReport('incidents', id, incidentTitle(incident), { ...review, from: status }));
  const verify = (): Promise<void> => decide({ status: 'verified' });

  if (kind === 'civic') return <CivicButtons status={status} onDecide={decide} />;
  if (status !== 'pending') return <OverruleButton status={status} onDecide={decide} />;
  return (
    <ButtonRow>
      <ReasonButton
        title="Reject"
        hint="The reporter will read this."
        answer="Reject report"
        onSubmit={(reason) => decide({ status: 'rejected', reason })}
      />
      {isInLine ? (
        <Button grow title="Verify and next" onPress={verify} />
      ) : (
        <ConfirmButton
          grow
          variant="primary"
          title="Verify"
          question="Verify this report?"
          consequence="The decision is recorded under your name."
          answer="Yes, verify"
          onPress={verify}
        />
      )}
    </ButtonRow>
  );
}
