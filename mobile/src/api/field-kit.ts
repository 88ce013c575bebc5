import { useQuery } from '@tanstack/react-query';
import { DAY } from '@townbell/contract/time';
import { useWorkspace } from '../store/context';
import { useMe } from './accounts';
import { ownPlaces } from './places';
import { queryFor } from './reading';

/** Fetches what forms need ahead of time, so that they work with no signal though never opened. */
export function useFieldKit(): void {
  const { api } = useWorkspace();
  useQuery({ ...queryFor(api, ownPlaces(useMe().homeUnitId)), staleTime: 7 * DAY });
}
