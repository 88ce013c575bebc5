import { CivicEvent } from '@townbell/contract/events';
import type { SessionManager } from '@townbell/mobile/session/session-manager';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';

const Venue = CivicEvent.pick({ id: true, title: true, venue: true, lat: true, lng: true });
type Venue = z.infer<typeof Venue>;

function venuesIn(reply: unknown): Venue[] {
  if (typeof reply !== 'object' || reply === null) return [];
  const venue = 'venue' in reply && Venue.safeParse(reply).data;
  return venue ? [venue] : Object.values(reply).flatMap(venuesIn);
}

/** The venue of each event that the app has read. It asks the server nothing, so needs no signal. */
export function useVenues(session: SessionManager): Venue[] {
  const cache = useStore(session.state).userSession?.queryClient.getQueryCache();
  const [venues, setVenues] = useState<Venue[]>([]);

  useEffect(() => {
    function gather(): void {
      const replies = (cache?.getAll() ?? []).map(({ state }) => state);
      // Oldest first, so that an event that has moved ends up where it now is.
      replies.sort((a, b) => a.dataUpdatedAt - b.dataUpdatedAt);
      const found = replies.flatMap(({ data }) => venuesIn(data));
      setVenues([...new Map(found.map((venue) => [venue.id, venue])).values()]);
    }
    gather();
    return cache?.subscribe((change) => {
      if (change.type === 'updated' && change.action.type === 'success') gather();
    });
  }, [cache]);

  return venues;
}
