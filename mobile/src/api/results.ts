import { useQueries } from '@tanstack/react-query';
import type { Result, SentSheet } from '@townbell/contract/results';
import { useUserSession } from '../session/context';
import { contestsAround } from './contests';
import { useFieldLgas } from './postings';
import { queryFor, useListRead, useRead, type Read, type Source } from './reading';
import { useRefetchOnChangeTo } from './reports';

export function useResult(id: string): Read<Result> {
  const read = useRead<Result>({ topic: 'results', path: `/results/${id}` }, { staleTime: 0 });
  const ids = [id, ...(read.data?.submissions ?? []).map((submission) => submission.id)];
  useRefetchOnChangeTo(ids, read);
  return read;
}

const SENT_SHEETS: Source = { topic: 'myReports', path: '/me/sheets', essential: true };

export const useSentSheets = (): Read<SentSheet[]> => useListRead(SENT_SHEETS);

/** Keeps the user's own contests and sheets on the phone, and current. */
export function useKeptSheets(): void {
  const { api } = useUserSession();
  const lgas = useFieldLgas();
  const sources = [SENT_SHEETS, ...lgas.map((code) => contestsAround(code, lgas))];
  useQueries({ queries: sources.map((source) => queryFor(api, source)) });
}
