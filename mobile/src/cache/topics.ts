import type { QueryClient } from '@tanstack/react-query';
import type { Topic } from '@townbell/contract/live';
import { failureOf } from '../network/api-error';

/** Refetches what is on screen under these topics, and marks the rest to be refetched when shown. */
export async function refreshTopics(queryClient: QueryClient, topics: Topic[]): Promise<void> {
  await Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));
}

/** True when something on screen under these topics could not be refetched. */
export function isOutdated(queryClient: QueryClient, topics: Topic[]): boolean {
  const queries = topics.flatMap((topic) =>
    queryClient.getQueryCache().findAll({ queryKey: [topic], type: 'active' }),
  );
  return queries.some(({ state }) => state.error !== null && failureOf(state.error) !== 'refused');
}
