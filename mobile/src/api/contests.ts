import type { Contest, ContestDetails, ContestStatus } from '@townbell/contract/contests';
import { useListRead, useRead, type Read, type Source } from './reading';
import { useSave, useSend } from './sending';

export const OPEN_CONTESTS: Source = {
  topic: 'contests',
  path: '/contests',
  params: { status: 'open' },
  essential: true,
};

export const useOpenContests = (): Read<Contest[]> => useListRead(OPEN_CONTESTS);

export const useContests = (): Read<Contest[]> =>
  useListRead({ topic: 'contests', path: '/contests' });

export const useContest = (id: string): Read<Contest> =>
  useRead({ topic: 'contests', path: `/contests/${id}` });

export const useSaveContest = (id?: string): ((details: ContestDetails) => Promise<Contest>) =>
  useSave('contests', id);

export function useSetContestStatus(id: string): (status: ContestStatus) => Promise<Contest> {
  const send = useSend('contests');
  return (status) => send('put', `/contests/${id}/status`, { status });
}
