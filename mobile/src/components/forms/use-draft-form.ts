import { useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { Write } from '../../outbox/item';
import { useUserSession } from '../../session/context';
import type { FormAddress } from '../../storage/drafts';
import { toast } from '../ui/toast';
import type { Description } from './stale-edits';
import { usePlainForm, type Form } from './use-submit';

export interface DraftForm<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  /** The form opened with what was typed earlier, and can be emptied with `startAgain`. */
  wasRestored: boolean;
  /** Why the server refused the item that this form is resubmitting. */
  refusal: string | undefined;
  /** What someone else changed while this edit was open. */
  changes?: Description;
  save: () => Promise<void>;
  startAgain: () => Promise<void>;
  forget: () => Promise<void>;
  /** Puts the write in the outbox, with all that is needed to resubmit it if it is refused. */
  enqueue: (write: Write) => Promise<void>;
}

export type DraftOf<Schema extends z.ZodType<unknown, FieldValues>> = DraftForm<
  z.input<Schema>,
  z.output<Schema>
>;

/**
 * Where the current screen's draft is kept. Resubmitting an item has a draft of its own. A screen that
 * opens forms in sheets tells their drafts apart by `sheet`.
 */
export function useFormAddress(sheet?: string): FormAddress {
  const { name, params } = useRoute();
  return useMemo(
    () => ({ name, params: sheet ? { ...params, sheet } : params }),
    [name, params, sheet],
  );
}

/** A form that is saved as it is typed, and so survives Back and the app being ended. */
export function useDraftForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  blank: NoInfer<Partial<Values>>,
  sheet?: string,
): DraftForm<Values, Output> {
  const { drafts, outbox } = useUserSession();
  const address = useFormAddress(sheet);
  // Saved drafts are keyed by this parameter's name. It holds the id of a refused outbox item.
  const refusedId = (address.params as { mending?: string } | undefined)?.mending;
  const refused = refusedId ? outbox.queue.find(refusedId) : undefined;

  // A stepped form is resubmitted from its first step, since the fault may be on any of them.
  const start = refused ? { ...blank, ...refused.form?.values, step: 0 } : blank;
  const [wasRestored, setRestored] = useState(drafts.get(address) !== undefined);
  const form = usePlainForm(schema, { ...start, ...drafts.get(address) } as DefaultValues<Values>);

  const { subscribe } = form;
  useEffect(() => {
    const warn = (): void => toast('Your phone could not save this draft. Free some space.');
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => void drafts.save(address, values).catch(warn),
    });
  }, [address, drafts, subscribe]);

  return {
    form,
    wasRestored,
    refusal: refused?.lastError,
    save: () => drafts.save(address, form.getValues()),
    forget: () => drafts.forget(address),
    startAgain() {
      form.reset(start as Values);
      setRestored(false);
      return drafts.forget(address);
    },
    enqueue(write) {
      const withForm = { ...write, form: { ...address, values: form.getValues() } };
      return refused ? outbox.resubmit(refused.clientId, withForm) : outbox.add(withForm);
    },
  };
}
