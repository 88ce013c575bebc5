import type { AdminReset, Officer, OfficerLogEntry } from '@townbell/contract/officers';
import type { Reporter } from '@townbell/contract/reports';
import { useListRead, usePagedRead, type PagedRead, type Read } from './reading';
import { useSend } from './sending';

export const useOfficers = (): Read<Officer[]> =>
  useListRead({ topic: 'officers', path: '/officers' }, { staleTime: 0 });

export const useOfficerLog = (): PagedRead<OfficerLogEntry> =>
  usePagedRead({ topic: 'officers', path: '/officers/log' }, { staleTime: 0 });

export const useAdminResets = (): PagedRead<AdminReset> =>
  usePagedRead({ topic: 'officers', path: '/admin-resets' }, { staleTime: 0 });

export function useGiveBack(resetId: string): () => Promise<unknown> {
  const send = useSend('officers');
  return () => send('post', `/admin-resets/${resetId}/give-back`);
}

/** A write and not a read, so its reply never reaches the phone's cache. */
export function useShowReporter(reportId: string): () => Promise<Reporter> {
  const send = useSend();
  return () => send('post', `/reports/${reportId}/reporter`);
}
