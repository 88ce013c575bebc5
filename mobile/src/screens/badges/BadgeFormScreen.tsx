import {
  BadgeDetails,
  BadgeGoal,
  BadgeMetric,
  ruleFor,
  type Badge,
} from '@townbell/contract/badges';
import { typedNumber } from '@townbell/contract/typed-numbers';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useBadge, useBadgeApi, useDeleteBadge } from '../../api/badges';
import { METRIC_LABELS } from '../../components/badges/labels';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import type { Description } from '../../components/forms/stale-edits';
import { TextField } from '../../components/forms/TextField';
import { useRecordForm } from '../../components/forms/use-record-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { labelOf } from '../../format/labels';
import { useLeave, type RouteProps } from '../../routing/routes';

const BadgeFields = BadgeDetails.omit({ rule: true }).extend({
  metric: BadgeMetric,
  threshold: typedNumber(BadgeGoal.shape.threshold),
});

const valuesOf = (badge: Badge | undefined): Partial<z.input<typeof BadgeFields>> => ({
  name: badge?.name ?? '',
  description: badge?.description ?? '',
  metric: badge?.metric,
  threshold: String(badge?.threshold ?? ''),
});

const describe = ({ name, description, metric, threshold }: Badge): Description => ({
  Name: name,
  Description: description,
  'What to count': labelOf(METRIC_LABELS, metric),
  'How many': String(threshold),
});

function BadgeForm({ badge }: { badge?: Badge }): ReactNode {
  const leave = useLeave();
  const api = useBadgeApi();
  const deleteBadge = useDeleteBadge();
  const draft = useRecordForm(BadgeFields, { record: badge, api, valuesOf, describe });
  const { control } = draft.form;

  async function remove(id: string): Promise<void> {
    await deleteBadge(id);
    await draft.forget();
    leave();
  }

  return (
    <FormScreen
      title={badge ? 'Edit badge' : 'New badge'}
      draft={draft}
      submitTitle="Save badge"
      onSubmit={({ name, description, ...goal }) =>
        draft.saveRecord({ name, description, rule: ruleFor(goal) })
      }
    >
      <TextField control={control} name="name" label="Name" />
      <TextField control={control} name="description" label="Description" />
      <ChoiceField control={control} name="metric" label="What to count" choices={METRIC_LABELS} />
      <TextField
        control={control}
        name="threshold"
        label="How many"
        kind="number"
        hint="Members who already have this many get the badge too."
      />
      {badge && (
        <ConfirmButton
          title="Delete badge"
          question="Delete this badge?"
          consequence="Everyone who has earned it loses it."
          answer="Yes, delete it"
          onPress={() => remove(badge.id)}
        />
      )}
    </FormScreen>
  );
}

function EditBadge({ id }: { id: string }): ReactNode {
  return (
    <WithRecord title="Edit badge" read={useBadge(id)}>
      {(badge) => <BadgeForm badge={badge} />}
    </WithRecord>
  );
}

export function BadgeFormScreen({ route }: RouteProps<'BadgeForm'>): ReactNode {
  const { id } = route.params;
  return id ? <EditBadge id={id} /> : <BadgeForm />;
}
