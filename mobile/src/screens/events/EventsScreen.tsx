import { scopeOf } from '@townbell/contract/accounts';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useEvents } from '../../api/events';
import { EventCard } from '../../components/events/EventCard';
import { useOwnPosition } from '../../components/events/use-distance';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { LinkButton } from '../../components/ui/Button';
import { CalendarDaysIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Segments } from '../../components/ui/Segments';
import { useReminderPermission } from '../../reminders/use-reminders';
import { useAppNavigation } from '../../routing/routes';
import { useDevice } from '../../session/context';

const VIEWS = { nearby: 'Upcoming', past: 'Past' };

const EMPTY = {
  nearby: { title: 'No upcoming events', hint: 'Rallies and town halls in your area appear here.' },
  past: { title: 'No past events', hint: 'Events move here once they end.' },
};

export function RemindersOffHint(): ReactNode {
  const { handoff } = useDevice();
  if (useReminderPermission().permission !== 'refused') return null;
  return (
    <Notice
      tone="caution"
      text="Notifications are off, so you will get no reminders."
      link={{ title: 'Open Settings', onPress: handoff.openSettings }}
    />
  );
}

export function EventsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isCoordinating = scopeOf(useMe()) !== null;
  const [view, setView] = useState<keyof typeof VIEWS>('nearby');
  const events = useEvents(view);
  const { isUnasked, ask } = useOwnPosition();
  const header = (
    <>
      <Segments choices={VIEWS} value={view} onChange={setView} />
      <RemindersOffHint />
      {view === 'nearby' && isUnasked && Boolean(events.data?.length) && (
        <Notice
          tone="brand"
          text="Your phone can work out how far each event is."
          link={{ title: 'Show distances', onPress: ask }}
        />
      )}
    </>
  );

  return (
    <Screen
      isTab
      title="Events"
      action={
        isCoordinating && (
          <LinkButton title="New event" onPress={() => navigation.navigate('NewEvent')} />
        )
      }
    >
      <List
        read={events}
        header={header}
        empty={{ icon: CalendarDaysIcon, ...EMPTY[view] }}
        renderItem={(event) => <EventCard event={event} />}
      />
    </Screen>
  );
}
