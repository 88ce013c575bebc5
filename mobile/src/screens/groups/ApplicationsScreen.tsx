import type { GroupStatus } from '@townbell/contract/groups';
import { useState, type ReactNode } from 'react';
import { useApplications } from '../../api/groups';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import type { Choices } from '../../components/ui/choices';
import { UsersIcon } from '../../components/ui/icons';
import { Segments } from '../../components/ui/Segments';
import { GroupCard } from './GroupCard';

const STATUSES: Choices<GroupStatus> = {
  submitted: 'In review',
  approved: 'Approved',
  rejected: 'Rejected',
};

export function ApplicationsScreen(): ReactNode {
  const [status, setStatus] = useState<GroupStatus>('submitted');
  return (
    <Screen title="Group applications">
      <List
        read={useApplications(status)}
        header={<Segments choices={STATUSES} value={status} onChange={setStatus} />}
        empty={{
          icon: UsersIcon,
          title: 'No applications here',
          hint: 'New ones appear under In review, oldest first.',
        }}
        renderItem={(group) => <GroupCard group={group} />}
      />
    </Screen>
  );
}
