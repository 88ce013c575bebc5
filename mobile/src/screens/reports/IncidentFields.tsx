import type { User } from '@townbell/contract/accounts';
import {
  Description,
  IncidentDetails,
  MAX_INCIDENT_PHOTOS,
  WORDS_ADVICE,
} from '@townbell/contract/incidents';
import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { z } from 'zod';
import { useField, type FieldProps } from '../../components/forms/field';
import { KeptFiles, PhotoField } from '../../components/forms/PhotoField';
import { TextField } from '../../components/forms/TextField';
import { requiredUnit, UnitField } from '../../components/forms/UnitField';
import { LocateButton } from '../../components/LocateButton';
import { LinkButton } from '../../components/ui/Button';
import { LocateFixedIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { RowCard } from '../../components/ui/Row';
import { formatPosition } from '../../format/units';

const WordsAndPhotos = z.object({ description: Description, photos: KeptFiles });

/** What both kinds of incident ask for. */
export const IncidentForm = WordsAndPhotos.extend({
  unit: requiredUnit('Choose a polling unit.'),
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  addressText: IncidentDetails.shape.addressText,
}).refine(({ description, photos }) => description || photos.length > 0, {
  path: ['description'],
  error: WORDS_ADVICE,
  // Checked even while other fields are wrong, so that all the errors show at once.
  when: ({ value }) => WordsAndPhotos.safeParse(value).success,
});
type Common = z.input<typeof IncidentForm>;

export const blankIncident = (me: User): Common => ({
  description: '',
  photos: [],
  unit: me.homeUnit,
  position: null,
  addressText: '',
});

export function EmergencyNotice(): ReactNode {
  return (
    <Notice
      tone="caution"
      text="This is not an emergency service. If anyone is in danger, get to safety and call 112."
    />
  );
}

export function IncidentFields<Values extends Common, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const field = (name: keyof Common, label: string): FieldProps<Values, Output> => ({
    control,
    name: name as Path<Values>,
    label,
  });
  const position = useField<Common['position'], Values, Output>(field('position', 'Location'));

  return (
    <>
      <TextField
        {...field('description', 'Description')}
        kind="paragraph"
        hint="Say what you saw, or just add a photo. Leave out your own name."
      />
      <PhotoField
        {...field('photos', 'Photos')}
        max={MAX_INCIDENT_PHOTOS}
        hint="Only if it is safe. Hidden details such as GPS are removed."
      />
      <UnitField {...field('unit', 'Nearest polling unit')} levels={['pu']} />
      {position.value ? (
        <RowCard
          icon={LocateFixedIcon}
          title="Location added"
          caption={formatPosition(position.value)}
          tail={<LinkButton title="Remove" onPress={() => position.onChange(null)} />}
        />
      ) : (
        <LocateButton
          title="Use my location"
          alternative="Type the address instead."
          onLocated={({ lat, lng }) => position.onChange({ lat, lng })}
        />
      )}
      <TextField {...field('addressText', 'Address or landmark')} />
    </>
  );
}
