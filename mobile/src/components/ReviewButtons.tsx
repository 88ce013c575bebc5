import type { Review } from '@townbell/contract/common';
import type { ReactNode } from 'react';
import { ReasonButton } from './forms/ReasonButton';
import { ButtonRow } from './ui/Button';
import { ConfirmButton } from './ui/SheetButton';

interface Props {
  noun: string;
  /** What approving does. */
  consequence: string;
  onDecide: (review: Review) => Promise<void>;
}

export function ReviewButtons({ noun, consequence, onDecide }: Props): ReactNode {
  return (
    <ButtonRow>
      <ReasonButton
        title="Reject"
        hint="Whoever sent it will read this."
        answer={`Reject ${noun}`}
        onSubmit={(reason) => onDecide({ status: 'rejected', reason })}
      />
      <ConfirmButton
        grow
        title="Approve"
        variant="primary"
        question={`Approve this ${noun}?`}
        consequence={consequence}
        answer="Yes, approve"
        onPress={() => onDecide({ status: 'approved' })}
      />
    </ButtonRow>
  );
}
