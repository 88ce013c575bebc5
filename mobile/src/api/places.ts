import type { Unit, UnitRef } from '@townbell/contract/places';
import { DAY } from '@townbell/contract/time';
import { useMe } from './accounts';
import { useListRead, type Read, type Source } from './reading';

/** The picker's lists down to every polling unit of the member's own LGA. */
export const ownPlaces = (homeUnitId: string | null): Source => ({
  topic: 'places',
  path: '/me/units',
  params: { homeUnitId },
  essential: true,
});

/** The places directly inside `parent`. Nothing is read while there is no parent. */
export function usePlacesIn(parent: UnitRef | undefined): Read<Unit[]> {
  const own = useListRead<Unit>(ownPlaces(useMe().homeUnitId), { enabled: false });
  const kept = own.data?.filter((unit) => unit.parentId === parent?.id) ?? [];
  const fetched = useListRead<Unit>(
    { topic: 'places', path: '/units', params: { parentId: parent?.id } },
    { enabled: parent !== undefined && kept.length === 0, staleTime: DAY },
  );
  return kept.length > 0 ? { ...own, data: kept, error: null } : fetched;
}
