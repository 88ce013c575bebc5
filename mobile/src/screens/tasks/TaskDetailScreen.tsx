import { isInScope } from '@townbell/contract/accounts';
import { formatNumber } from '@townbell/contract/common';
import type { Task } from '@townbell/contract/tasks';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { usePendingAction, useQueuedFor } from '../../api/queued';
import { taskSubject, useCloseTask, useTask, useTaskAsOfNow } from '../../api/tasks';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { assignmentPill, pointsOf, slotsLeft, TASK_PILLS } from '../../components/tasks/labels';
import { MayNotCountNotice } from '../../components/tasks/MayNotCountNotice';
import { ReviewerNotice } from '../../components/tasks/ReviewerNotice';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Facts } from '../../components/ui/Facts';
import { CopyIcon, PencilIcon, UsersIcon } from '../../components/ui/icons';
import { Pill, pillOf, PillRow } from '../../components/ui/Pill';
import { Chevron, RowCard } from '../../components/ui/Row';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { formatMoment } from '../../format/times';
import { fullNameOf } from '../../format/units';
import { countOf } from '../../format/words';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { TaskActions } from './TaskActions';

function Pills({ task: saved }: { task: Task }): ReactNode {
  const task = useTaskAsOfNow(saved);
  // While an action waits to be sent, its own card says where the user stands.
  const mine = usePendingAction(taskSubject(task.id)) ? undefined : assignmentPill(task);
  return (
    <PillRow>
      <Pill tone="accent" label={countOf(pointsOf(task), 'point')} />
      <Pill {...pillOf(TASK_PILLS, task.status)} />
      {mine && <Pill {...mine} />}
    </PillRow>
  );
}

function EditButtons({ task }: { task: Task }): ReactNode {
  const navigation = useAppNavigation();
  const closeTask = useCloseTask(task.id);
  return (
    <ButtonRow>
      <Button
        grow
        title="Edit task"
        variant="outline"
        icon={PencilIcon}
        onPress={() => navigation.navigate('EditTask', { id: task.id })}
      />
      <ConfirmButton
        grow
        title="Close task"
        question="Close this task?"
        consequence="Nobody can accept or finish it after this, and it cannot be reopened. You can still review completions that are already in."
        answer="Yes, close it"
        onPress={closeTask}
      />
    </ButtonRow>
  );
}

function CoordinatorTools({ task }: { task: Task }): ReactNode {
  const navigation = useAppNavigation();
  const { id, unit, closedAt } = task;
  if (!isInScope(useMe(), unit)) return null;
  return (
    <>
      <RowCard
        icon={UsersIcon}
        title="Who holds the slots"
        tail={<Chevron />}
        onPress={() => navigation.navigate('TaskHolders', { id })}
      />
      {!closedAt && <EditButtons task={task} />}
      <Button
        title="Copy to a new task"
        variant="outline"
        icon={CopyIcon}
        onPress={() => navigation.navigate('CopyTask', { id })}
      />
    </>
  );
}

export function TaskDetailScreen({ route }: RouteProps<'TaskDetail'>): ReactNode {
  const { id } = route.params;
  const queued = useQueuedFor(taskSubject(id));
  return (
    <DetailScreen title="Task" read={useTask(id)} footer={(task) => <TaskActions task={task} />}>
      {(task) => (
        <>
          <Pills task={task} />
          <Text role="heading" variant="headline">
            {task.title}
          </Text>
          <MayNotCountNotice task={task} />
          <QueuedCards items={queued} />
          <ReviewerNotice task={task} />
          <Text selectable>{task.description}</Text>
          <Facts
            facts={{
              Deadline: formatMoment(task.deadline),
              Slots: `${slotsLeft(task)} of ${formatNumber(task.slots)}`,
              Area: fullNameOf(task.unit),
            }}
          />
          <CoordinatorTools task={task} />
        </>
      )}
    </DetailScreen>
  );
}
