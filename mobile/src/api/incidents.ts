import type { Incident, IncidentsQuery } from '@townbell/contract/incidents';
import { usePagedRead, useRead, type PagedRead, type Read } from './reading';
import { isAbout, useRefetchOn } from './reports';

export function useIncident(id: string): Read<Incident> {
  const read = useRead<Incident>(
    { topic: 'incidents', path: `/incidents/${id}` },
    { staleTime: 0 },
  );
  useRefetchOn(isAbout(id), read);
  return read;
}

export const useAreaIncidents = (params: IncidentsQuery): PagedRead<Incident> =>
  usePagedRead({ topic: 'incidents', path: '/incidents', params });
