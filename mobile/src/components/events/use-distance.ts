import { useQuery } from '@tanstack/react-query';
import { formatDistance, metresBetween, type Position } from '@townbell/contract/positions';
import { MINUTE } from '@townbell/contract/time';
import { useDevice, useUserSession } from '../../session/context';

const POSITION_KEY = ['position'];

/** Where the phone is, if location is already allowed. It never leaves the phone, and is never saved. */
export function useOwnPosition(): {
  position: Position | undefined;
  isUnasked: boolean;
  ask: () => Promise<void>;
} {
  const { locator } = useDevice();
  const { queryClient } = useUserSession();
  const { data } = useQuery({
    queryKey: POSITION_KEY,
    async queryFn() {
      const permission = await locator.permission();
      return permission === 'granted' ? locator.locate({ quietly: true }) : permission;
    },
    staleTime: 5 * MINUTE,
  });

  async function ask(): Promise<void> {
    queryClient.setQueryData(POSITION_KEY, await locator.locate());
  }
  return {
    position: typeof data === 'object' ? data : undefined,
    isUnasked: data === 'unasked',
    ask,
  };
}

/** `1.2 km away` */
export function useDistanceTo(place: Position): string | undefined {
  const { position } = useOwnPosition();
  return position && `${formatDistance(metresBetween(position, place))} away`;
}
