import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Home } from '@townbell/contract/home';
import { BOARD_SIZE, type Board, type Scope } from '@townbell/contract/leaderboard';
import { SECOND } from '@townbell/contract/time';
import { useCallback, useEffect } from 'react';
import { logError } from '../device/log';
import { useUserSession } from '../session/context';
import { HOME } from './home';
import { useLiveEvents } from './live';
import { keyOf, queryFor, useRead, type Read, type Source } from './reading';

/** The socket carries only the top 100, so a user below it asks for their own rank this often. */
const OWN_RANK_INTERVAL = 30 * SECOND;

const boardOf = (scope: Scope): Source => ({
  topic: 'leaderboard',
  path: '/leaderboard',
  params: { scope },
});

/** A board that stays current for as long as its screen is in view. */
export function useLiveBoard(scope: Scope): Read<Board> {
  const { live, queryClient } = useUserSession();

  useFocusEffect(
    useCallback(() => {
      live.watchBoard(scope);
      return () => live.watchBoard(undefined);
    }, [live, scope]),
  );

  useLiveEvents((event) => {
    if (event.type !== 'leaderboard.updated') return;
    const queryKey = keyOf(boardOf(event.scope));
    const me = event.me ?? queryClient.getQueryData<Board>(queryKey)?.me;
    const hasJustLeftTop = !event.me && me !== undefined && me.rank <= BOARD_SIZE;
    if (hasJustLeftTop) void queryClient.invalidateQueries({ queryKey });
    else if (me) queryClient.setQueryData<Board>(queryKey, { items: event.items, me });
  });

  return useRead<Board>(boardOf(scope), {
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data && state.data.me.rank > BOARD_SIZE ? OWN_RANK_INTERVAL : false,
  });
}

/**
 * The rank for Home. Once the phone holds the ward's board, the rank comes from that alone, so the
 * two cannot disagree. A later reply for Home that gives another rank has the board read again.
 */
export function useWardRank({ wardRank }: Home): number {
  const { api, queryClient } = useUserSession();
  const heldOnly = { enabled: false, subscribed: useIsFocused() };
  const homeReadAt = useQuery({ ...queryFor<Home>(api, HOME), ...heldOnly }).dataUpdatedAt;
  const board = useQuery({ ...queryFor<Board>(api, boardOf('ward')), ...heldOnly });
  const rank = board.data?.me.rank ?? wardRank;
  const isBoardBehind = rank !== wardRank && board.dataUpdatedAt < homeReadAt;

  useEffect(() => {
    if (isBoardBehind)
      queryClient.query({ ...queryFor<Board>(api, boardOf('ward')), staleTime: 0 }).catch(logError);
  }, [api, queryClient, isBoardBehind, homeReadAt]);

  return rank;
}
