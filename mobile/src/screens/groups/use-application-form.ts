import {
  GroupApplication,
  MAX_GROUP_DOCUMENTS,
  TOO_MANY_DOCUMENTS,
  type SupportGroup,
} from '@townbell/contract/groups';
import { typedNumber } from '@townbell/contract/typed-numbers';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useMe } from '../../api/accounts';
import { KeptFiles } from '../../components/forms/PhotoField';
import { changesBetween, mergeEdits, type Description } from '../../components/forms/stale-edits';
import { requiredUnit } from '../../components/forms/UnitField';
import { useDraftForm, type DraftOf } from '../../components/forms/use-draft-form';
import { describeFields, fieldValuesOf } from './group-fields';

const ApplicationFields = GroupApplication.omit({
  clientId: true,
  unitId: true,
  documentCount: true,
})
  .extend({
    step: z.number(),
    unit: requiredUnit('Choose an area.'),
    memberCount: typedNumber(GroupApplication.shape.memberCount),
    documents: KeptFiles,
    keptUrls: z.array(z.string()),
    /** The rejected application that this one began from. */
    original: z.custom<SupportGroup>().optional(),
    /** What was changed on another phone meanwhile. */
    changes: z.custom<Description>().optional(),
  })
  .refine(({ documents, keptUrls }) => documents.length + keptUrls.length <= MAX_GROUP_DOCUMENTS, {
    path: ['documents'],
    error: TOO_MANY_DOCUMENTS,
  });

export type ApplicationValues = z.input<typeof ApplicationFields>;
export type ApplicationDraft = DraftOf<typeof ApplicationFields>;

const valuesOf = (group: SupportGroup): Partial<ApplicationValues> => ({
  ...fieldValuesOf(group),
  keptUrls: group.documentUrls,
  original: group,
});

const describe = (group: SupportGroup): Description => ({
  ...describeFields(group),
  'Number of documents': String(group.documentCount),
});

function caughtUp(
  typed: ApplicationValues,
  original: SupportGroup,
  latest: SupportGroup,
): ApplicationValues {
  const untickedUrls = original.documentUrls.filter((url) => !typed.keptUrls.includes(url));
  const wasEdited = latest.version > original.version;
  return {
    ...mergeEdits(valuesOf(original), typed, valuesOf(latest)),
    keptUrls: latest.documentUrls.filter((url) => !untickedUrls.includes(url)),
    changes: wasEdited ? changesBetween(describe(original), describe(latest)) : typed.changes,
  };
}

/**
 * A new application, or a rejected one to send again. It goes through the outbox, so the form
 * catches up with another phone's changes when it learns of them, and not when a save is refused.
 */
export function useApplicationForm(rejected: SupportGroup | undefined): ApplicationDraft {
  const me = useMe();
  const draft = useDraftForm(ApplicationFields, {
    step: 0,
    name: '',
    unit: null,
    leaderName: me.fullName,
    leaderPhone: me.phone ?? '',
    sharesPhone: false,
    memberCount: '',
    description: '',
    documents: [],
    keptUrls: [],
    ...(rejected && valuesOf(rejected)),
  });
  const { control, getValues, reset } = draft.form;

  useEffect(() => {
    const original = getValues('original');
    if (!rejected || !original) return;
    const isBehind =
      rejected.version !== original.version ||
      rejected.documentUrls.length !== original.documentUrls.length;
    if (isBehind) reset(caughtUp(getValues(), original, rejected));
  }, [getValues, rejected, reset]);

  return { ...draft, changes: useWatch({ control, name: 'changes' }) };
}
