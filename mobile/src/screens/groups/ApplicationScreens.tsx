import {
  GroupApplication,
  MAX_GROUP_DOCUMENTS,
  type SupportGroup,
} from '@townbell/contract/groups';
import { typedNumber } from '@townbell/contract/typed-numbers';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useMe } from '../../api/accounts';
import { applyForGroup, useGroup } from '../../api/groups';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { KeptFiles, PhotoField } from '../../components/forms/PhotoField';
import { chosenPlace, PlaceField } from '../../components/forms/PlaceField';
import { SteppedFormScreen, type Step } from '../../components/forms/SteppedFormScreen';
import { TextField } from '../../components/forms/TextField';
import { useDraftForm, type DraftOf } from '../../components/forms/use-draft-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { Button } from '../../components/ui/Button';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { GROUP_CATEGORIES } from './GroupCard';

const ApplicationFields = GroupApplication.omit({
  clientId: true,
  unitId: true,
  documentCount: true,
}).extend({
  step: z.number(),
  unit: chosenPlace('Choose an area.'),
  memberCount: typedNumber(GroupApplication.shape.memberCount),
  documents: KeptFiles,
});

function stepsOf(
  { form: { control } }: DraftOf<typeof ApplicationFields>,
  isResubmission: boolean,
): Step<z.input<typeof ApplicationFields>>[] {
  const group = (
    <>
      <TextField control={control} name="name" label="Group name" />
      <ChoiceField control={control} name="category" label="Category" choices={GROUP_CATEGORIES} />
      <PlaceField
        control={control}
        name="unit"
        label="Area"
        levels={['national', 'state', 'lga', 'ward']}
        hint="Where the group is active."
      />
    </>
  );
  const leader = (
    <>
      <TextField control={control} name="leaderName" label="Leader's full name" kind="name" />
      <TextField
        control={control}
        name="leaderPhone"
        label="Leader's phone number"
        kind="phone"
        hint="Only administrators see these."
      />
    </>
  );
  const about = (
    <>
      <TextField control={control} name="memberCount" label="Number of members" kind="number" />
      <TextField
        control={control}
        name="description"
        label="Description"
        kind="paragraph"
        hint="Members in your area can read this once the group is approved."
      />
    </>
  );
  const hint = isResubmission
    ? 'Add none to keep those you sent before. New ones replace them.'
    : 'Such as a certificate of registration, or minutes.';
  const documents = (
    <PhotoField
      control={control}
      name="documents"
      label="Documents"
      max={MAX_GROUP_DOCUMENTS}
      acceptsPdf
      hint={hint}
    />
  );

  return [
    { name: 'group', fields: ['name', 'category', 'unit'], content: group },
    { name: 'leader', fields: ['leaderName', 'leaderPhone'], content: leader },
    { name: 'members', fields: ['memberCount', 'description'], content: about },
    { name: 'documents', fields: ['documents'], content: documents },
  ];
}

function ApplicationForm({ rejected }: { rejected?: SupportGroup }): ReactNode {
  const navigation = useAppNavigation();
  const me = useMe();
  const draft = useDraftForm(ApplicationFields, {
    name: '',
    unit: null,
    description: '',
    ...rejected,
    step: 0,
    leaderName: rejected?.leaderName ?? me.fullName,
    leaderPhone: rejected?.leaderPhone ?? me.phone ?? '',
    memberCount: String(rejected?.memberCount ?? ''),
    documents: [],
  });
  const showMyGroups = (): void => navigation.popTo('MyGroups');

  return (
    <SteppedFormScreen
      title="Register a group"
      draft={draft}
      steps={stepsOf(draft, rejected !== undefined)}
      otherAction={
        <Button
          title="Save draft"
          variant="outline"
          onPress={() => draft.save().then(showMyGroups)}
        />
      }
      submitTitle="Submit"
      onSubmit={({ unit, documents, ...application }) =>
        draft.enqueue(applyForGroup({ ...application, unitId: unit.id }, documents, rejected?.id))
      }
      onDone={showMyGroups}
    />
  );
}

export const GroupApplicationScreen = (): ReactNode => <ApplicationForm />;

export function ResubmitGroupScreen({ route }: RouteProps<'ResubmitGroup'>): ReactNode {
  return (
    <WithRecord title="Register a group" read={useGroup(route.params.id)}>
      {(group) => <ApplicationForm rejected={group} />}
    </WithRecord>
  );
}
