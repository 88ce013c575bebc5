import { GroupEdit, type SupportGroup } from '@townbell/contract/groups';
import { typedNumber } from '@townbell/contract/typed-numbers';
import type { ReactNode } from 'react';
import { useGroup, useGroupApi } from '../../api/groups';
import { CheckField } from '../../components/forms/CheckField';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { requiredUnit, UnitField } from '../../components/forms/UnitField';
import { useRecordForm } from '../../components/forms/use-record-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { Notice } from '../../components/ui/Notice';
import type { RouteProps } from '../../routing/routes';
import { describeFields, FIELDS, fieldValuesOf, GROUP_LEVELS } from './group-fields';

const GroupFields = GroupEdit.omit({ clientId: true, version: true, unitId: true }).extend({
  unit: requiredUnit('Choose an area.'),
  memberCount: typedNumber(GroupEdit.shape.memberCount),
});

/** The form starts from a name and area that are in review, so that another edit does not drop them. */
const withProposal = (group: SupportGroup): SupportGroup => ({ ...group, ...group.proposal });

function EditGroupForm({ group }: { group: SupportGroup }): ReactNode {
  const draft = useRecordForm(GroupFields, {
    record: group,
    api: useGroupApi(),
    valuesOf: (saved: SupportGroup = group) => fieldValuesOf(withProposal(saved)),
    describe: (saved) => describeFields(withProposal(saved)),
  });
  const { control } = draft.form;
  return (
    <FormScreen
      title="Edit group"
      draft={draft}
      submitTitle="Save changes"
      onSubmit={({ unit, ...details }) => draft.saveRecord({ ...details, unitId: unit.id })}
    >
      <Notice
        tone="note"
        text="An administrator reviews a new name or area. Until then, the group stays listed as it is."
      />
      <TextField control={control} {...FIELDS.name} />
      <UnitField control={control} {...FIELDS.unit} levels={GROUP_LEVELS} />
      <ChoiceField control={control} {...FIELDS.category} />
      <TextField control={control} {...FIELDS.memberCount} />
      <TextField control={control} {...FIELDS.description} />
      <TextField control={control} {...FIELDS.leaderName} />
      <TextField control={control} {...FIELDS.leaderPhone} />
      <CheckField control={control} {...FIELDS.sharesPhone} />
    </FormScreen>
  );
}

export function EditGroupScreen({ route }: RouteProps<'EditGroup'>): ReactNode {
  return (
    <WithRecord title="Edit group" read={useGroup(route.params.id)}>
      {(group) => <EditGroupForm group={group} />}
    </WithRecord>
  );
}
