import type { Tally, UnverifiedUnit, UnverifiedUnitsQuery } from '@townbell/contract/tally';
import { usePagedRead, useRead, type PagedRead, type Read } from './reading';
import { useRefetchOn } from './reports';

export function useTally(contestId: string, unitId: string | undefined): Read<Tally> {
  const read = useRead<Tally>(
    { topic: 'results', path: `/contests/${contestId}/tally`, params: { unitId } },
    { staleTime: 0 },
  );
  useRefetchOn(({ type }) => type.startsWith('result.') || type.startsWith('incident.'), read);
  return read;
}

export const useUnverifiedUnits = (
  contestId: string,
  params: UnverifiedUnitsQuery,
): PagedRead<UnverifiedUnit> =>
  usePagedRead(
    { topic: 'results', path: `/contests/${contestId}/units`, params },
    { staleTime: 0 },
  );
