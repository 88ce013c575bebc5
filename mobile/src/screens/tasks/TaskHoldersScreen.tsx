import type { ReactNode } from 'react';
import { useHolders, useTask } from '../../api/tasks';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { ASSIGNMENT_PILLS } from '../../components/tasks/labels';
import { Avatar } from '../../components/ui/Avatar';
import { UsersIcon } from '../../components/ui/icons';
import { Pill, pillOf } from '../../components/ui/Pill';
import { RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import type { RouteProps } from '../../routing/routes';

export function TaskHoldersScreen({ route }: RouteProps<'TaskHolders'>): ReactNode {
  const { id } = route.params;
  const task = useTask(id).data;
  return (
    <Screen title="Who holds the slots">
      <List
        read={useHolders(id)}
        header={task && <Text variant="strong">{task.title}</Text>}
        empty={{
          icon: UsersIcon,
          title: 'Nobody holds a slot',
          hint: 'Volunteers appear here once they accept the task.',
        }}
        renderItem={({ name, status }) => (
          <RowCard
            lead={<Avatar name={name} />}
            title={name}
            tail={<Pill {...pillOf(ASSIGNMENT_PILLS, status)} />}
          />
        )}
      />
    </Screen>
  );
}
