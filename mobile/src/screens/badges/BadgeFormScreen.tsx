import { BadgeDetails, BadgeGoal, BadgeMetric } from '@townbell/contract/badges';
import { typedNumber } from '@townbell/contract/typed-numbers';
import type { ReactNode } from 'react';
import { useDeleteBadge, useSaveBadge } from '../../api/badges';
import { METRIC_LABELS } from '../../components/badges/labels';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useDraftForm } from '../../components/forms/use-draft-form';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';

const BadgeFields = BadgeDetails.omit({ rule: true }).extend({
  metric: BadgeMetric,
  threshold: typedNumber(BadgeGoal.shape.threshold),
});

export function BadgeFormScreen({ route }: RouteProps<'BadgeForm'>): ReactNode {
  const { badge } = route.params;
  const navigation = useAppNavigation();
  const deleteBadge = useDeleteBadge();
  const draft = useDraftForm(BadgeFields, {
    name: '',
    description: '',
    ...badge,
    threshold: String(badge?.threshold ?? ''),
  });
  const { control } = draft.form;

  return (
    <FormScreen
      title={badge ? 'Edit badge' : 'New badge'}
      draft={draft}
      submitTitle="Save badge"
      onSubmit={useSaveBadge(badge?.id)}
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
          onPress={() => deleteBadge(badge.id).then(() => navigation.goBack())}
        />
      )}
    </FormScreen>
  );
}
