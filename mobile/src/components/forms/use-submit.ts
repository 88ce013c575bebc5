import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { logError } from '../../device/log';
import { ApiError, failureOf, messageOf } from '../../network/api-error';
import { scrollToFirstProblem, useUnshownMessage } from '../ui/ScrollArea';
import { messagesIn } from './error-messages';

export type Form<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/** A form that keeps nothing on the phone: one that holds a password, or a line or two in a sheet. */
export const usePlainForm = <Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): Form<Values, Output> =>
  useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    // The first text field at fault may not be the first error, and focus would scroll to it.
    shouldFocusError: false,
  });

export interface Submission {
  submit: () => Promise<void>;
  /** What went wrong that no field on screen shows. */
  problem: string | undefined;
  /** False when sending the same again would get the same answer. */
  canRetry?: boolean;
}

/** A list is one field, so a refusal of `parties.3` belongs to `parties`. */
const fieldAt = (path: string): string => path.replace(/\.\d+(\..*)?$/, '');

/**
 * The form itself rechecks only the field that changed. But an error from a rule that spans fields,
 * such as "a description or a photo", can be put right in another.
 */
function useRecheckAcrossFields<Values extends FieldValues, Output>({
  subscribe,
  getFieldState,
  trigger,
}: Form<Values, Output>): void {
  useEffect(() => {
    function recheck({ values }: { values: Values }): void {
      const fields = Object.keys(values) as Path<Values>[];
      const atFault = fields.filter((name) => getFieldState(name).error?.type === 'custom');
      if (atFault.length > 0) void trigger(atFault);
    }
    return subscribe({ formState: { values: true }, callback: recheck });
  }, [getFieldState, subscribe, trigger]);
}

/** Checks a form and sends it. The server's refusals land on the fields that they name. */
export function useSubmit<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  send: (values: Output) => unknown,
): Submission {
  const [failure, setFailure] = useState<Omit<Submission, 'submit'>>();
  const { errors } = useFormState({ control: form.control });
  const unshownError = useUnshownMessage(messagesIn(errors));
  // The return key and the button are two ways in, so the button's own guard is not enough.
  const isSending = useRef(false);
  useRecheckAcrossFields(form);

  function showFailure(error: unknown): void {
    if (!(error instanceof ApiError)) logError(error);
    const refusals = Object.entries((error instanceof ApiError && error.detail.fields) || {});
    const ours = refusals.filter(([path]) => get(form.getValues(), fieldAt(path)) !== undefined);
    for (const [path, message] of ours) form.setError(fieldAt(path) as Path<Values>, { message });
    if (ours.length === 0)
      setFailure({ problem: messageOf(error), canRetry: failureOf(error) !== 'refused' });
  }

  async function submit(): Promise<void> {
    if (isSending.current) return;
    isSending.current = true;
    setFailure(undefined);
    await form
      .handleSubmit((values) => send(values))()
      .catch(showFailure);
    isSending.current = false;
    scrollToFirstProblem();
  }

  return { submit, problem: unshownError, ...failure };
}
