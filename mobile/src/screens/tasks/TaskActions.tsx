import { MAX_ACCEPTED_TASKS, type Task } from '@townbell/contract/tasks';
import { isWithin } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useHasPassed } from '../../api/clock';
import { useEnqueue, usePendingAction } from '../../api/queued';
import {
  acceptTask,
  STATUS_AFTER,
  taskSubject,
  useAcceptedCount,
  withdrawFromTask,
} from '../../api/tasks';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { useAppNavigation } from '../../routing/routes';

/** Why the user cannot accept the task, if they cannot. */
function useObstacle(task: Task): string | undefined {
  const { homeUnit } = useMe();
  const isOverdue = useHasPassed(task.deadline);
  const acceptedCount = useAcceptedCount();
  if (task.status === 'full') return 'This task is full';
  if (task.status !== 'open' || isOverdue) return 'This task has closed';
  if (!homeUnit || !isWithin(homeUnit, task.unit)) return 'For volunteers who live there';
  if (acceptedCount >= MAX_ACCEPTED_TASKS)
    return `Finish one of your ${MAX_ACCEPTED_TASKS} tasks first`;
  return undefined;
}

/** A volunteer's next step. With no signal they can accept a task and go straight on to finish it. */
export function TaskActions({ task }: { task: Task }): ReactNode {
  const navigation = useAppNavigation();
  const enqueue = useEnqueue();
  const obstacle = useObstacle(task);
  const pending = usePendingAction(taskSubject(task.id));
  const status = pending ? STATUS_AFTER[pending.kind] : task.myStatus;

  if (status === 'approved') return <Notice tone="good" text="Approved. The points are yours." />;
  if (status === 'submitted' && pending?.words === 'waiting')
    return <Notice tone="note" text="Your completion is saved, and is waiting to be sent." />;
  if (status === 'submitted')
    return <Notice tone="note" text="A coordinator will review your completion." />;
  if (status !== 'accepted')
    return (
      <Button
        title={obstacle ?? 'Accept'}
        disabled={obstacle !== undefined}
        onPress={() => enqueue(acceptTask(task))}
      />
    );
  return (
    <ButtonRow>
      <ConfirmButton
        grow
        title="Withdraw"
        question="Withdraw from this task?"
        consequence="Your slot goes to whoever takes it next."
        answer="Yes, withdraw"
        onPress={() => enqueue(withdrawFromTask(task))}
      />
      <Button
        grow
        title="Submit completion"
        onPress={() => navigation.navigate('SubmitCompletion', { id: task.id })}
      />
    </ButtonRow>
  );
}
