import type { QueryClient } from '@tanstack/react-query';
import type { LiveEvent, Topic } from '@townbell/contract/live';

/** Refetches what is on screen under these topics, and marks the rest to be refetched when shown. */
export async function refreshTopics(queryClient: QueryClient, topics: Topic[]): Promise<void> {
  await Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));
}

/** Other events are for the one screen that listens for them. */
export const topicsChangedBy = (event: LiveEvent): Topic[] =>
  event.type === 'changed' ? event.topics : [];
