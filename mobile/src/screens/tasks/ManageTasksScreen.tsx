import type { ReactNode } from 'react';
import { useQueued } from '../../api/queued';
import { Screen } from '../../components/layout/Screen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { Button } from '../../components/ui/Button';
import { PlusIcon } from '../../components/ui/icons';
import { Segments } from '../../components/ui/Segments';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { TaskList } from './TaskList';

const PERIODS = { current: 'Current', past: 'Past' };

const EMPTY = {
  current: { title: 'No tasks in your area yet', hint: 'Post the first one for your volunteers.' },
  past: { title: 'No past tasks', hint: 'Tasks move here once they close, and can be copied.' },
};

export function ManageTasksScreen({ route }: RouteProps<'ManageTasks'>): ReactNode {
  const navigation = useAppNavigation();
  // A parameter, so that posting a copy of a past task comes back to the current ones.
  const period = route.params?.period ?? 'current';
  const newTasks = useQueued((item) => item.kind === 'task.create');
  return (
    <Screen
      title="Manage tasks"
      footer={
        <Button title="New task" icon={PlusIcon} onPress={() => navigation.navigate('NewTask')} />
      }
    >
      <TaskList view="managed" onlyClosed={period === 'past'} empty={EMPTY[period]}>
        <Segments
          choices={PERIODS}
          value={period}
          onChange={(chosen) => navigation.setParams({ period: chosen })}
        />
        <QueuedCards items={newTasks} />
      </TaskList>
    </Screen>
  );
}
