import { STALE_VERSION } from '@townbell/contract/writes';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import uuid from 'react-native-uuid';
import type { z } from 'zod';
import { ApiError } from '../../api/api-error';
import type { Editable, RecordApi } from '../../api/records';
import { useWorkspace } from '../../store/context';
import { changesBetween, mergeEdits, type Description } from './stale-edits';
import { useDraftForm, useFormAddress, type DraftForm } from './use-draft-form';

interface Options<Saved extends Editable, Values> {
  /** What is being edited. Without it, the form makes a new record. */
  record: Saved | undefined;
  api: RecordApi<Saved>;
  /** The form's fields for a record, or for a new one. */
  valuesOf: (record: Saved | undefined) => Partial<Values>;
  /** Used to say what someone else has changed. */
  describe: (record: Saved) => Description;
}

/** Kept among the form's values, and so in its draft. */
interface Origin<Saved> {
  /** The copy that an edit began from. Null when a draft does not say. */
  record: Saved | null;
  /** The id under which a new record is sent, however often it is tried. */
  clientId: string;
  /** The JSON of a new record as it was first sent, which is how the server may have it. */
  firstSent: string | null;
}

export interface RecordForm<Saved, Values extends FieldValues, Output> extends DraftForm<
  Values,
  Output
> {
  /** Makes or edits the record. It is safe to call again after any failure. */
  saveRecord: (details: object) => Promise<Saved>;
}

const FIRST_VERSION = 1;
/** No record has this version, so an edit that names it is always compared with the latest first. */
const UNKNOWN_VERSION = 0;

/**
 * A form that makes or edits a record on the server. If someone else has edited it meanwhile, the
 * save is refused, and the form shows their changes beside what was typed.
 */
export function useRecordForm<Saved extends Editable, Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  { record, api, valuesOf, describe }: Options<Saved, NoInfer<Values>>,
): RecordForm<Saved, Values, Output> {
  const { drafts } = useWorkspace();
  const address = useFormAddress();
  const [changes, setChanges] = useState<Description>();
  const [firstOrigin] = useState<Origin<Saved>>(() => ({
    record: drafts.get(address) ? null : (record ?? null),
    clientId: uuid.v4(),
    firstSent: null,
  }));
  const draft = useDraftForm(schema, { ...valuesOf(record), origin: firstOrigin });
  const { form } = draft;

  const origin = (): Origin<Saved> => form.getValues().origin as Origin<Saved>;

  function fill(values: Partial<Values>, change: Partial<Origin<Saved>>): void {
    form.reset({ ...values, origin: { ...origin(), ...change } } as unknown as Values);
  }

  async function catchUpWith(latest: Saved): Promise<void> {
    const original = origin().record;
    setChanges(changesBetween(original ? describe(original) : {}, describe(latest)));
    fill(mergeEdits(original ? valuesOf(original) : {}, form.getValues(), valuesOf(latest)), {
      record: latest,
    });
    await draft.save();
  }

  async function edit(id: string, details: object): Promise<Saved> {
    try {
      return await api.edit({ id, version: origin().record?.version ?? UNKNOWN_VERSION }, details);
    } catch (error) {
      if (error instanceof ApiError && error.detail.code === STALE_VERSION)
        await catchUpWith(await api.read(id));
      throw error;
    }
  }

  async function create(details: object): Promise<Saved> {
    const firstSent = origin().firstSent ?? JSON.stringify(details);
    fill(form.getValues(), { firstSent });
    await draft.save();
    const made = await api.create(details, origin().clientId);
    if (firstSent === JSON.stringify(details)) return made;

    // The server answers a repeat with the record as it has it, so later typing goes as an edit.
    if (made.version === FIRST_VERSION) fill(form.getValues(), { record: made });
    return edit(made.id, details);
  }

  return {
    ...draft,
    changes,
    saveRecord: (details) => (record ? edit(record.id, details) : create(details)),
    async startAgain() {
      await draft.startAgain();
      setChanges(undefined);
      fill(valuesOf(record), { record: record ?? null, clientId: uuid.v4(), firstSent: null });
      await draft.forget();
    },
  };
}
