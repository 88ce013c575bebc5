import type { ReactNode } from 'react';
import { useMyGroups } from '../../api/groups';
import { useQueued } from '../../api/queued';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { Button } from '../../components/ui/Button';
import { PencilIcon, PlusIcon, UsersIcon } from '../../components/ui/icons';
import { Pill } from '../../components/ui/Pill';
import { RowCard } from '../../components/ui/Row';
import { useAppNavigation } from '../../routing/routes';
import { useUserSession } from '../../session/context';
import { GROUP_PILLS, GroupCard } from './GroupCard';

const EMPTY = {
  icon: UsersIcon,
  title: 'You have no groups',
  hint: 'If you lead one, register it to link it to the movement.',
};

export function MyGroupsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const read = useMyGroups();
  const queued = useQueued((item) => item.kind === 'group.apply');
  const draft = useUserSession().drafts.get({ name: 'GroupApplication' }) as
    { name?: string } | undefined;
  const openForm = (): void => navigation.navigate('GroupApplication');
  // Until there is a review, an application that is still being sent shows as its queued item.
  const arrived = read.data?.filter(
    (group) =>
      group.status !== 'submitted' || !queued.some((item) => item.clientId === group.clientId),
  );

  const unsent = (draft !== undefined || queued.length > 0) && (
    <>
      {draft && (
        <RowCard
          icon={PencilIcon}
          title={draft.name || 'Unnamed group'}
          caption="Saved on this phone"
          tail={<Pill {...GROUP_PILLS.draft} />}
          onPress={openForm}
        />
      )}
      <QueuedCards items={queued} />
    </>
  );

  return (
    <Screen
      title="My groups"
      footer={!draft && <Button title="Register a group" icon={PlusIcon} onPress={openForm} />}
    >
      <List
        read={{ ...read, data: arrived }}
        header={unsent}
        empty={unsent ? undefined : EMPTY}
        renderItem={(group) => <GroupCard group={group} />}
      />
    </Screen>
  );
}
