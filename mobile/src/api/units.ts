import { useQueries } from '@tanstack/react-query';
import type { Page } from '@townbell/contract/common';
import { DAY } from '@townbell/contract/time';
import type { Unit, UnitRef } from '@townbell/contract/units';
import { useUserSession } from '../session/context';
import { useMe } from './accounts';
import { useFieldLgas } from './postings';
import { queryFor, useListRead, type Read, type Source } from './reading';

/** The picker's lists down to every polling unit, for each LGA where the user lives or is posted. */
export function useKeptUnits({ enabled } = { enabled: true }): Unit[][] {
  const { api } = useUserSession();
  const { homeUnit, homeUnitId } = useMe();
  const sources = useFieldLgas().map((code): Source =>
    homeUnit?.code.startsWith(code)
      ? { topic: 'places', path: '/me/units', params: { homeUnitId }, essential: true }
      : { topic: 'places', path: '/units/around', params: { code }, essential: true },
  );
  const queries = sources.map((source) => ({
    ...queryFor<Page<Unit>>(api, source),
    staleTime: 7 * DAY,
    enabled,
  }));
  return useQueries({ queries }).map(({ data }) => data?.items ?? []);
}

/** The places directly inside `parent`. Nothing is read while there is no parent. */
export function useUnitsIn(parent: UnitRef | undefined): Read<Unit[]> {
  const kept = useKeptUnits({ enabled: false })
    .map((units) => units.filter((unit) => unit.parentId === parent?.id))
    .find((units) => units.length > 0);
  const fetched = useListRead<Unit>(
    { topic: 'places', path: '/units', params: { parentId: parent?.id } },
    { enabled: parent !== undefined && !kept, staleTime: DAY },
  );
  return kept ? { ...fetched, data: kept, error: null } : fetched;
}
