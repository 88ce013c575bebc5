import { scopeOf } from '@townbell/contract/accounts';
import { MAX_ACCEPTED_TASKS } from '@townbell/contract/tasks';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useQueued } from '../../api/queued';
import { useMyTasks } from '../../api/tasks';
import { Screen } from '../../components/layout/Screen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { LinkButton } from '../../components/ui/Button';
import { Segments } from '../../components/ui/Segments';
import { useAppNavigation } from '../../routing/routes';
import { TaskList } from './TaskList';

const VIEWS = { nearby: 'Available', mine: 'Mine', finished: 'Finished' };

const EMPTY = {
  nearby: {
    title: 'No tasks in your area yet',
    hint: 'Your coordinators post them here. Pull down to check again.',
  },
  mine: {
    title: 'You have no tasks in hand',
    hint: `Accept up to ${MAX_ACCEPTED_TASKS} at a time from Available.`,
  },
  finished: {
    title: 'Nothing finished yet',
    hint: 'Tasks move here once they are reviewed or expire.',
  },
};

export function TasksScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [view, setView] = useState<keyof typeof VIEWS>('nearby');
  const isCoordinating = scopeOf(useMe()) !== null;
  const inHand = useMyTasks().data?.length;
  const newTasks = useQueued((item) => item.kind === 'task.create');

  return (
    <Screen
      isTab
      title="Tasks"
      action={
        isCoordinating && (
          <LinkButton title="New task" onPress={() => navigation.navigate('NewTask')} />
        )
      }
    >
      <TaskList view={view} empty={EMPTY[view]}>
        <Segments
          choices={inHand ? { ...VIEWS, mine: `Mine (${inHand})` } : VIEWS}
          value={view}
          onChange={setView}
        />
        <QueuedCards items={newTasks} />
      </TaskList>
    </Screen>
  );
}
