import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { DAY } from '@townbell/contract/time';
import { useWorkspace } from '../session/context';
import { useMe } from './accounts';
import { useKeptContent } from './kept-content';
import { useKeptTasksAndEvents } from './kept-tasks-and-events';
import { ownPlaces } from './places';
import { pagesFor, queryFor } from './reading';
import { MY_REPORTS } from './reports';
import { useKeptSheets } from './results';

/** Fetches what field work needs ahead of time, so that its screens work with no signal though never opened. */
export function useFieldKit(): void {
  const { api } = useWorkspace();
  useQuery({ ...queryFor(api, ownPlaces(useMe().homeUnitId)), staleTime: 7 * DAY });
  useKeptSheets();
  useInfiniteQuery(pagesFor(api, MY_REPORTS));
  useKeptTasksAndEvents();
  useKeptContent();
}
