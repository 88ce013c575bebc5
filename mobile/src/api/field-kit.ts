import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { DAY } from '@townbell/contract/time';
import { useUserSession } from '../session/context';
import { useMe } from './accounts';
import { useKeptContent } from './kept-content';
import { useKeptTasksAndEvents } from './kept-tasks-and-events';
import { pagesFor, queryFor } from './reading';
import { MY_REPORTS } from './reports';
import { useKeptSheets } from './results';
import { ownUnits } from './units';

/** Fetches what field work needs ahead of time, so that its screens work with no signal though never opened. */
export function useFieldKit(): void {
  const { api } = useUserSession();
  useQuery({ ...queryFor(api, ownUnits(useMe().homeUnitId)), staleTime: 7 * DAY });
  useKeptSheets();
  useInfiniteQuery(pagesFor(api, MY_REPORTS));
  useKeptTasksAndEvents();
  useKeptContent();
}
