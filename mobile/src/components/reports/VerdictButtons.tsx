import type { ReportReview, ReportStatus } from '@townbell/contract/reports';
import type { ReactNode } from 'react';
import { ReasonButton } from '../forms/ReasonButton';
import { ButtonRow } from '../ui/Button';
import { ConfirmButton } from '../ui/SheetButton';

interface Props {
  status: ReportStatus;
  onDecide: (review: ReportReview) => Promise<void>;
  verifyTitle?: string;
  /** Why it cannot be verified yet. */
  obstacle?: string;
  /** Verifying will replace the unit's verified result. */
  replaces?: boolean;
}

export function VerdictButtons({
  status,
  onDecide,
  verifyTitle = 'Verify',
  obstacle,
  replaces,
}: Props): ReactNode {
  const verify = (reason?: string): Promise<void> => onDecide({ status: 'verified', reason });
  if (status !== 'pending') {
    const opposite = status === 'verified' ? 'rejected' : 'verified';
    return (
      <ReasonButton
        variant="outline"
        title="Overrule"
        hint="The earlier decision is kept, with this reason."
        answer={`Mark as ${opposite}`}
        onSubmit={(reason) => onDecide({ status: opposite, reason })}
      />
    );
  }
  return (
    <ButtonRow>
      <ReasonButton
        title="Reject"
        hint="The reporter will read this."
        answer="Reject report"
        onSubmit={(reason) => onDecide({ status: 'rejected', reason })}
      />
      {replaces && !obstacle ? (
        <ReasonButton
          grow
          variant="primary"
          title="Replace verified"
          hint="The earlier result is kept, with this reason."
          answer="Verify this one instead"
          onSubmit={verify}
        />
      ) : (
        <ConfirmButton
          grow
          variant="primary"
          title={obstacle ?? verifyTitle}
          disabled={obstacle !== undefined}
          question="Verify this report?"
          consequence="The decision is recorded under your name."
          answer="Yes, verify"
          onPress={verify}
        />
      )}
    </ButtonRow>
  );
}
