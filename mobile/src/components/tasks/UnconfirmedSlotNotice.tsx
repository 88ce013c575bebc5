import type { ReactNode } from 'react';
import { useHeldUpFor } from '../../api/queued';
import { taskSubject } from '../../api/tasks';
import { Notice } from '../ui/Notice';

export function UnconfirmedSlotNotice({ taskId }: { taskId: string }): ReactNode {
  const heldUp = useHeldUpFor(taskSubject(taskId));
  if (!heldUp.some(({ kind }) => kind === 'task.accept')) return null;
  return (
    <Notice
      tone="caution"
      text="The slot is not yours until your accept is sent. If the task fills up first, your work will not count."
    />
  );
}
