import type { QueryClient } from '@tanstack/react-query';
import type { Topic } from '@townbell/contract/live';
import type { LiveLink } from '../network/live-link';
import { refreshTopics, repeatReadsUnderWay } from './topics';

/** Refetches what the server says has changed. Gives the function that stops. */
export function followChanges(
  live: Pick<LiveLink, 'subscribe'>,
  queryClient: QueryClient,
): () => void {
  const timers = new Set<ReturnType<typeof setTimeout>>();

  /** The reads are marked stale at once, so that one refetch answers several notices. */
  function refreshLater(topic: Topic, delay: number): void {
    const queryKey = [topic];
    void repeatReadsUnderWay(queryClient, queryKey);
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    const timer = setTimeout(() => {
      timers.delete(timer);
      void queryClient.refetchQueries(
        { queryKey, type: 'active', predicate: ({ state }) => state.isInvalidated },
        { cancelRefetch: false },
      );
    }, delay);
    timers.add(timer);
  }

  const unsubscribe = live.subscribe((event) => {
    if (event.type !== 'changed') return;
    if (event.spreadMs === undefined) {
      void refreshTopics(queryClient, event.topics);
      return;
    }
    const delay = Math.random() * event.spreadMs;
    for (const topic of event.topics) refreshLater(topic, delay);
  });

  return () => {
    unsubscribe();
    for (const timer of timers) clearTimeout(timer);
  };
}
