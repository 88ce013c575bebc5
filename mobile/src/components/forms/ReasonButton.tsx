import { Reason } from '@townbell/contract/common';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, type ButtonProps } from '../ui/Button';
import { SheetButton } from '../ui/SheetButton';
import { SheetForm } from './SheetForm';
import { TextField } from './TextField';
import { usePlainForm } from './use-submit';

const ReasonForm = z.object({ reason: Reason.min(1, 'Give a reason.') });

interface Props extends Omit<ButtonProps, 'onPress'> {
  /** Says who will read the reason. */
  hint: string;
  answer: string;
  /** Common reasons, each of which fills the field with a tap. */
  suggestions?: string[];
  onSubmit: (reason: string) => Promise<void>;
}

/** A decision that has to be explained, such as a rejection. */
export function ReasonButton({
  hint,
  answer,
  suggestions = [],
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
          {suggestions.map((reason) => (
            <Button
              key={reason}
              title={reason}
              variant="outline"
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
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
