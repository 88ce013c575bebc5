import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ButtonProps } from '../ui/Button';
import { SubmitButton } from './SubmitButton';
import { useSubmit, type Form } from './use-submit';

interface Props<Values extends FieldValues, Output> extends Pick<ButtonProps, 'variant'> {
  form: Form<Values, Output>;
  submitTitle: string;
  onSubmit: (values: Output) => Promise<unknown>;
  onDone?: () => void;
  children: ReactNode;
}

/** A few fields and their button, for a sheet. They are emptied once sent. */
export function SheetForm<Values extends FieldValues, Output>({
  form,
  submitTitle,
  variant,
  onSubmit,
  onDone,
  children,
}: Props<Values, Output>): ReactNode {
  const submission = useSubmit(form, async (values) => {
    await onSubmit(values);
    form.reset();
    onDone?.();
  });
  return (
    <>
      {children}
      <SubmitButton title={submitTitle} variant={variant} submission={submission} />
    </>
  );
}
