import type { CivicEvent } from '@townbell/contract/events';
import type { ReactNode } from 'react';
import { useMyEvents } from '../../api/events';
import { nextEventOf } from '../../api/my-events';
import { EventCard } from '../../components/events/EventCard';
import { CalendarDaysIcon } from '../../components/ui/icons';
import { RowCard } from '../../components/ui/Row';
import { useAppNavigation } from '../../routing/routes';
import { useUserSession } from '../../session/context';

/** `fromHome` stands in until the user's own events, which are kept current, are on the phone. */
export function NextEvent({ fromHome }: { fromHome: CivicEvent | null }): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useUserSession();
  const mine = useMyEvents() ?? (fromHome ? [fromHome] : []);
  const next = nextEventOf(mine, clock.now());
  if (next) return <EventCard event={next} />;
  return (
    <RowCard
      icon={CalendarDaysIcon}
      title="Nothing planned yet"
      caption="RSVP to an event, and it appears here."
      onPress={() => navigation.navigate('Tabs', { screen: 'Events' })}
    />
  );
}
