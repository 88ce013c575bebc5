import { arithmeticFaults, describeFaults } from '@townbell/contract/figures';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { PhotoField } from '../../components/forms/PhotoField';
import type { Form } from '../../components/forms/use-submit';
import { PhotoTile } from '../../components/photos/PhotoTile';
import { FiguresTable } from '../../components/reports/FiguresTable';
import { Heading } from '../../components/ui/Heading';
import { Notice } from '../../components/ui/Notice';
import { Problem } from '../../components/ui/ScrollArea';
import { Text } from '../../components/ui/Text';
import { CountFields, PartyFields } from './FigureFields';
import { MoveSheetButton } from './MoveSheetButton';
import {
  figuresBehind,
  figuresOf,
  isConfirmed,
  type FaultyField,
  type TypedResult,
} from './result-form';
import { SheetHeading } from './SheetHeading';

interface Props {
  form: Form<TypedResult, TypedResult>;
}

/** Everything typed so far, kept current as it changes. */
export function useTyped({ control, getValues }: Props['form']): TypedResult {
  useWatch({ control });
  return getValues();
}

/** Beside an arithmetic error: the way on for a sheet that really is wrong. */
function IrregularOffer({ form, field }: Props & { field: FaultyField }): ReactNode {
  const typed = useTyped(form);
  const { errors } = useFormState({ control: form.control });

  if (!arithmeticFaults(figuresOf(typed))[field]) return null;
  if (isConfirmed(field, typed))
    return (
      <Notice tone="note" text="Go on copying the sheet as it is. It will be sent as irregular." />
    );
  if (!errors[field]) return null;
  return (
    <Problem message={errors[field].message} className="gap-3">
      {field === 'votes' && <Text color="bad">{errors.votes?.message}</Text>}
      <Notice
        tone="caution"
        text="Does the sheet really say this?"
        link={{
          title: 'Yes, send it as irregular',
          onPress: () => form.setValue(`confirmed.${field}`, figuresBehind(field, typed)),
        }}
      />
    </Problem>
  );
}

export function CountsStep({ form, mayMove }: Props & { mayMove: boolean }): ReactNode {
  const { contest, unit } = useTyped(form);
  return (
    <>
      <SheetHeading contestName={contest.name} unit={unit} />
      {mayMove && <MoveSheetButton form={form} />}
      <CountFields
        form={form}
        afterAccredited={<IrregularOffer form={form} field="accredited" />}
      />
    </>
  );
}

export function VotesStep({ form }: Props): ReactNode {
  return (
    <>
      <Heading title="Votes for each party" />
      <Text variant="caption">NIL or a dash counts as 0.</Text>
      <PartyFields form={form} parties={useTyped(form).contest.parties} />
      <IrregularOffer form={form} field="votes" />
    </>
  );
}

export function PhotoStep({ form }: Props): ReactNode {
  const { sentPhoto, photos } = useTyped(form);
  const keepsPhoto = sentPhoto && photos.length === 0;
  return (
    <>
      <Heading title={keepsPhoto ? 'The photo that you sent' : 'Photograph the sheet'} />
      {keepsPhoto && <PhotoTile source={sentPhoto.url} label="the sheet" />}
      <PhotoField
        control={form.control}
        name="photos"
        label={keepsPhoto ? 'A new photo (optional)' : 'Result sheet'}
        max={1}
        hint="Get all four corners in, with no glare. Tap the photo to check that each figure can be read."
      />
    </>
  );
}

/** A sheet as it is about to be sent, or as it waits in the outbox. */
export function TypedSheet({
  typed,
  children,
}: {
  typed: TypedResult;
  children?: ReactNode;
}): ReactNode {
  const photo = typed.photos[0] ?? typed.sentPhoto?.url;
  const figures = figuresOf(typed);
  const faults = describeFaults(figures);
  return (
    <>
      <SheetHeading contestName={typed.contest.name} unit={typed.unit}>
        {children}
      </SheetHeading>
      {faults ? (
        <Notice tone="caution" text={`${faults} Officers will see it, but it is not tallied.`} />
      ) : null}
      <FiguresTable figures={figures} />
      {photo && <PhotoTile large source={photo} label="the sheet" />}
    </>
  );
}
