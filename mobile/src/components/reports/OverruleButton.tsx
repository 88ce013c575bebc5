import type { ReportReview, ReportStatus } from '@townbell/contract/reports';
import type { ReactNode } from 'react';
import { ReasonButton } from '../forms/ReasonButton';

interface Props {
  /** The decision that stands. */
  status: ReportStatus;
  onDecide: (review: ReportReview) => Promise<void>;
}

export function OverruleButton({ status, onDecide }: Props): ReactNode {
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
