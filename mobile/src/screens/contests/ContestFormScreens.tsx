import { ContestDetails, REGISTERED_PARTIES, type Contest } from '@townbell/contract/contests';
import type { UnitRef } from '@townbell/contract/places';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useContest, useSaveContest, useSetContestStatus } from '../../api/contests';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useDraftForm, type DraftOf } from '../../components/forms/use-draft-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { PlaceSelector } from '../../components/places/PlaceSelector';
import { Button, LinkButton } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { nameOf, whereIs } from '../../format/places';
import type { RouteProps } from '../../navigation/routes';

const ContestFields = ContestDetails.extend({
  // Named as the server names it, so that a refusal lands on it.
  unitIds: z
    .array(z.custom<UnitRef>())
    .transform((areas) => areas.map(({ id }) => id))
    .pipe(ContestDetails.shape.unitIds),
  parties: z
    .string()
    .transform((typed) => typed.split(/[\s,;]+/).filter(Boolean))
    .pipe(ContestDetails.shape.parties),
});

function AreasField({ form: { control } }: Pick<DraftOf<typeof ContestFields>, 'form'>): ReactNode {
  const {
    field: { value: areas, onChange },
    fieldState,
  } = useController({ control, name: 'unitIds' });
  const without = (area: UnitRef): UnitRef[] => areas.filter(({ id }) => id !== area.id);
  return (
    <>
      <PlaceSelector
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
  const isOpen = contest.status === 'open';
  return (
    <>
      <Button
        title={isOpen ? 'Close contest' : 'Reopen contest'}
        variant="outline"
        onPress={() => setStatus(isOpen ? 'closed' : 'open')}
      />
      <Text variant="caption">
        Closing takes it off the result form. Queued results still arrive. To export evidence, give
        the operator its number: {contest.id}.
      </Text>
    </>
  );
}

function ContestForm({ contest }: { contest?: Contest }): ReactNode {
  const draft = useDraftForm(ContestFields, {
    name: contest?.name ?? '',
    pollDate: contest?.pollDate ?? '',
    unitIds: contest?.units ?? [],
    parties: contest?.parties.join(', ') ?? REGISTERED_PARTIES,
  });
  const { control } = draft.form;
  return (
    <FormScreen
      title={contest ? 'Edit contest' : 'New contest'}
      draft={draft}
      submitTitle="Save contest"
      onSubmit={useSaveContest(contest?.id)}
    >
      <TextField control={control} name="name" label="Name" placeholder="Presidential" />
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
