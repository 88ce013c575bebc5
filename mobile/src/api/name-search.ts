import { matchesSearch } from '@townbell/contract/names';
import { matchesPhoneSearch } from '@townbell/contract/phone-search';
import { usePagedRead, type PagedRead, type Source } from './reading';
import { useAfterPause } from './typing-pause';

/** The phone number is searched too, in a list that has it. */
type Person = ({ fullName: string } | { name: string }) & { phone?: string | null };

const isMatch = (person: Person, search: string): boolean =>
  matchesSearch('fullName' in person ? person.fullName : person.name, search) ||
  matchesPhoneSearch(person.phone ?? '', search);

export interface NameSearch<Item> extends PagedRead<Item> {
  /** How many names were searched, when the list has more and the server could not be asked. */
  searchedOnly?: number;
}

/**
 * A list of people narrowed by name. The phone searches what it holds at once, which works with
 * no signal, and asks the server only when that is not the whole list.
 */
export function useSearchBeyond<Item extends Person>(
  held: PagedRead<Item>,
  isWhole: boolean,
  source: Source,
  search: string,
): NameSearch<Item> {
  const settled = useAfterPause(search);
  const needsServer = search !== '' && settled === search && !isWhole;
  const searched = usePagedRead<Item>(
    { ...source, params: { ...source.params, search: settled } },
    { staleTime: 0, enabled: needsServer },
  );

  if (search === '') return held;
  if (needsServer && searched.data) return searched;
  const matches = held.data?.filter((person) => isMatch(person, search));
  const onPhone = { ...held, data: matches, hasMore: false };
  if (needsServer && searched.error)
    return { ...onPhone, refetch: searched.refetch, searchedOnly: held.data?.length };
  const isAwaitingServer = !isWhole && matches?.length === 0;
  return isAwaitingServer ? { ...onPhone, data: undefined, error: null } : onPhone;
}

/** The same for a list that is read a page at a time. */
export function useNameSearch<Item extends Person>(
  source: Source,
  search: string,
): NameSearch<Item> {
  const held = usePagedRead<Item>(source, { staleTime: 0 });
  return useSearchBeyond(held, !held.hasMore, source, search);
}
