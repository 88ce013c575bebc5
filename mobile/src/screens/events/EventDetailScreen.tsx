import { isInScope } from '@townbell/contract/accounts';
import { checkInOpensAt, pointsForCheckIn, type CivicEvent } from '@townbell/contract/events';
import { lagosDay } from '@townbell/contract/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../api/accounts';
import { useHasPassed } from '../../api/clock';
import { eventSubject, useCivicEvent } from '../../api/events';
import { useQueuedFor } from '../../api/queued';
import { DateTile, EventPills } from '../../components/events/EventCard';
import { useDistanceTo } from '../../components/events/use-distance';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Facts } from '../../components/ui/Facts';
import { NavigationIcon, Share2Icon } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { formatClock, formatMoment } from '../../format/times';
import { fullNameOf } from '../../format/units';
import { dotted } from '../../format/words';
import type { RouteProps } from '../../routing/routes';
import { useDevice } from '../../session/context';
import { CoordinatorTools, DoorTools } from './CoordinatorTools';
import { EventActions, ReminderControl } from './EventActions';

function formatSpan({ startsAt, endsAt }: CivicEvent): string {
  const end = lagosDay(startsAt) === lagosDay(endsAt) ? formatClock(endsAt) : formatMoment(endsAt);
  return `${formatMoment(startsAt)} to ${end}`;
}

function DirectionsAndShare({ event }: { event: CivicEvent }): ReactNode {
  const { handoff } = useDevice();
  const { title, venue, lat, lng } = event;
  return (
    <ButtonRow>
      <Button
        grow
        title="Directions"
        variant="outline"
        icon={NavigationIcon}
        onPress={() => handoff.openDirections({ lat, lng })}
      />
      <Button
        grow
        title="Share"
        variant="outline"
        icon={Share2Icon}
        onPress={() => handoff.shareText(`${title}\n${formatSpan(event)}\n${venue}`)}
      />
    </ButtonRow>
  );
}

function describePoints(event: CivicEvent, userId: string): string {
  const points = pointsForCheckIn(event, userId);
  if (points === 0) return 'None for you, as you made this event';
  return `${points} for checking in`;
}

function About({ event }: { event: CivicEvent }): ReactNode {
  const me = useMe();
  const opensAt = checkInOpensAt(event).toISOString();
  const mayRun = isInScope(me, event.unit);
  // Once people are arriving, the code and the list come before the description.
  const hasOpened = useHasPassed(opensAt);
  const doorTools = mayRun && <DoorTools event={event} />;
  const hasEnded = useHasPassed(event.endsAt);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <DateTile time={event.startsAt} />
        <Text role="heading" variant="headline" className="flex-1">
          {event.title}
        </Text>
      </View>
      <EventPills event={event} />
      <QueuedCards items={useQueuedFor(eventSubject(event.id))} />
      {hasOpened && doorTools}
      {event.description ? <Text selectable>{event.description}</Text> : null}
      <Facts
        facts={{
          When: formatSpan(event),
          'Check-in': !hasOpened && !event.cancelledAt && `From ${formatClock(opensAt)}`,
          Venue: dotted(event.venue, useDistanceTo(event)),
          For: fullNameOf(event.unit),
          Points: !event.cancelledAt && describePoints(event, me.id),
        }}
      />
      {!event.cancelledAt && !hasEnded && <DirectionsAndShare event={event} />}
      <ReminderControl event={event} />
      {mayRun && <CoordinatorTools event={event}>{!hasOpened && doorTools}</CoordinatorTools>}
    </>
  );
}

export function EventDetailScreen({ route }: RouteProps<'EventDetail'>): ReactNode {
  return (
    <DetailScreen
      title="Event"
      read={useCivicEvent(route.params.id)}
      footer={(event) => <EventActions event={event} />}
    >
      {(event) => <About event={event} />}
    </DetailScreen>
  );
}
