import type { CivicEvent } from '@townbell/contract/events';
import type { ReactNode } from 'react';
import { answerEvent, useQueuedAnswers } from '../../api/events';
import { useEnqueue } from '../../api/queued';
import { Button, ButtonRow } from '../../components/ui/Button';
import { BellIcon, BellRingIcon, QrCodeIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Chevron, RowCard } from '../../components/ui/Row';
import { useAppNavigation } from '../../navigation/routes';
import { useReminderPermission } from '../../reminders/use-reminders';
import { RemindersOffHint } from './EventsScreen';

const hasEnded = (event: CivicEvent): boolean => Date.parse(event.endsAt) < Date.now();

function useRsvp(event: CivicEvent): {
  isGoing: boolean;
  go: () => Promise<void>;
  cancel: () => Promise<void>;
} {
  const enqueue = useEnqueue();
  const { ask } = useReminderPermission();
  const { myStatus } = useQueuedAnswers().get(event.id) ?? event;
  return {
    isGoing: myStatus === 'going',
    go: async () =>
      enqueue(answerEvent(event, { status: 'going', reminderSet: (await ask()) === 'granted' })),
    cancel: () => enqueue(answerEvent(event, { status: 'cancelled', reminderSet: false })),
  };
}

/** Check-in is offered at any hour: the phone's clock may be wrong, so the server decides. */
export function EventActions({ event }: { event: CivicEvent }): ReactNode {
  const navigation = useAppNavigation();
  const { isGoing, go, cancel } = useRsvp(event);
  if (event.cancelledAt) return <Notice tone="bad" text="The coordinator cancelled this event." />;
  if (event.myStatus === 'checkedIn')
    return <Notice tone="good" text={`You are checked in, and earned ${event.points} points.`} />;
  return (
    <ButtonRow>
      {isGoing ? (
        <Button grow title="Cancel RSVP" variant="outline" onPress={cancel} />
      ) : (
        <Button grow title="RSVP" onPress={go} />
      )}
      <Button
        grow
        title="Check in"
        icon={QrCodeIcon}
        variant={isGoing ? 'primary' : 'outline'}
        onPress={() => navigation.navigate('CheckIn', { id: event.id })}
      />
    </ButtonRow>
  );
}

export function ReminderControl({ event }: { event: CivicEvent }): ReactNode {
  const { isGoing, go } = useRsvp(event);
  const { permission } = useReminderPermission();
  if (event.cancelledAt !== null || event.myStatus === 'checkedIn' || hasEnded(event)) return null;
  if (permission === 'refused') return <RemindersOffHint />;
  if (isGoing && permission === 'granted')
    return (
      <RowCard
        icon={BellRingIcon}
        title="Reminders are on"
        caption="24 hours and 1 hour before the start"
      />
    );
  return (
    <RowCard
      icon={BellIcon}
      title="Add reminder"
      caption={isGoing ? undefined : 'This also says that you are going'}
      tail={<Chevron />}
      onPress={go}
    />
  );
}
