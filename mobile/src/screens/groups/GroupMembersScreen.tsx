import { GroupMemberDetails } from '@townbell/contract/groups';
import { useState, type ReactNode } from 'react';
import { useGroupMembers, useMemberListTools } from '../../api/groups';
import { SheetForm } from '../../components/forms/SheetForm';
import { TextField } from '../../components/forms/TextField';
import { usePlainForm } from '../../components/forms/use-submit';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { Button, ButtonRow } from '../../components/ui/Button';
import { UsersIcon } from '../../components/ui/icons';
import { Input } from '../../components/ui/Input';
import { Chevron, RowCard } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';

interface MemberSheetProps {
  groupId: string;
  member: GroupMemberDetails & { id?: string };
  onClose: () => void;
}

function MemberSheet({
  groupId,
  member: { id, ...details },
  onClose,
}: MemberSheetProps): ReactNode {
  const { save, remove } = useMemberListTools(groupId);
  const [isRemoving, setRemoving] = useState(false);
  const form = usePlainForm(GroupMemberDetails, details);
  return (
    <Sheet title={id ? 'Edit member' : 'Add a member'} onClose={onClose}>
      <SheetForm
        form={form}
        submitTitle="Save member"
        onSubmit={(values) => save(values, id)}
        onDone={onClose}
      >
        <TextField
          control={form.control}
          name="fullName"
          label="Full name"
          kind="name"
          onNext={() => form.setFocus('phone')}
        />
        <TextField control={form.control} name="phone" label="Phone number" kind="phone" />
      </SheetForm>
      {id && (
        <Button
          title={isRemoving ? 'Yes, remove them' : 'Remove from the list'}
          variant="danger"
          onPress={() => (isRemoving ? remove(id).then(onClose) : setRemoving(true))}
        />
      )}
    </Sheet>
  );
}

export function GroupMembersScreen({ route }: RouteProps<'GroupMembers'>): ReactNode {
  const { id } = route.params;
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<MemberSheetProps['member']>();
  const footer = (
    <ButtonRow>
      <Button
        grow
        title="Import CSV"
        variant="outline"
        onPress={() => navigation.navigate('ImportMembers', { id })}
      />
      <Button grow title="Add member" onPress={() => setEditing({ fullName: '', phone: '' })} />
    </ButtonRow>
  );

  return (
    <Screen title="Member list" footer={footer}>
      <List
        read={useGroupMembers(id, search)}
        header={
          <Input kind="search" label="Search by name" value={search} onChangeText={setSearch} />
        }
        empty={{
          icon: UsersIcon,
          title: search ? 'Nobody by that name' : 'No members listed yet',
          hint: 'Only you can see this list. Being on it makes no account.',
        }}
        renderItem={(member) => (
          <RowCard
            lead={<Avatar name={member.fullName} />}
            title={member.fullName}
            caption={member.phone}
            tail={<Chevron />}
            onPress={() => setEditing(member)}
          />
        )}
      />
      {editing && (
        <MemberSheet groupId={id} member={editing} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
