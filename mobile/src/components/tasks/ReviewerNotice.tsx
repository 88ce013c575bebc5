import type { Task } from '@townbell/contract/tasks';
import type { ReactNode } from 'react';
import { Notice } from '../ui/Notice';

/** What the reviewer said. A rejection's reason stays until a later try is approved. */
export function ReviewerNotice({ task }: { task: Task }): ReactNode {
  const { myReason, myStatus, myEarlierRejection } = task;
  if (myReason) return <Notice tone="caution" text={`Your coordinator says: ${myReason}`} />;
  if (!myEarlierRejection || myStatus === 'approved') return null;
  return <Notice tone="caution" text={`Your earlier try was rejected: ${myEarlierRejection}`} />;
}
