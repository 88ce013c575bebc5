import type { User } from '@townbell/contract/accounts';
import { isWithin } from '@townbell/contract/places';
import type { AssignmentStatus, Task } from '@townbell/contract/tasks';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useEnqueue, usePendingAction } from '../../api/queued';
import { acceptTask, taskSubject, withdrawFromTask } from '../../api/tasks';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { useAppNavigation } from '../../navigation/routes';

/** What the member's assignment will be once each queued action has arrived. */
const STATUS_AFTER: Record<string, AssignmentStatus | null> = {
  'task.accept': 'accepted',
  'task.withdraw': null,
  'task.complete': 'submitted',
};

function whyNotAcceptable(task: Task, me: User): string | undefined {
  if (task.status !== 'open')
    return task.status === 'full' ? 'This task is full' : 'This task has closed';
  return me.homeUnit && isWithin(me.homeUnit, task.unit)
    ? undefined
    : 'For volunteers who live there';
}

/** A volunteer's next step. With no signal they can accept a task and go straight on to finish it. */
export function TaskActions({ task }: { task: Task }): ReactNode {
  const navigation = useAppNavigation();
  const enqueue = useEnqueue();
  const obstacle = whyNotAcceptable(task, useMe());
  const pending = usePendingAction(taskSubject(task.id));
  const status = pending ? STATUS_AFTER[pending.kind] : task.myStatus;

  if (status === 'approved') return <Notice tone="good" text="Approved. The points are yours." />;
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
