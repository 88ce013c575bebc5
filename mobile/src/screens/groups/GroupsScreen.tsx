import type { ReactNode } from 'react';
import { useGroupsNearby } from '../../api/groups';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { PlusIcon, UsersIcon } from '../../components/ui/icons';
import { Chevron, RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../routing/routes';
import { describeGroup } from './GroupCard';

export function GroupsScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen
      title="Support groups"
      footer={
        <Button
          title="Register a group"
          icon={PlusIcon}
          onPress={() => navigation.navigate('GroupApplication')}
        />
      }
    >
      <List
        read={useGroupsNearby()}
        empty={{
          icon: UsersIcon,
          title: 'No groups in your area yet',
          hint: 'Professional, religious, artisan and humanitarian groups can register.',
        }}
        renderItem={(group) => (
          <RowCard
            icon={UsersIcon}
            title={group.name}
            caption={describeGroup(group)}
            tail={<Chevron />}
            onPress={() => navigation.navigate('ListedGroup', { id: group.id })}
          >
            <Text numberOfLines={2}>{group.description}</Text>
          </RowCard>
        )}
      />
    </Screen>
  );
}
