import { MAX_GROUP_DOCUMENTS, type SupportGroup } from '@townbell/contract/groups';
import { CODE_LENGTH } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { applyForGroup, useGroup } from '../../api/groups';
import { CheckField } from '../../components/forms/CheckField';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { PhotoField } from '../../components/forms/PhotoField';
import { SteppedFormScreen, type Step } from '../../components/forms/SteppedFormScreen';
import { TextField } from '../../components/forms/TextField';
import { TicksField } from '../../components/forms/TicksField';
import { UnitField } from '../../components/forms/UnitField';
import { WithRecord } from '../../components/layout/WithRecord';
import { Button } from '../../components/ui/Button';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { documentLabels, Documents } from './Documents';
import { FIELDS, GROUP_LEVELS } from './group-fields';
import {
  useApplicationForm,
  type ApplicationDraft,
  type ApplicationValues,
} from './use-application-form';

function AreaField({ control }: Pick<ApplicationDraft['form'], 'control'>): ReactNode {
  const ownWard = useMe().homeUnit?.code.slice(0, CODE_LENGTH.ward);
  return <UnitField control={control} {...FIELDS.unit} levels={GROUP_LEVELS} startCode={ownWard} />;
}

function stepsOf(
  { form: { control } }: ApplicationDraft,
  rejected: SupportGroup | undefined,
): Step<ApplicationValues>[] {
  const group = (
    <>
      <TextField control={control} {...FIELDS.name} />
      <ChoiceField control={control} {...FIELDS.category} />
      <AreaField control={control} />
    </>
  );
  const leader = (
    <>
      <TextField control={control} {...FIELDS.leaderName} />
      <TextField control={control} {...FIELDS.leaderPhone} />
      <CheckField control={control} {...FIELDS.sharesPhone} />
    </>
  );
  const about = (
    <>
      <TextField control={control} {...FIELDS.memberCount} />
      <TextField control={control} {...FIELDS.description} />
    </>
  );
  const documents = (
    <>
      {rejected && rejected.documentUrls.length > 0 && (
        <>
          <Documents group={rejected} />
          <TicksField
            control={control}
            name="keptUrls"
            label="Keep"
            hint="Untick one to leave it out or replace it."
            choices={documentLabels(rejected)}
          />
        </>
      )}
      <PhotoField
        control={control}
        name="documents"
        label={rejected ? 'New documents' : 'Documents'}
        max={MAX_GROUP_DOCUMENTS}
        acceptsPdf
        hint="Such as a certificate of registration, or minutes."
      />
    </>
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
  const draft = useApplicationForm(rejected);
  const showMyGroups = (): void => navigation.popTo('MyGroups');

  return (
    <SteppedFormScreen
      title="Register a group"
      draft={draft}
      steps={stepsOf(draft, rejected)}
      otherAction={
        <Button
          title="Save draft"
          variant="outline"
          onPress={() => draft.save().then(showMyGroups)}
        />
      }
      submitTitle="Submit"
      onSubmit={({ unit, documents, original, changes: _, ...application }) =>
        draft.enqueue(
          applyForGroup(
            { ...application, unitId: unit.id, version: original?.version },
            documents,
            rejected?.id,
          ),
        )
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
