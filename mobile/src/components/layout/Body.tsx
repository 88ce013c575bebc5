import type { ReactNode } from 'react';
import { ScrollArea } from '../ui/ScrollArea';
import { usePullToRefresh } from './use-pull-to-refresh';

interface Props {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling content. */
export function Body({ children, onRefresh }: Props): ReactNode {
  return (
    <ScrollArea className="gap-3 p-4" refreshControl={usePullToRefresh(onRefresh)}>
      {children}
    </ScrollArea>
  );
}
