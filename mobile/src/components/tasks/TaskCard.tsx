import type { TaskSummary } from '@townbell/contract/tasks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useQueuedFor } from '../../api/queued';
import { taskSubject, useTaskAsOfNow } from '../../api/tasks';
import { labelOf } from '../../format/labels';
import { daysFromToday, formatSoon } from '../../format/times';
import { LEVEL_LABELS } from '../../format/units';
import { dotted, formatSigned } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';
import { QueuedPill } from '../outbox/QueuedPill';
import { Card } from '../ui/Card';
import { Pill, pillOf, type PillProps } from '../ui/Pill';
import { Text } from '../ui/Text';
import { assignmentPill, pointsOf, slotsLeft, TASK_PILLS } from './labels';

function pillFor({ status, deadline }: TaskSummary): PillProps | undefined {
  if (status !== 'open') return pillOf(TASK_PILLS, status);
  return daysFromToday(deadline) === 0 ? { tone: 'caution', label: 'Due today' } : undefined;
}

export function TaskCard({
  task: saved,
  children,
}: {
  task: TaskSummary;
  children?: ReactNode;
}): ReactNode {
  const task = useTaskAsOfNow(saved);
  const navigation = useAppNavigation();
  const queued = useQueuedFor(taskSubject(task.id)).at(-1);
  const pill = assignmentPill(task) ?? pillFor(task);
  return (
    <Card className="gap-1.5" onPress={() => navigation.navigate('TaskDetail', { id: task.id })}>
      <View className="flex-row gap-3">
        <Text variant="strong" className="flex-1">
          {task.title}
        </Text>
        <Pill tone="accent" label={formatSigned(pointsOf(task))} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-1.5">
        <Text variant="caption" className="max-w-full">
          {dotted(
            labelOf(LEVEL_LABELS, task.level),
            task.status === 'open' && slotsLeft(task),
            `due ${formatSoon(task.deadline)}`,
          )}
        </Text>
        {queued ? <QueuedPill item={queued} /> : pill && <Pill {...pill} />}
      </View>
      {children}
    </Card>
  );
}
