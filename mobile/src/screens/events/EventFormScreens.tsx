import { organisedArea } from '@townbell/contract/accounts';
import { EventFields, requireEndAfterStart, type CivicEvent } from '@townbell/contract/events';
import { readPosition, type Position } from '@townbell/contract/positions';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useMe } from '../../api/accounts';
import { createEvent, useCivicEvent, useEventTools } from '../../api/events';
import { EVENT_TYPES } from '../../components/events/EventCard';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { chosenPlace, PlaceField } from '../../components/forms/PlaceField';
import { TextField } from '../../components/forms/TextField';
import { useDraftForm, type DraftOf } from '../../components/forms/use-draft-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { LocateButton } from '../../components/LocateButton';
import { formatPosition } from '../../format/places';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';

const EventForm = EventFields.extend({
  unit: chosenPlace('Choose an area.'),
  position: z
    .string()
    .transform(readPosition)
    .pipe(
      z.custom<Position>(Boolean, 'Use your location, or paste coordinates like 6.6018, 3.3515.'),
    ),
}).superRefine(requireEndAfterStart);

function Fields({ form }: Pick<DraftOf<typeof EventForm>, 'form'>): ReactNode {
  const { control, setValue } = form;
  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <ChoiceField control={control} name="type" label="Type" choices={EVENT_TYPES} />
      <DateField control={control} name="startsAt" label="Starts" hint="Lagos time." />
      <DateField control={control} name="endsAt" label="Ends" />
      <TextField control={control} name="venue" label="Venue" />
      <TextField
        control={control}
        name="position"
        label="Coordinates"
        placeholder="6.6018, 3.3515"
        hint="Paste them from a maps app, or use your location if you are at the venue."
      />
      <LocateButton
        title="Use my location"
        alternative="Paste the coordinates instead."
        onLocated={(fix) => setValue('position', formatPosition(fix), { shouldValidate: true })}
      />
    </>
  );
}

export function NewEventScreen(): ReactNode {
  const navigation = useAppNavigation();
  const area = organisedArea(useMe()) ?? undefined;
  const draft = useDraftForm(EventForm, {
    unit: area,
    title: '',
    startsAt: '',
    endsAt: '',
    venue: '',
    position: '',
  });
  return (
    <FormScreen
      title="New event"
      draft={draft}
      submitTitle="Post event"
      onSubmit={({ unit, position, ...fields }) =>
        draft.enqueue(createEvent({ ...fields, ...position, unitId: unit.id }))
      }
      onDone={() => navigation.popTo('ManageEvents')}
    >
      <PlaceField control={draft.form.control} name="unit" label="Area" within={area} />
      <Fields form={draft.form} />
    </FormScreen>
  );
}

function EditEventForm({ event }: { event: CivicEvent }): ReactNode {
  const { edit } = useEventTools(event.id);
  const draft = useDraftForm(EventForm, { ...event, position: formatPosition(event) });

  function save({ position, ...fields }: z.output<typeof EventForm>): Promise<CivicEvent> {
    // The form shows rounded coordinates, and rounding is no reason to tell members that it moved.
    const { lat, lng } = formatPosition(position) === formatPosition(event) ? event : position;
    return edit({ ...fields, lat, lng });
  }

  return (
    <FormScreen title="Edit event" draft={draft} submitTitle="Save changes" onSubmit={save}>
      <Fields form={draft.form} />
    </FormScreen>
  );
}

export function EditEventScreen({ route }: RouteProps<'EditEvent'>): ReactNode {
  return (
    <WithRecord title="Edit event" read={useCivicEvent(route.params.id)}>
      {(event) => <EditEventForm event={event} />}
    </WithRecord>
  );
}
