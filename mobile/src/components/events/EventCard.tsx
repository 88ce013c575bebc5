import { formatNumber } from '@townbell/contract/common';
import type { CivicEvent, EventType, Turnout } from '@townbell/contract/events';
import { formatInLagos } from '@townbell/contract/time';
import type { ReactNode } from 'react';
import { useHasPassed } from '../../api/clock';
import { eventSubject } from '../../api/events';
import { useQueuedFor } from '../../api/queued';
import { labelOf } from '../../format/labels';
import { formatMoment } from '../../format/times';
import { countOf, dotted } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';
import { QueuedPill } from '../outbox/QueuedPill';
import { Gradient } from '../ui/Gradient';
import { Pill, PillRow } from '../ui/Pill';
import { RowCard } from '../ui/Row';
import { Text } from '../ui/Text';
import { useDistanceTo } from './use-distance';

export const EVENT_TYPES: Record<EventType, string> = {
  rally: 'Rally',
  townHall: 'Town hall',
  civic: 'Civic event',
};

export const describeTurnout = ({ rsvps, checkedIn }: Turnout): string =>
  dotted(countOf(rsvps, 'RSVP'), `${formatNumber(checkedIn)} checked in`);

export function DateTile({ time }: { time: string }): ReactNode {
  return (
    <Gradient className="h-14 w-14 items-center justify-center rounded-md">
      <Text variant="title" color="card" allowFontScaling={false}>
        {formatInLagos(time, 'd')}
      </Text>
      <Text variant="tiny" color="accent" allowFontScaling={false}>
        {formatInLagos(time, 'MMM').toUpperCase()}
      </Text>
    </Gradient>
  );
}

export function EventPills({
  event,
  children,
}: {
  event: CivicEvent;
  children?: ReactNode;
}): ReactNode {
  const hasStarted = useHasPassed(event.startsAt);
  const hasEnded = useHasPassed(event.endsAt);
  if (event.cancelledAt) return <Pill tone="bad" label="Cancelled" />;
  return (
    <PillRow>
      <Pill tone="plain" label={labelOf(EVENT_TYPES, event.type)} />
      {hasStarted && !hasEnded && <Pill tone="accent" label="On now" />}
      {hasEnded && <Pill tone="plain" label="Ended" />}
      {!hasEnded && event.myStatus === 'going' && <Pill tone="good" label="Going" />}
      {event.myStatus === 'checkedIn' && <Pill tone="good" label="Checked in" />}
      {!hasEnded && event.hasMoved && <Pill tone="caution" label="Time or place changed" />}
      {children}
    </PillRow>
  );
}

export function EventCard({
  event,
  turnout,
  children,
}: {
  event: CivicEvent;
  turnout?: Turnout;
  children?: ReactNode;
}): ReactNode {
  const navigation = useAppNavigation();
  const queued = useQueuedFor(eventSubject(event.id)).at(-1);
  const distance = useDistanceTo(event);
  const hasEnded = useHasPassed(event.endsAt);
  // The tile has no year, and a past event may be from any.
  const start = hasEnded
    ? formatMoment(event.startsAt)
    : formatInLagos(event.startsAt, 'EEE HH:mm');
  return (
    <RowCard
      lead={<DateTile time={event.startsAt} />}
      title={event.title}
      caption={dotted(start, event.venue)}
      onPress={() => navigation.navigate('EventDetail', { id: event.id })}
    >
      {children}
      {turnout && (
        <Text variant="label" color="brand">
          {describeTurnout(turnout)}
        </Text>
      )}
      <EventPills event={event}>
        {distance && !hasEnded ? <Pill tone="plain" label={distance} /> : null}
        {queued && <QueuedPill item={queued} />}
      </EventPills>
    </RowCard>
  );
}
