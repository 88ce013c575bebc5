import type { Done } from '@townbell/contract/common';
import {
  covers,
  officeRank,
  type Contest,
  type ContestsQuery,
  type ContestStatus,
  type PollingDay,
} from '@townbell/contract/contests';
import { CODE_LENGTH, type UnitRef } from '@townbell/contract/units';
import { useFieldLgas } from './postings';
import {
  useListRead,
  usePagedRead,
  useRead,
  type PagedRead,
  type Read,
  type Source,
} from './reading';
import { useRecordApi, type RecordApi } from './records';
import { useSend } from './sending';

const PAGE_SIZE = 50;

/** The open contests of the LGA that a unit is in. The phone always keeps those of its field LGAs. */
export function contestsAround(code: string, fieldLgas: string[]): Source {
  const unitCode = code.slice(0, CODE_LENGTH.lga);
  return {
    topic: 'contests',
    path: '/contests',
    params: { status: 'open', unitCode },
    essential: fieldLgas.includes(unitCode),
  };
}

/** The open contests that a polling unit votes in, highest office first. */
export function useUnitContests(unit: UnitRef): Read<Contest[]> {
  const read = useListRead<Contest>(contestsAround(unit.code, useFieldLgas()));
  const data = read.data
    ?.filter((contest) => covers(contest, unit))
    .sort((a, b) => officeRank(a.office) - officeRank(b.office));
  return { ...read, data };
}

export const useContests = (filters: ContestsQuery): PagedRead<Contest> =>
  usePagedRead({ topic: 'contests', path: '/contests', params: { limit: PAGE_SIZE, ...filters } });

export const useContest = (id: string): Read<Contest> =>
  useRead({ topic: 'contests', path: `/contests/${id}` });

export const usePollingDays = (): Read<PollingDay[]> =>
  useListRead({ topic: 'contests', path: '/polling-days' });

export const useContestApi = (): RecordApi<Contest> => useRecordApi('/contests', 'contests');

export function useSetContestStatus(id: string): (status: ContestStatus) => Promise<Contest> {
  const send = useSend('contests');
  return (status) => send('put', `/contests/${id}/status`, { status });
}

export function useSetDayStatus(pollDate: string): (status: ContestStatus) => Promise<PollingDay> {
  const send = useSend('contests');
  return (status) => send('put', `/polling-days/${pollDate}/status`, { status });
}

export function useDeleteContest(id: string): () => Promise<Done> {
  const send = useSend('contests');
  return () => send('delete', `/contests/${id}`);
}
