import type { ReactNode } from 'react';
import { useEvents } from '../../api/events';
import { useQueued } from '../../api/queued';
import { EventCard } from '../../components/events/EventCard';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { Button } from '../../components/ui/Button';
import { CalendarDaysIcon, PlusIcon } from '../../components/ui/icons';
import { useAppNavigation } from '../../routing/routes';

export function ManageEventsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const newEvents = useQueued((item) => item.kind === 'event.create');
  return (
    <Screen
      title="Manage events"
      footer={
        <Button title="New event" icon={PlusIcon} onPress={() => navigation.navigate('NewEvent')} />
      }
    >
      <List
        read={useEvents('managed')}
        header={newEvents.length > 0 && <QueuedCards items={newEvents} />}
        empty={{
          icon: CalendarDaysIcon,
          title: 'No upcoming events',
          hint: 'Plan one for your area.',
        }}
        renderItem={(event) => <EventCard event={event} />}
      />
    </Screen>
  );
}
