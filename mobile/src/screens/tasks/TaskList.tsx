import type { Task, TasksQuery, TaskStatus } from '@townbell/contract/tasks';
import type { Level } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../api/accounts';
import type { PagedRead } from '../../api/reading';
import { useMyTasks, useTasks } from '../../api/tasks';
import { List } from '../../components/layout/List';
import { TaskCard } from '../../components/tasks/TaskCard';
import { LinkButton } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Chips';
import { unlessAll, type Choices } from '../../components/ui/choices';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { ListChecksIcon } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { PlaceInScope } from '../../components/units/PlaceInScope';

const LEVELS: Choices<Level | 'all'> = {
  all: 'All',
  state: 'State',
  lga: 'LGA',
  ward: 'Ward',
  pu: 'PU',
};
/** A coordinator manages nothing above their own area. */
const LEVELS_WITHIN: Partial<Record<Level, typeof LEVELS>> = {
  lga: { all: 'All', lga: 'LGA', ward: 'Ward', pu: 'PU' },
  ward: { all: 'All', ward: 'Ward', pu: 'PU' },
};
const STATUSES: Record<TaskStatus | 'all', string> = {
  all: 'Open and full',
  open: 'Open only',
  full: 'Full only',
  closed: 'Closed only',
};

interface Props {
  view: TasksQuery['view'];
  /** Lists closed tasks, with no filter by status. */
  onlyClosed?: boolean;
  empty: Pick<EmptyStateProps, 'title' | 'hint'>;
  /** Shown above the filters. */
  children: ReactNode;
}

/** The tasks in hand are few and kept on the phone, so they are filtered there. */
function useFilteredTasks(query: TasksQuery): PagedRead<Task> {
  const { view, level } = query;
  const mine = useMyTasks();
  const listed = useTasks(view === 'mine' ? { view } : query);
  if (view !== 'mine') return listed;
  return { ...mine, data: mine.data?.filter((task) => !level || task.level === level) };
}

/** Tasks with their filters. A user's own tasks are already sorted by status, so have no such filter. */
export function TaskList({ view, onlyClosed, empty, children }: Props): ReactNode {
  const [level, setLevel] = useState<Level | 'all'>('all');
  const [status, setStatus] = useState<TaskStatus | 'all'>('all');
  const [isChoosingStatus, setChoosingStatus] = useState(false);
  const { scopeUnit } = useMe();
  const levelsInScope =
    view === 'managed' && scopeUnit ? LEVELS_WITHIN[scopeUnit.level] : undefined;
  const hasStatusFilter = !onlyClosed && (view === 'nearby' || view === 'managed');
  const filters = {
    level: unlessAll(level),
    status: hasStatusFilter ? unlessAll(status) : undefined,
  };
  const nothing =
    (filters.level ?? filters.status)
      ? { title: 'No tasks match', hint: 'Try another level or status.' }
      : empty;

  const header = (
    <>
      {children}
      <Chips choices={levelsInScope ?? LEVELS} value={level} onChange={setLevel} />
      {hasStatusFilter &&
        (isChoosingStatus ? (
          <Chips choices={STATUSES} value={status} onChange={setStatus} />
        ) : (
          <View className="-my-3 flex-row items-center justify-between">
            <Text variant="caption">{STATUSES[status]}</Text>
            <LinkButton title="Filter by status" onPress={() => setChoosingStatus(true)} />
          </View>
        ))}
    </>
  );

  return (
    <List
      read={useFilteredTasks({ view, ...filters, ...(onlyClosed && { status: 'closed' }) })}
      header={header}
      empty={{ icon: ListChecksIcon, ...nothing }}
      renderItem={(task) => (
        <TaskCard task={task}>{view === 'managed' && <PlaceInScope unit={task.unit} />}</TaskCard>
      )}
    />
  );
}
