import type { Incident, IncidentsQuery, SeriousWaiting } from '@townbell/contract/incidents';
import type { ReportSummary } from '@townbell/contract/reports';
import { SECOND } from '@townbell/contract/time';
import { usePagedRead, useRead, useRecordRead, type PagedRead, type Read } from './reading';
import { useRefetchOn, useRefetchOnChangeTo } from './reports';

export function useIncident(id: string): Read<Incident> {
  const read = useRecordRead<Incident>('incidents', '/incidents', id, { staleTime: 0 });
  useRefetchOnChangeTo([id], read);
  return read;
}

export const useAreaIncidents = (params: IncidentsQuery): PagedRead<Incident> =>
  usePagedRead({ topic: 'incidents', path: '/incidents', params });

/** A unit's election incidents and results, for officers. */
export const useUnitReports = (unitId: string): PagedRead<ReportSummary> =>
  usePagedRead({ topic: 'incidents', path: '/reports', params: { unitId } }, { staleTime: 0 });

/** No event tells of a colleague taking a report or letting it go, so this is also read on a timer. */
export function useSeriousWaiting(unitId: string | undefined): Read<SeriousWaiting> {
  const read = useRead<SeriousWaiting>(
    { topic: 'incidents', path: '/incidents/serious', params: { unitId } },
    { staleTime: 0, gcTime: 0, refetchInterval: 15 * SECOND },
  );
  useRefetchOn(({ type }) => type.startsWith('incident.'), read);
  return read;
}
