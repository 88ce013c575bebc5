import type { CivicEvent } from '@townbell/contract/events';
import type { ReactNode } from 'react';
import { useMyEvents } from '../../api/events';
import { EventCard } from '../../components/events/EventCard';
import { CalendarDaysIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { RowCard } from '../../components/ui/Row';
import { formatMoment } from '../../format/times';
import { useAppNavigation } from '../../routing/routes';
import { useUserSession } from '../../session/context';

/** `fromHome` stands in until the user's own events, which are kept current, are on the phone. */
export function NextEvent({ fromHome }: { fromHome: CivicEvent | null }): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useUserSession();
  const mine = useMyEvents() ?? (fromHome ? [fromHome] : []);
  const upcoming = mine.filter(({ endsAt }) => !clock.hasPassed(endsAt));
  const [soonest] = upcoming;
  const next = upcoming.find(({ cancelledAt }) => !cancelledAt);
  return (
    <>
      {soonest?.cancelledAt ? (
        <Notice
          tone="caution"
          text={`${soonest.title}, on ${formatMoment(soonest.startsAt)}, was cancelled.`}
        />
      ) : null}
      {next ? (
        <EventCard event={next} />
      ) : (
        <RowCard
          icon={CalendarDaysIcon}
          title="No upcoming events"
          caption="RSVP to one, and it appears here."
          onPress={() => navigation.navigate('Tabs', { screen: 'Events' })}
        />
      )}
    </>
  );
}
