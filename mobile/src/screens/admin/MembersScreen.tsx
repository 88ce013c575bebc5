import type { Role } from '@townbell/contract/accounts';
import { UserLookup } from '@townbell/contract/administration';
import { NATION } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { useFindUser, useUsers } from '../../api/administration';
import { SheetForm } from '../../components/forms/SheetForm';
import { TextField } from '../../components/forms/TextField';
import { usePlainForm } from '../../components/forms/use-submit';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { ROLE_LABELS } from '../../components/roles';
import { Avatar } from '../../components/ui/Avatar';
import { Chips } from '../../components/ui/Chips';
import { unlessAll } from '../../components/ui/choices';
import { SearchIcon, UsersIcon } from '../../components/ui/icons';
import { Pill } from '../../components/ui/Pill';
import { Chevron, RowCard } from '../../components/ui/Row';
import { SheetButton } from '../../components/ui/SheetButton';
import { UnitSelector } from '../../components/units/UnitSelector';
import { labelOf } from '../../format/labels';
import { readableName } from '../../format/units';
import { dotted } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';

function FindButton(): ReactNode {
  const navigation = useAppNavigation();
  const findMember = useFindUser();
  const form = usePlainForm(UserLookup, { contact: '' });
  return (
    <SheetButton title="Find by phone or email" variant="primary" icon={SearchIcon}>
      {(close) => (
        <SheetForm
          form={form}
          submitTitle="Find"
          onSubmit={(lookup) =>
            findMember(lookup).then(({ id }) => navigation.navigate('MemberDetail', { id }))
          }
          onDone={close}
        >
          <TextField
            control={form.control}
            name="contact"
            label="Phone number or email"
            kind="email"
            hint="Type all of it. These are encrypted, so a part cannot be matched."
          />
        </SheetForm>
      )}
    </SheetButton>
  );
}

export function MembersScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [unit, setUnit] = useState(NATION);
  const [role, setRole] = useState<Role | 'all'>('all');
  const header = (
    <>
      <UnitSelector label="Living in" value={unit} onChange={setUnit} />
      <Chips choices={{ all: 'All', ...ROLE_LABELS }} value={role} onChange={setRole} />
    </>
  );

  return (
    <Screen title="Members" footer={<FindButton />}>
      <List
        read={useUsers({ unitId: unit.id, role: unlessAll(role) })}
        header={header}
        empty={{
          icon: UsersIcon,
          title: 'No members match',
          hint: 'Try a wider place, or another role.',
        }}
        renderItem={({ id, fullName, homeUnit, suspended, ...user }) => (
          <RowCard
            lead={<Avatar name={fullName} />}
            title={fullName}
            caption={dotted(
              labelOf(ROLE_LABELS, user.role),
              ...(homeUnit?.trail.map(readableName) ?? []),
            )}
            tail={suspended ? <Pill tone="bad" label="Suspended" /> : <Chevron />}
            onPress={() => navigation.navigate('MemberDetail', { id })}
          />
        )}
      />
    </Screen>
  );
}
