import { scopeOf } from '@townbell/contract/accounts';
import {
  END_HAS_PASSED,
  EventFields,
  requireEndAfterStart,
  type CivicEvent,
} from '@townbell/contract/events';
import { TypedPosition } from '@townbell/contract/typed-positions';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useMe } from '../../api/accounts';
import { createEvent, useCivicEvent, useEventApi } from '../../api/events';
import { EVENT_TYPES } from '../../components/events/EventCard';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import type { Description } from '../../components/forms/stale-edits';
import { TextField } from '../../components/forms/TextField';
import { requiredUnit, UnitField } from '../../components/forms/UnitField';
import { useDraftForm, type DraftOf } from '../../components/forms/use-draft-form';
import { useRecordForm } from '../../components/forms/use-record-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { LocateButton } from '../../components/LocateButton';
import { Button } from '../../components/ui/Button';
import { NavigationIcon } from '../../components/ui/icons';
import { labelOf } from '../../format/labels';
import { formatMoment } from '../../format/times';
import { formatPosition } from '../../format/units';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { useDevice, useUserSession } from '../../session/context';
import { endFor } from './event-times';

const EventForm = EventFields.extend({
  unit: requiredUnit('Choose an area.'),
  position: TypedPosition,
}).superRefine(requireEndAfterStart);

/** A new event is queued, so the server's own check would come only after the form had closed. */
function useEventForm(): typeof EventForm {
  const { clock } = useUserSession();
  return EventForm.refine(({ endsAt }) => !clock.hasPassed(endsAt), {
    path: ['endsAt'],
    error: END_HAS_PASSED,
  });
}

function Fields({ form }: Pick<DraftOf<typeof EventForm>, 'form'>): ReactNode {
  const { clearErrors, control, getValues, setValue, trigger } = form;
  const { handoff } = useDevice();

  function moveEnd(newStart: string): void {
    setValue('endsAt', endFor(newStart, getValues()), { shouldDirty: true });
    clearErrors('endsAt');
  }

  async function showOnMap(): Promise<void> {
    if (await trigger('position'))
      await handoff.showPlace(TypedPosition.parse(getValues('position')));
  }

  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <ChoiceField control={control} name="type" label="Type" choices={EVENT_TYPES} />
      <DateField
        control={control}
        name="startsAt"
        label="Starts"
        hint="Lagos time."
        onPick={moveEnd}
      />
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
      <Button
        title="Check it on a map"
        variant="outline"
        icon={NavigationIcon}
        onPress={showOnMap}
      />
      <TextField
        control={control}
        name="description"
        label="Description (optional)"
        kind="paragraph"
        hint="Say what will happen, and what to bring."
      />
    </>
  );
}

const valuesOf = (event: CivicEvent): z.input<typeof EventForm> => ({
  unit: event.unit,
  title: event.title,
  type: event.type,
  startsAt: event.startsAt,
  endsAt: event.endsAt,
  venue: event.venue,
  position: formatPosition(event),
  description: event.description,
});

/** A copy starts with all but the original's times. */
function NewEventForm({ original }: { original?: CivicEvent }): ReactNode {
  const navigation = useAppNavigation();
  const area = scopeOf(useMe()) ?? undefined;
  const draft = useDraftForm(useEventForm(), {
    unit: area,
    title: '',
    venue: '',
    position: '',
    description: '',
    ...(original && valuesOf(original)),
    startsAt: '',
    endsAt: '',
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
      <UnitField control={draft.form.control} name="unit" label="Area" within={area} />
      <Fields form={draft.form} />
    </FormScreen>
  );
}

export const NewEventScreen = (): ReactNode => <NewEventForm />;

export function CopyEventScreen({ route }: RouteProps<'CopyEvent'>): ReactNode {
  return (
    <WithRecord title="New event" read={useCivicEvent(route.params.id)}>
      {(event) => <NewEventForm original={event} />}
    </WithRecord>
  );
}

const describe = (event: CivicEvent): Description => ({
  Title: event.title,
  Type: labelOf(EVENT_TYPES, event.type),
  Start: formatMoment(event.startsAt),
  End: formatMoment(event.endsAt),
  Venue: event.venue,
  Position: formatPosition(event),
  Description: event.description,
});

function EditEventForm({ event }: { event: CivicEvent }): ReactNode {
  const draft = useRecordForm(useEventForm(), {
    record: event,
    api: useEventApi(),
    valuesOf: (saved: CivicEvent = event) => valuesOf(saved),
    describe,
  });

  function save({ position, ...fields }: z.output<typeof EventForm>): Promise<CivicEvent> {
    // The form shows rounded coordinates, and rounding is no reason to tell users that it moved.
    const { lat, lng } = formatPosition(position) === formatPosition(event) ? event : position;
    return draft.saveRecord({ ...EventFields.parse(fields), lat, lng });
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
