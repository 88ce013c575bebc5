import { isInScope } from '@townbell/contract/accounts';
import { pointsForCheckIn, type CivicEvent } from '@townbell/contract/events';
import { lagosDay } from '@townbell/contract/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../api/accounts';
import { useHasPassed } from '../../api/clock';
import { eventSubject, useCancelEvent, useCivicEvent } from '../../api/events';
import { useQueuedFor } from '../../api/queued';
import { DateTile, EventPills } from '../../components/events/EventCard';
import { useDistanceTo } from '../../components/events/use-distance';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Facts } from '../../components/ui/Facts';
import { Heading } from '../../components/ui/Heading';
import {
  NavigationIcon,
  PencilIcon,
  QrCodeIcon,
  Share2Icon,
  UsersIcon,
} from '../../components/ui/icons';
import { Chevron, RowCard } from '../../components/ui/Row';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { formatClock, formatMoment } from '../../format/times';
import { fullNameOf } from '../../format/units';
import { dotted } from '../../format/words';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { useDevice } from '../../session/context';
import { EventActions, ReminderControl } from './EventActions';

function formatSpan({ startsAt, endsAt }: CivicEvent): string {
  const end = lagosDay(startsAt) === lagosDay(endsAt) ? formatClock(endsAt) : formatMoment(endsAt);
  return `${formatMoment(startsAt)} to ${end}`;
}

function CoordinatorTools({ event }: { event: CivicEvent }): ReactNode {
  const { id, unit, cancelledAt, endsAt } = event;
  const navigation = useAppNavigation();
  const cancel = useCancelEvent(id);
  const hasEnded = useHasPassed(endsAt);
  if (!isInScope(useMe(), unit) || cancelledAt) return null;
  return (
    <>
      <Heading title="Run this event" />
      <RowCard
        icon={QrCodeIcon}
        title="Show check-in code"
        tail={<Chevron />}
        onPress={() => navigation.navigate('CheckInCode', { id })}
      />
      <RowCard
        icon={UsersIcon}
        title="Attendance"
        tail={<Chevron />}
        onPress={() => navigation.navigate('Attendance', { id })}
      />
      <ButtonRow>
        <Button
          grow
          title="Edit event"
          variant="outline"
          icon={PencilIcon}
          onPress={() => navigation.navigate('EditEvent', { id })}
        />
        {!hasEnded && (
          <ConfirmButton
            grow
            title="Cancel event"
            question="Cancel this event?"
            consequence="Those who are going will see that it is off. This cannot be undone."
            answer="Yes, cancel it"
            onPress={cancel}
          />
        )}
      </ButtonRow>
    </>
  );
}

function About({ event }: { event: CivicEvent }): ReactNode {
  const { handoff } = useDevice();
  const { title, venue, lat, lng } = event;
  const points = pointsForCheckIn(event, useMe().id);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <DateTile time={event.startsAt} />
        <Text role="heading" variant="headline" className="flex-1">
          {title}
        </Text>
      </View>
      <EventPills event={event} />
      <QueuedCards items={useQueuedFor(eventSubject(event.id))} />
      <Facts
        facts={{
          When: formatSpan(event),
          Venue: dotted(venue, useDistanceTo(event)),
          For: fullNameOf(event.unit),
          Points: points > 0 ? `${points} for checking in` : 'None for you, as you made this event',
        }}
      />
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
      <ReminderControl event={event} />
      <CoordinatorTools event={event} />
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
