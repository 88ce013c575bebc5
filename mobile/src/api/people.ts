import type { Coordinator, PeopleQuery, Person } from '@townbell/contract/people';
import { useEffect } from 'react';
import { useNameSearch, type NameSearch } from './name-search';
import { useListRead, type Read } from './reading';

/** About a screenful. */
const ENOUGH_MATCHES = 10;

export function usePeople(
  params: Pick<PeopleQuery, 'unitId' | 'filter'>,
  search: string,
): NameSearch<Person> {
  const people = useNameSearch<Person>({ topic: 'people', path: '/people', params }, search);
  const { data = [], hasMore, error, loadMore } = people;

  // A search of the whole nation comes back in parts, and some of them have no match.
  const isStillSearching = hasMore && !error && data.length < ENOUGH_MATCHES;
  useEffect(() => {
    if (isStillSearching) void loadMore();
  }, [isStillSearching, loadMore]);

  return hasMore && data.length === 0 ? { ...people, data: undefined } : people;
}

export const useOwnCoordinators = (): Read<Coordinator[]> =>
  useListRead({ topic: 'people', path: '/me/coordinators' });
