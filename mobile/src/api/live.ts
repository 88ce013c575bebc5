import type { LiveEvent } from '@townbell/contract/live';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useUserSession } from '../session/context';

export const useIsLive = (): boolean =>
  useStore(useUserSession().live.state, (state) => state.connected);

export function useLiveEvents(listener: (event: LiveEvent) => void): void {
  const { live } = useUserSession();
  const onEvent = useEffectEvent(listener);
  useEffect(() => live.subscribe((event) => onEvent(event)), [live]);
}
