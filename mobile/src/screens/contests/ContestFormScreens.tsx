import {
  ContestDetails,
  OFFICES,
  REGISTERED_PARTIES,
  splitCodes,
  type Contest,
} from '@townbell/contract/contests';
import type { UnitRef } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import {
  useContest,
  useContestApi,
  useDeleteContest,
  useSetContestStatus,
} from '../../api/contests';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { type DraftOf } from '../../components/forms/use-draft-form';
import { useRecordForm } from '../../components/forms/use-record-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { Button, LinkButton } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Row';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { UnitSelector } from '../../components/units/UnitSelector';
import { contestTitle } from '../../format/contests';
import { daysFromToday, formatDay } from '../../format/times';
import { nameOf, whereIs } from '../../format/units';
import { useLeave, type RouteProps } from '../../routing/routes';

const ContestFields = ContestDetails.extend({
  // Named as the server names it, so that a refusal lands on it.
  unitIds: z
    .array(z.custom<UnitRef>())
    .transform((areas) => areas.map(({ id }) => id))
    .pipe(ContestDetails.shape.unitIds),
  parties: z.string().transform(splitCodes).pipe(ContestDetails.shape.parties),
});

function AreasField({ form: { control } }: Pick<DraftOf<typeof ContestFields>, 'form'>): ReactNode {
  const {
    field: { value: areas, onChange },
    fieldState,
  } = useController({ control, name: 'unitIds' });
  const without = (area: UnitRef): UnitRef[] => areas.filter(({ id }) => id !== area.id);
  return (
    <>
      <UnitSelector
        label="Add an area"
        hint="For a Senate seat, add each of its LGAs."
        error={fieldState.error?.message}
        value={null}
        onChange={(area) => onChange([...without(area), area])}
      />
      {areas.map((area) => (
        <RowCard
          key={area.id}
          title={nameOf(area)}
          caption={whereIs(area)}
          tail={<LinkButton title="Remove" onPress={() => onChange(without(area))} />}
        />
      ))}
    </>
  );
}

function StatusButton({ contest }: { contest: Contest }): ReactNode {
  const setStatus = useSetContestStatus(contest.id);
  return (
    <>
      {contest.status === 'open' ? (
        <ConfirmButton
          title="Close contest"
          variant="outline"
          question={`Close ${contestTitle(contest.name)}?`}
          consequence="It leaves every observer's result form until you reopen it. Queued results still arrive."
          answer="Yes, close it"
          onPress={() => setStatus('closed')}
        />
      ) : (
        <Button title="Reopen contest" variant="outline" onPress={() => setStatus('open')} />
      )}
      <Text variant="caption">
        This contest’s ID is {contest.id}. The operator needs it to export its evidence.
      </Text>
    </>
  );
}

function DeleteButton({ contest }: { contest: Contest }): ReactNode {
  const leave = useLeave();
  const deleteContest = useDeleteContest(contest.id);
  return (
    <ConfirmButton
      title="Delete contest"
      question={`Delete ${contestTitle(contest.name)}?`}
      consequence="This cannot be undone. A contest that has results cannot be deleted."
      answer="Yes, delete it"
      onPress={() => deleteContest().then(leave)}
    />
  );
}

function ContestForm({ contest }: { contest?: Contest }): ReactNode {
  const draft = useRecordForm(ContestFields, {
    record: contest,
    api: useContestApi(),
    valuesOf: (saved) => ({
      name: saved?.name ?? '',
      office: saved?.office ?? '',
      pollDate: saved?.pollDate ?? '',
      unitIds: saved?.units ?? [],
      parties: saved?.parties.join(', ') ?? REGISTERED_PARTIES,
    }),
    describe: (saved) => ({
      Name: saved.name,
      Office: saved.office ?? '',
      'Polling day': formatDay(saved.pollDate),
      Area: saved.units.map(nameOf).join(', '),
      Ballot: saved.parties.join(', '),
    }),
  });
  const offices = [...OFFICES, contest?.office ?? ''].filter(Boolean);
  const { control } = draft.form;
  return (
    <FormScreen
      title={contest ? 'Edit contest' : 'New contest'}
      draft={draft}
      submitTitle="Save contest"
      onSubmit={draft.saveRecord}
    >
      <TextField control={control} name="name" label="Name" placeholder="Senate: Lagos West" />
      <ChoiceField
        control={control}
        name="office"
        label="Office"
        choices={{ ...Object.fromEntries(offices.map((office) => [office, office])), '': 'Other' }}
      />
      <DateField control={control} name="pollDate" label="Polling day" mode="date" />
      <AreasField form={draft.form} />
      <TextField
        control={control}
        name="parties"
        label="Party codes"
        kind="paragraph"
        hint="In the order of the sheet, with commas between."
      />
      {contest && <StatusButton contest={contest} />}
      {contest && daysFromToday(contest.pollDate) > 0 && <DeleteButton contest={contest} />}
    </FormScreen>
  );
}

export const NewContestScreen = (): ReactNode => <ContestForm />;

export function EditContestScreen({ route }: RouteProps<'EditContest'>): ReactNode {
  return (
    <WithRecord title="Edit contest" read={useContest(route.params.id)}>
      {(contest) => <ContestForm contest={contest} />}
    </WithRecord>
  );
}
