import { STALE_VERSION } from '@townbell/contract/writes';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import uuid from 'react-native-uuid';
import type { z } from 'zod';
import type { Editable, RecordApi } from '../../api/records';
import { logError } from '../../device/log';
import { codeOf, failureOf } from '../../network/api-error';
import { useUserSession } from '../../session/context';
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
  /** Names the draft of a form that is in a sheet. */
  sheet?: string;
}

/** Kept among the form's values, and so in its draft. */
interface Origin<Saved> {
  /** Null until the server is known to have the record. */
  id: string | null;
  /** The copy that an edit began from. Null when that is not known. */
  record: Saved | null;
  /** The id under which this save is sent, however often it is tried. */
  clientId: string;
  /** The JSON of a save that got no answer, which is how the server may have the record. */
  firstSent: string | null;
}

const originAt = <Saved extends Editable>(record: Saved | undefined): Origin<Saved> => ({
  id: record?.id ?? null,
  record: record ?? null,
  clientId: uuid.v4(),
  firstSent: null,
});

export interface RecordForm<Saved, Values extends FieldValues, Output> extends DraftForm<
  Values,
  Output
> {
  /** Makes or edits the record. It is safe to call again after any failure. */
  saveRecord: (details: object) => Promise<Saved>;
}

/** No record has this version, so an edit that names it is always compared with the latest first. */
const UNKNOWN_VERSION = 0;

/**
 * A form that makes or edits a record on the server. If someone else has edited it meanwhile, the
 * save is refused, and the form shows their changes beside what was typed.
 */
export function useRecordForm<Saved extends Editable, Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  { record, api, valuesOf, describe, sheet }: Options<Saved, NoInfer<Values>>,
): RecordForm<Saved, Values, Output> {
  const { drafts } = useUserSession();
  const address = useFormAddress(sheet);
  const [changes, setChanges] = useState<Description>();
  // A draft brings its own origin. If it has none, the copy that it began from is not known.
  const [firstOrigin] = useState(() =>
    drafts.get(address) ? { ...originAt(record), record: null } : originAt(record),
  );
  const draft = useDraftForm(schema, { ...valuesOf(record), origin: firstOrigin }, sheet);
  const { form } = draft;

  const origin = (): Origin<Saved> => form.getValues().origin as Origin<Saved>;

  function fill(values: Partial<Values>, newOrigin: Origin<Saved>): void {
    form.reset({ ...values, origin: newOrigin } as unknown as Values);
  }

  /** A phone with no room for the draft can still save to the server. */
  async function remember(newOrigin: Origin<Saved>, values = form.getValues()): Promise<void> {
    fill(values, newOrigin);
    await draft.save().catch(logError);
  }

  async function catchUpWith(latest: Saved): Promise<void> {
    const original = origin().record;
    setChanges(changesBetween(original ? describe(original) : {}, describe(latest)));
    const merged = mergeEdits(
      original ? valuesOf(original) : {},
      form.getValues(),
      valuesOf(latest),
    );
    await remember(originAt(latest), merged);
  }

  async function send(details: object): Promise<Saved> {
    const before = origin();
    const { id, clientId } = before;
    const version = before.record?.version ?? UNKNOWN_VERSION;
    await remember({ ...before, firstSent: before.firstSent ?? JSON.stringify(details) });
    try {
      return await (id
        ? api.edit({ id, version }, { ...details, clientId })
        : api.create(details, clientId));
    } catch (error) {
      if (id && codeOf(error) === STALE_VERSION) await catchUpWith(await api.read(id));
      else if (failureOf(error) === 'refused') await remember(before);
      throw error;
    }
  }

  async function saveRecord(details: object): Promise<Saved> {
    const { record: original, firstSent } = origin();
    const saved = await send(details);
    if (firstSent === null || firstSent === JSON.stringify(details)) return saved;

    // The server ignores the details of a repeat, so what was typed since goes as a further edit.
    const isOursAlone = saved.version === (original?.version ?? 0) + 1;
    await remember({ ...originAt(saved), record: isOursAlone ? saved : original });
    return send(details);
  }

  return {
    ...draft,
    changes,
    saveRecord,
    async startAgain() {
      await draft.startAgain();
      setChanges(undefined);
      fill(valuesOf(record), originAt(record));
      await draft.forget();
    },
  };
}
