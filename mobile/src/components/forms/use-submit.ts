import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, messageOf } from '../../api/api-error';
import { noteFault } from '../../store/faults';

export type Form<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/** A form that keeps nothing on the phone: one that holds a password, or a line or two in a sheet. */
export const usePlainForm = <Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): Form<Values, Output> =>
  useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

export interface Submission {
  submit: () => Promise<void>;
  /** What went wrong that belongs to no one field. */
  problem: string | undefined;
}

/** Checks a form and sends it. The server's refusals land on the fields that they name. */
export function useSubmit<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  send: (values: Output) => unknown,
): Submission {
  const [problem, setProblem] = useState<string>();
  // The return key and the button are two ways in, so the button's own guard is not enough.
  const isSending = useRef(false);

  function showFailure(error: unknown): void {
    if (!(error instanceof ApiError)) noteFault(error);
    const refusals = Object.entries((error instanceof ApiError && error.detail.fields) || {});
    const ours = refusals.filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, message] of ours)
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    if (ours.length === 0) setProblem(messageOf(error));
  }

  async function submit(): Promise<void> {
    if (isSending.current) return;
    isSending.current = true;
    setProblem(undefined);
    await form
      .handleSubmit((values) => send(values))()
      .catch(showFailure);
    isSending.current = false;
  }

  return { submit, problem };
}
