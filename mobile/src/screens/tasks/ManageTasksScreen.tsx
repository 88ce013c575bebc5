import type { ReactNode } from 'react';
import { useQueued } from '../../api/queued';
import { Screen } from '../../components/layout/Screen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { Button } from '../../components/ui/Button';
import { PlusIcon } from '../../components/ui/icons';
import { useAppNavigation } from '../../routing/routes';
import { TaskList } from './TaskList';

export function ManageTasksScreen(): ReactNode {
  const navigation = useAppNavigation();
  const newTasks = useQueued((item) => item.kind === 'task.create');
  return (
    <Screen
      title="Manage tasks"
      footer={
        <Button title="New task" icon={PlusIcon} onPress={() => navigation.navigate('NewTask')} />
      }
    >
      <TaskList
        view="managed"
        empty={{
          title: 'No tasks in your area yet',
          hint: 'Post the first one for your volunteers.',
        }}
      >
        <QueuedCards items={newTasks} />
      </TaskList>
    </Screen>
  );
}
