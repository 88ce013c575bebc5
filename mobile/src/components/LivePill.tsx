import type { ReactNode } from 'react';
import { useIsLive } from '../api/live';
import { Pill } from './ui/Pill';

export function LivePill(): ReactNode {
  return useIsLive() ? <Pill tone="good" label="● Live" /> : <Pill tone="plain" label="Not live" />;
}
