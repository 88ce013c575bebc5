import { useQuery } from '@tanstack/react-query';
import type { Page } from '@townbell/contract/common';
import { useCallback } from 'react';
import { useUserSession } from '../session/context';
import { useLiveEvents } from './live';
import { keyOf, queryFor, type Source } from './reading';

// Home, the news list and each article are saved on the phone at different times. One list of
// retracted ids is kept current beside them, so that none of those copies can bring an article back.
const RETRACTIONS: Source = { topic: 'retractions', path: '/news/retracted', essential: true };

/** Gives a test of whether an article still stands, as far as this phone has heard. */
export function useIsPublished(): (article: { id: string }) => boolean {
  const { api } = useUserSession();
  const { data } = useQuery({ ...queryFor<Page<string>>(api, RETRACTIONS), staleTime: Infinity });
  return ({ id }) => !data?.items.includes(id);
}

export function useNoteRetraction(): (id: string) => void {
  const { queryClient } = useUserSession();
  return useCallback(
    (id) => {
      queryClient.setQueryData<Page<string>>(keyOf(RETRACTIONS), (known) => ({
        items: [...new Set(known?.items).add(id)],
        nextCursor: null,
      }));
    },
    [queryClient],
  );
}

export function useFollowRetractions(): void {
  const noteRetraction = useNoteRetraction();
  useQuery(queryFor(useUserSession().api, RETRACTIONS));
  useLiveEvents((event) => {
    if (event.type === 'article.retracted') noteRetraction(event.id);
  });
}
