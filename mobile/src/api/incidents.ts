import type {
  Incident,
  IncidentsQuery,
  NewCivicIncident,
  NewElectionIncident,
} from '@townbell/contract/incidents';
import type { KeptFile } from '../device/device';
import type { Write } from '../outbox/item';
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

type Words =
  | Omit<NewElectionIncident, 'clientId' | 'photoCount'>
  | Omit<NewCivicIncident, 'clientId' | 'photoCount'>;

export const reportIncident = (title: string, words: Words, photos: KeptFile[]): Write => ({
  kind: 'incident.create',
  title,
  path: '/incidents',
  payload: { ...words, photoCount: photos.length },
  attach: { parentKind: 'incident', files: photos },
  topics: ['myReports'],
});
