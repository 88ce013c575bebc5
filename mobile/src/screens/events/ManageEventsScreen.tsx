import type { ReactNode } from 'react';
import { useManagedEvents } from '../../api/events';
import { useQueued } from '../../api/queued';
import { EventCard } from '../../components/events/EventCard';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { Button } from '../../components/ui/Button';
import { CalendarDaysIcon, PlusIcon } from '../../components/ui/icons';
import { Segments } from '../../components/ui/Segments';
import { PlaceInScope } from '../../components/units/PlaceInScope';
import { useAppNavigation, type RouteProps } from '../../routing/routes';

const PERIODS = { current: 'Current', past: 'Past and cancelled' };

const EMPTY = {
  current: { title: 'No upcoming events', hint: 'Plan one for your area.' },
  past: { title: 'No past events', hint: 'Events stay here once they end, and can be copied.' },
};

export function ManageEventsScreen({ route }: RouteProps<'ManageEvents'>): ReactNode {
  const navigation = useAppNavigation();
  // A parameter, so that posting a copy of a past event comes back to the current ones.
  const period = route.params?.period ?? 'current';
  const newEvents = useQueued((item) => item.kind === 'event.create');
  const header = (
    <>
      <Segments
        choices={PERIODS}
        value={period}
        onChange={(chosen) => navigation.setParams({ period: chosen })}
      />
      <QueuedCards items={newEvents} />
    </>
  );

  return (
    <Screen
      title="Manage events"
      footer={
        <Button title="New event" icon={PlusIcon} onPress={() => navigation.navigate('NewEvent')} />
      }
    >
      <List
        read={useManagedEvents(period === 'past' ? 'managedPast' : 'managed')}
        header={header}
        empty={{ icon: CalendarDaysIcon, ...EMPTY[period] }}
        renderItem={(event) => (
          <EventCard event={event} turnout={event.turnout}>
            <PlaceInScope unit={event.unit} />
          </EventCard>
        )}
      />
    </Screen>
  );
}
