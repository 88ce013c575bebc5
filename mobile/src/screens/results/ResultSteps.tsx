import type { Contest } from '@townbell/contract/contests';
import { arithmeticFaults } from '@townbell/contract/figures';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import { useOpenContests } from '../../api/contests';
import { useField } from '../../components/forms/field';
import { PhotoField } from '../../components/forms/PhotoField';
import { PlaceField } from '../../components/forms/PlaceField';
import { TextField } from '../../components/forms/TextField';
import { Loaded } from '../../components/layout/Loaded';
import { PhotoTile } from '../../components/photos/PhotoTile';
import { FiguresTable } from '../../components/reports/FiguresTable';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { byId } from '../../components/ui/choices';
import { EmptyState } from '../../components/ui/EmptyState';
import { Heading } from '../../components/ui/Heading';
import { VoteIcon } from '../../components/ui/icons';
import { Labelled } from '../../components/ui/Labelled';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { nameOf, whereIs } from '../../format/places';
import { figuresOf, type ResultDraft, type ResultForm, type TypedResult } from './result-form';

interface Props {
  form: ResultDraft['form'];
}

/** Everything typed so far, kept current as it changes. */
function useTyped({ control, getValues }: Props['form']): TypedResult {
  useWatch({ control });
  return getValues();
}

export function ContestStep({ form: { control } }: Props): ReactNode {
  const { value, onChange, error } = useField<
    Contest | null,
    TypedResult,
    z.output<typeof ResultForm>
  >({ control, name: 'contest' });
  return (
    <Loaded read={useOpenContests()}>
      {(contests) =>
        contests.length === 0 && !value ? (
          <EmptyState
            icon={VoteIcon}
            title="No contest is open"
            hint="Contests appear here before polling day. Open the app with signal beforehand to get them."
          />
        ) : (
          <>
            <Heading title="Which sheet is this?" />
            <Labelled label="Contest" error={error}>
              <Chips
                choices={byId(contests)}
                value={value?.id}
                onChange={(id) => onChange(contests.find((contest) => contest.id === id) ?? null)}
              />
            </Labelled>
            <PlaceField
              control={control}
              name="unit"
              label="Polling unit"
              levels={['pu']}
              hint="Check that this code and name are the ones on the sheet."
            />
          </>
        )
      }
    </Loaded>
  );
}

function SheetCard({ form }: Props): ReactNode {
  const { contest, unit } = form.getValues();
  if (!contest || !unit) return null;
  return (
    <Card>
      <Pill tone="brand" label={contest.name} />
      <Row title={nameOf(unit)} caption={whereIs(unit)} />
    </Card>
  );
}

/** Beside an arithmetic error: the way on for a sheet that really is wrong. */
function IncidentOffer({ form, field }: Props & { field: 'accredited' | 'votes' }): ReactNode {
  const typed = useTyped(form);
  const { errors } = useFormState({ control: form.control });
  if (!arithmeticFaults(figuresOf(typed))[field]) return null;
  if (typed.isAsWritten)
    return (
      <Notice
        tone="note"
        text="Go on copying the sheet as it is. It will be sent as an incident."
      />
    );
  if (!errors[field]) return null;
  return (
    <>
      {field === 'votes' && <Text color="bad">{errors.votes?.message}</Text>}
      <Notice
        tone="caution"
        text="Does the sheet really say this?"
        link={{
          title: 'Report it as an incident',
          onPress: () => form.setValue('isAsWritten', true),
        }}
      />
    </>
  );
}

export function CountsStep({ form }: Props): ReactNode {
  const { control, setFocus } = form;
  return (
    <>
      <SheetCard form={form} />
      <Heading title="Copy the figures from the sheet" />
      <TextField
        control={control}
        name="registered"
        label="Registered voters"
        kind="number"
        onNext={() => setFocus('accredited')}
      />
      <TextField
        control={control}
        name="accredited"
        label="Accredited voters"
        kind="number"
        onNext={() => setFocus('rejected')}
      />
      <IncidentOffer form={form} field="accredited" />
      <TextField control={control} name="rejected" label="Rejected ballots" kind="number" />
    </>
  );
}

function RestAreZero({ form }: Props): ReactNode {
  const { contest, parties } = useTyped(form);
  const blanks = contest?.parties.filter((party) => !parties[party]?.trim()) ?? [];
  if (blanks.length === 0) return null;
  return (
    <Button
      title="The rest are 0"
      variant="outline"
      onPress={() => blanks.forEach((party) => form.setValue(`parties.${party}`, '0'))}
    />
  );
}

export function VotesStep({ form }: Props): ReactNode {
  const parties = form.getValues('contest')?.parties ?? [];
  return (
    <>
      <Heading title="Votes for each party" />
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {parties.map((party, index) => {
          const next = parties[index + 1];
          return (
            <View key={party} className="w-[48%]">
              <TextField
                control={form.control}
                name={`parties.${party}`}
                label={party}
                kind="number"
                onNext={next ? () => form.setFocus(`parties.${next}`) : undefined}
              />
            </View>
          );
        })}
      </View>
      <RestAreZero form={form} />
      <IncidentOffer form={form} field="votes" />
    </>
  );
}

export function PhotoStep({ form }: Props): ReactNode {
  return (
    <>
      <Heading title="Photograph the sheet" />
      <PhotoField
        control={form.control}
        name="photos"
        label="Result sheet"
        max={1}
        hint="Get all four corners in, with no glare. Tap the photo to check that each figure can be read."
      />
    </>
  );
}

export function LastLookStep({ form }: Props): ReactNode {
  const typed = form.getValues();
  const [sheet] = typed.photos;
  return (
    <>
      <SheetCard form={form} />
      {sheet && <PhotoTile large source={sheet} label="the sheet" />}
      <FiguresTable figures={figuresOf(typed)} />
      <Notice
        tone="note"
        text="Check each figure against the sheet. Once sent it cannot be changed, and a correction is a new submission."
      />
    </>
  );
}
