import { matchesSearch } from '@townbell/contract/names';
import { useEffect, useState } from 'react';
import { usePagedRead, type PagedRead, type Source } from './reading';

const TYPING_PAUSE_MS = 400;

/**
 * A list of people narrowed by name. The phone searches what it holds at once, which works with
 * no signal, and asks the server only when there is more to the list than that.
 */
export function useNameSearch<Item extends { fullName: string }>(
  source: Source,
  search: string,
): PagedRead<Item> {
  const [settled, setSettled] = useState(search);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, search);
    return () => clearTimeout(timer);
  }, [search]);

  const held = usePagedRead<Item>(source, { staleTime: 0 });
  const needsServer = search !== '' && settled === search && held.hasMore;
  const searched = usePagedRead<Item>(
    { ...source, params: { search: settled } },
    { staleTime: 0, enabled: needsServer },
  );

  if (search === '') return held;
  if (needsServer && searched.data) return searched;
  const matches = held.data?.filter(({ fullName }) => matchesSearch(fullName, search));
  const isInconclusive = held.hasMore && matches?.length === 0;
  return isInconclusive
    ? { ...searched, data: undefined }
    : { ...held, data: matches, hasMore: false };
}
