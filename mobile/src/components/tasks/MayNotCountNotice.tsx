import type { Task } from '@townbell/contract/tasks';
import type { ReactNode } from 'react';
import { useHasPassed } from '../../api/clock';
import { useHeldUpFor, usePendingAction } from '../../api/queued';
import { taskSubject } from '../../api/tasks';
import { Notice } from '../ui/Notice';

const NO_SLOT_YET =
  'The slot is not yours until your accept is sent. If the task fills up first, your work will not count.';
const TOO_LATE =
  'The deadline has passed. Work sent now will not count, unless your coordinator has given more time.';

/** Warns and does not forbid, since with no signal the phone's clock or its copy of the task may be wrong. */
export function MayNotCountNotice({ task }: { task: Task }): ReactNode {
  const subject = taskSubject(task.id);
  const pending = usePendingAction(subject);
  const isAcceptHeldUp = useHeldUpFor(subject).some(({ kind }) => kind === 'task.accept');
  const isOverdue = useHasPassed(task.deadline);
  const isInHand = pending ? pending.kind === 'task.accept' : task.myStatus === 'accepted';

  if (isInHand && isOverdue) return <Notice tone="caution" text={TOO_LATE} />;
  if (isAcceptHeldUp && pending?.kind !== 'task.withdraw')
    return <Notice tone="caution" text={NO_SLOT_YET} />;
  return null;
}
