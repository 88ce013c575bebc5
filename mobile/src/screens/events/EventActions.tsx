import { checkInOpensAt, pointsForCheckIn, type CivicEvent } from '@townbell/contract/events';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useHasPassed } from '../../api/clock';
import { answerEvent, eventSubject, useQueuedAnswers } from '../../api/events';
import { useEnqueue, useHeldUpFor } from '../../api/queued';
import { Button, ButtonRow } from '../../components/ui/Button';
import { BellIcon, BellRingIcon, QrCodeIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Chevron, RowCard } from '../../components/ui/Row';
import { reminderTimes } from '../../reminders/sync';
import { useReminderPermission } from '../../reminders/use-reminders';
import { useAppNavigation } from '../../routing/routes';
import { useIsOnline } from '../../session/context';
import { RemindersOffHint } from './EventsScreen';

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

/** A position counts only if it arrives before the end, but a scan can arrive a day late. */
function ScanTooNotice({ event }: { event: CivicEvent }): ReactNode {
  const checkIns = useHeldUpFor(eventSubject(event.id)).filter(
    ({ kind }) => kind === 'event.checkIn',
  );
  const hasScan = checkIns.some(({ payload = {} }) => 'code' in payload);
  if (checkIns.length === 0 || hasScan) return null;
  return (
    <Notice
      tone="caution"
      text="Scan the QR code before you leave. A check-in by location counts only if it is sent before the event ends."
    />
  );
}

export function EventActions({ event }: { event: CivicEvent }): ReactNode {
  const navigation = useAppNavigation();
  const { isGoing, go, cancel } = useRsvp(event);
  const hasEnded = useHasPassed(event.endsAt);
  const isCheckInOpen = useHasPassed(checkInOpensAt(event).toISOString());
  const isOnline = useIsOnline();
  const points = pointsForCheckIn(event, useMe().id);
  const openCheckIn = (): void => navigation.navigate('CheckIn', { id: event.id });

  if (event.cancelledAt) return <Notice tone="bad" text="The coordinator cancelled this event." />;
  if (event.myStatus === 'checkedIn') {
    const earned = points > 0 ? `, and earned ${points} points` : '';
    return <Notice tone="good" text={`You are checked in${earned}.`} />;
  }
  if (hasEnded) {
    // With no signal the phone's clock may be wrong, so the server is left to decide.
    const link = isOnline ? undefined : { title: 'Still on? Check in', onPress: openCheckIn };
    return <Notice tone="plain" text="This event has ended." link={link} />;
  }
  return (
    <>
      <ScanTooNotice event={event} />
      <ButtonRow>
        {isGoing ? (
          <Button grow title="Cancel RSVP" variant="outline" onPress={cancel} />
        ) : (
          <Button grow title="RSVP" variant={isCheckInOpen ? 'outline' : 'primary'} onPress={go} />
        )}
        <Button
          grow
          title="Check in"
          icon={QrCodeIcon}
          variant={isCheckInOpen ? 'primary' : 'outline'}
          onPress={openCheckIn}
        />
      </ButtonRow>
    </>
  );
}

export function ReminderControl({ event }: { event: CivicEvent }): ReactNode {
  const { isGoing, go } = useRsvp(event);
  const { permission } = useReminderPermission();
  const [dayBefore, hourBefore] = reminderTimes(event.startsAt);
  const isWithinDay = useHasPassed(dayBefore.toISOString());
  const isTooLate = useHasPassed(hourBefore.toISOString());
  if (event.cancelledAt !== null || event.myStatus === 'checkedIn' || isTooLate) return null;
  if (permission === 'refused') return <RemindersOffHint />;
  if (isGoing && permission === 'granted')
    return (
      <RowCard
        icon={BellRingIcon}
        title="Reminders are on"
        caption={isWithinDay ? '1 hour before the start' : '24 hours and 1 hour before the start'}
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
