import { useQuery } from '@tanstack/react-query';
import type { NewResult, NextResult, Result, Tally } from '@townbell/contract/results';
import { useState } from 'react';
import type { KeptFile } from '../device/device';
import type { Write } from '../outbox/item';
import { useWorkspace } from '../store/context';
import { useRead, type Read } from './reading';
import { isAbout, useRefetchOn } from './reports';

export function useResult(id: string): Read<Result> {
  const read = useRead<Result>({ topic: 'results', path: `/results/${id}` }, { staleTime: 0 });
  useRefetchOn(isAbout(id), read);
  return read;
}

export function useTally(contestId: string, unitId: string | undefined): Read<Tally> {
  const read = useRead<Tally>(
    { topic: 'results', path: `/contests/${contestId}/tally`, params: { unitId } },
    { staleTime: 0 },
  );
  useRefetchOn(({ type }) => type.startsWith('result.'), read);
  return read;
}

const SKIPS_REMEMBERED = 200;

/** The result that the server has handed to this officer, and the way to move on from it. */
export function useReviewLine(
  unitId: string | undefined,
): Read<NextResult> & { moveOn: (fromId: string) => void } {
  const { api } = useWorkspace();
  // A decision may still be in the outbox, so decided results are named along with skipped ones.
  const [skipIds, setSkipIds] = useState<string[]>([]);
  const { data, error, refetch } = useQuery({
    queryKey: ['reviewLine', unitId, skipIds],
    queryFn: () => api.send<NextResult>('post', '/results/next', { unitId, skipIds }),
    // Asking again could swap the sheet under the officer's thumb.
    staleTime: 'static',
    gcTime: 0,
  });
  return {
    data,
    error,
    refetch,
    moveOn: (fromId) => setSkipIds([...skipIds, fromId].slice(-SKIPS_REMEMBERED)),
  };
}

export const submitResult = (
  title: string,
  result: Omit<NewResult, 'clientId'>,
  sheet: KeptFile[],
): Write => ({
  kind: 'result.create',
  title,
  path: '/results',
  payload: result,
  attach: { parentKind: 'result', files: sheet },
  topics: ['myReports'],
});
