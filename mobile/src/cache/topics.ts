import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Topic } from '@townbell/contract/live';
import { failureOf } from '../network/api-error';

/** A reply that is already on its way may be from before a change, so it is asked for again. */
export async function repeatReadsUnderWay(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  async function repeat(query: Query): Promise<void> {
    // Invalidating starts a read afresh only if it is on screen and has had a reply before.
    const mustFinish = query.state.data === undefined || !query.isActive();
    if (mustFinish) await Promise.allSettled([query.promise]);
    await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  }
  const underWay = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  await Promise.all(underWay.map(repeat));
}

/** Refetches what is on screen under these topics, and marks the rest to be refetched when shown. */
export async function refreshTopics(queryClient: QueryClient, topics: Topic[]): Promise<void> {
  await Promise.all(
    topics.flatMap((topic) => [
      repeatReadsUnderWay(queryClient, [topic]),
      queryClient.invalidateQueries({ queryKey: [topic], fetchStatus: 'idle' }),
    ]),
  );
}

/** True when something on screen under these topics could not be refetched. */
export function isOutdated(queryClient: QueryClient, topics: Topic[]): boolean {
  const queries = topics.flatMap((topic) =>
    queryClient.getQueryCache().findAll({ queryKey: [topic], type: 'active' }),
  );
  return queries.some(({ state }) => state.error !== null && failureOf(state.error) !== 'refused');
}
