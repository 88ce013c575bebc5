import { useQuery } from '@tanstack/react-query';
import { useUserSession } from '../session/context';
import { MY_GROUPS } from './groups';
import { queryFor } from './reading';
import { useFollowRetractions } from './retractions';
import { MODULES } from './training';

/** Keeps the training text, the user's groups and news of retractions current on any screen. */
export function useKeptContent(): void {
  const { api } = useUserSession();
  useQuery(queryFor(api, MODULES));
  useQuery(queryFor(api, MY_GROUPS));
  useFollowRetractions();
}
