import { useInfiniteQuery } from '@tanstack/react-query';
import { useUserSession } from '../session/context';
import { useKeptContent } from './kept-content';
import { useKeptTasksAndEvents } from './kept-tasks-and-events';
import { pagesFor } from './reading';
import { MY_REPORTS } from './reports';
import { useKeptSheets } from './results';
import { useKeptUnits } from './units';

/** Fetches what field work needs ahead of time, so that its screens work with no signal though never opened. */
export function useFieldKit(): void {
  const { api } = useUserSession();
  useKeptUnits();
  useKeptSheets();
  useInfiniteQuery(pagesFor(api, MY_REPORTS));
  useKeptTasksAndEvents();
  useKeptContent();
}
