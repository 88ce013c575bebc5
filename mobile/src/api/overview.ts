import type { Briefing, Coverage, CoverageQuery, DayOverview } from '@townbell/contract/overview';
import type { PostedUnit, Posting, UnitListQuery } from '@townbell/contract/postings';
import { SECOND } from '@townbell/contract/time';
import type { UnitRef } from '@townbell/contract/units';
import { useDevice, useUserSession } from '../session/context';
import { usePagedRead, useRead, type PagedRead, type Read } from './reading';

/** On polling day the figures change many times a second, so they are fetched by the clock. */
const OVERVIEW_EVERY = 30 * SECOND;

export const useDayOverview = (pollDate: string, unitId: string): Read<DayOverview> =>
  useRead(
    { topic: 'overview', path: `/polling-days/${pollDate}/overview`, params: { unitId } },
    { staleTime: 0, refetchInterval: OVERVIEW_EVERY },
  );

export const useCoverage = (params: CoverageQuery): Read<Coverage> =>
  useRead({ topic: 'overview', path: '/coverage', params });

export const useUnitList = (pollDate: string, params: UnitListQuery): PagedRead<UnitRef> =>
  usePagedRead(
    { topic: 'overview', path: `/polling-days/${pollDate}/units`, params },
    { staleTime: 0 },
  );

export const usePostedUnit = (pollDate: string, unitId: string): Read<PostedUnit> =>
  useRead(
    { topic: 'overview', path: `/polling-days/${pollDate}/units/${unitId}` },
    { staleTime: 0 },
  );

export const usePosting = (id: string): Read<Posting> =>
  useRead({ topic: 'overview', path: `/postings/${id}` });

/** It is fetched afresh each time, so that old figures are never shared. */
export function useShareBriefing(pollDate: string, unitId: string): () => Promise<void> {
  const { api } = useUserSession();
  const { handoff } = useDevice();
  return async () => {
    const { text } = await api.get<Briefing>(`/polling-days/${pollDate}/briefing`, { unitId });
    await handoff.shareText(text);
  };
}
