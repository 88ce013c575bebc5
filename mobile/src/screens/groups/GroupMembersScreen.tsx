import type { GroupMember } from '@townbell/contract/groups';
import { useState, type ReactNode } from 'react';
import { useGroupMembers, useMemberTotal } from '../../api/groups';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { PartialSearchNotice } from '../../components/PartialSearchNotice';
import { Avatar } from '../../components/ui/Avatar';
import { Button, ButtonRow } from '../../components/ui/Button';
import { UsersIcon } from '../../components/ui/icons';
import { Input } from '../../components/ui/Input';
import { Chevron, RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { countOf, formatPhone } from '../../format/words';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { MemberSheet } from './MemberSheet';

export function GroupMembersScreen({ route }: RouteProps<'GroupMembers'>): ReactNode {
  const { id } = route.params;
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const members = useGroupMembers(id, search);
  const [editing, setEditing] = useState<{ member?: GroupMember }>();
  const total = useMemberTotal(id);
  const footer = (
    <ButtonRow>
      <Button
        grow
        title="Import CSV or Excel"
        variant="outline"
        onPress={() => navigation.navigate('ImportMembers', { id })}
      />
      <Button grow title="Add member" onPress={() => setEditing({})} />
    </ButtonRow>
  );

  return (
    <Screen
      title="Member list"
      action={total !== undefined && <Text variant="caption">{countOf(total, 'member')}</Text>}
      footer={footer}
    >
      <List
        read={members}
        header={
          <>
            <Input
              kind="search"
              label="Search by name or phone"
              value={search}
              onChangeText={setSearch}
            />
            <PartialSearchNotice searchedOnly={members.searchedOnly} />
          </>
        }
        empty={{
          icon: UsersIcon,
          title: search ? 'Nobody has that name or number' : 'No members listed yet',
          hint: 'Only you can see this list. Being on it makes no account.',
        }}
        renderItem={(member) => (
          <RowCard
            lead={<Avatar name={member.fullName} />}
            title={member.fullName}
            caption={formatPhone(member.phone)}
            tail={<Chevron />}
            onPress={() => setEditing({ member })}
          />
        )}
      />
      {editing && (
        <MemberSheet groupId={id} member={editing.member} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
