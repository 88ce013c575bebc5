import type { User } from '@townbell/contract/accounts';
import { formatNumber } from '@townbell/contract/common';
import type { PointsEntry } from '@townbell/contract/points';
import type { ReactNode } from 'react';
import { useUser, useUserPoints, useUserTools } from '../../api/administration';
import { List } from '../../components/layout/List';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { PointsRow } from '../../components/PointsRow';
import { ROLE_LABELS } from '../../components/roles';
import { TakeBackButton } from '../../components/TakeBackButton';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { Facts } from '../../components/ui/Facts';
import { Heading } from '../../components/ui/Heading';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { labelOf } from '../../format/labels';
import { formatDay } from '../../format/times';
import { nameOf } from '../../format/units';
import { dotted, formatPhone } from '../../format/words';
import type { RouteProps } from '../../routing/routes';
import { MemberControls } from './MemberControls';

function Summary({ user }: { user: User }): ReactNode {
  const { fullName, role, scopeUnit, phone, email, points, createdAt, suspended } = user;
  return (
    <>
      <Row
        lead={<Avatar name={fullName} large />}
        title={fullName}
        caption={dotted(labelOf(ROLE_LABELS, role), scopeUnit && nameOf(scopeUnit))}
        tail={suspended && <Pill tone="bad" label="Suspended" />}
      />
      <Facts
        facts={{
          Phone: phone ? formatPhone(phone) : 'None',
          Email: email,
          Points: formatNumber(points),
          Joined: formatDay(createdAt),
        }}
      />
    </>
  );
}

export function MemberDetailScreen({ route }: RouteProps<'MemberDetail'>): ReactNode {
  const { id } = route.params;
  const tools = useUserTools(id);
  const entries = useUserPoints(id);
  const isReversible = (entry: PointsEntry): boolean =>
    entry.amount > 0 && !entries.data?.some(({ reversesId }) => reversesId === entry.id);

  const header = (
    <Loaded read={useUser(id)}>
      {(user) => (
        <>
          <Summary user={user} />
          <MemberControls user={user} tools={tools} />
          <Heading title="Points history" />
        </>
      )}
    </Loaded>
  );

  return (
    <Screen title="Member">
      <List
        read={entries}
        header={header}
        renderItem={(entry) => (
          <Card>
            <PointsRow entry={entry} />
            {isReversible(entry) && <TakeBackButton award={entry} onTakeBack={tools.reverse} />}
          </Card>
        )}
      />
    </Screen>
  );
}
