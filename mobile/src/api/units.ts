import { DAY } from '@townbell/contract/time';
import type { Unit, UnitRef } from '@townbell/contract/units';
import { useMe } from './accounts';
import { useListRead, type Read, type Source } from './reading';

/** The picker's lists down to every polling unit of the user's own LGA. */
export const ownUnits = (homeUnitId: string | null): Source => ({
  topic: 'places',
  path: '/me/units',
  params: { homeUnitId },
  essential: true,
});

/** The places directly inside `parent`. Nothing is read while there is no parent. */
export function useUnitsIn(parent: UnitRef | undefined): Read<Unit[]> {
  const own = useListRead<Unit>(ownUnits(useMe().homeUnitId), { enabled: false });
  const kept = own.data?.filter((unit) => unit.parentId === parent?.id) ?? [];
  const fetched = useListRead<Unit>(
    { topic: 'places', path: '/units', params: { parentId: parent?.id } },
    { enabled: parent !== undefined && kept.length === 0, staleTime: DAY },
  );
  return kept.length > 0 ? { ...own, data: kept, error: null } : fetched;
}
