import { Reason } from '@townbell/contract/common';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { ButtonProps } from '../ui/Button';
import { SheetButton } from '../ui/SheetButton';
import { SheetForm } from './SheetForm';
import { TextField } from './TextField';
import { usePlainForm } from './use-submit';

const ReasonForm = z.object({ reason: Reason.min(1, 'Give a reason.') });

interface Props extends Omit<ButtonProps, 'onPress'> {
  /** Says who will read the reason. */
  hint: string;
  answer: string;
  onSubmit: (reason: string) => Promise<void>;
}

/** A decision that has to be explained, such as a rejection. */
export function ReasonButton({
  hint,
  answer,
  onSubmit,
  variant = 'danger',
  ...button
}: Props): ReactNode {
  const form = usePlainForm(ReasonForm, { reason: '' });
  return (
    <SheetButton {...button} variant={variant}>
      {(close) => (
        <SheetForm
          form={form}
          submitTitle={answer}
          onSubmit={({ reason }) => onSubmit(reason)}
          onDone={close}
        >
          <TextField
            control={form.control}
            name="reason"
            label="Reason"
            kind="paragraph"
            hint={hint}
          />
        </SheetForm>
      )}
    </SheetButton>
  );
}
