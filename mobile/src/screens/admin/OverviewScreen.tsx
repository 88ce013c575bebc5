import { Role } from '@townbell/contract/accounts';
import type { Overview } from '@townbell/contract/administration';
import { formatNumber } from '@townbell/contract/common';
import { formatInLagos } from '@townbell/contract/time';
import type { ReactNode } from 'react';
import { useOverview } from '../../api/administration';
import { GrowthChart } from '../../components/GrowthChart';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { ROLE_LABELS } from '../../components/roles';
import { Card } from '../../components/ui/Card';
import { Gradient } from '../../components/ui/Gradient';
import { Heading } from '../../components/ui/Heading';
import {
  ClipboardCheckIcon,
  MapPinIcon,
  RadioTowerIcon,
  UsersIcon,
} from '../../components/ui/icons';
import { Chevron, Row, RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { labelOf } from '../../format/labels';
import { countOf } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';

function GrowthCard({
  members,
  joinedByDay,
}: Pick<Overview, 'members' | 'joinedByDay'>): ReactNode {
  const days = joinedByDay.map(({ day, count }) => ({
    name: formatInLagos(day, 'EEEE'),
    joined: count,
  }));
  const total = days.reduce((sum, { joined }) => sum + joined, 0);
  return (
    <Gradient className="gap-2 rounded-lg p-4">
      <Text variant="title" color="card">
        {countOf(members, 'member')}
      </Text>
      <GrowthChart label="Joined each day" periods={days} />
      <Text variant="caption" color="brand-soft">
        Joined each day · {formatNumber(total)} in {countOf(days.length, 'day')}
      </Text>
    </Gradient>
  );
}

export function OverviewScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <DetailScreen title="Overview" read={useOverview()}>
      {({ members, joinedByDay, roles, waiting }) => (
        <>
          <GrowthCard members={members} joinedByDay={joinedByDay} />
          <RowCard
            icon={MapPinIcon}
            title="How each area is doing"
            caption="Members, growth and vacancies"
            tail={<Chevron />}
            onPress={() => navigation.navigate('Area')}
          />
          <Heading title="Waiting for review" />
          <RowCard
            icon={UsersIcon}
            title={countOf(waiting.groups, 'group application')}
            caption="For administrators"
            tail={<Chevron />}
            onPress={() => navigation.navigate('Applications')}
          />
          <RowCard
            icon={ClipboardCheckIcon}
            title={countOf(waiting.completions, 'completion')}
            caption="For coordinators"
            tail={<Chevron />}
            onPress={() => navigation.navigate('ReviewQueue')}
          />
          <RowCard
            icon={RadioTowerIcon}
            title={`${countOf(waiting.incidents, 'incident')} and ${countOf(waiting.results, 'result')}`}
            caption="For officers"
          />
          <Heading
            title="Roles"
            link={{ title: 'All members', onPress: () => navigation.navigate('Members') }}
          />
          <Card>
            {Role.options.map((role) => (
              <Row
                key={role}
                title={labelOf(ROLE_LABELS, role)}
                tail={<Text>{formatNumber(roles[role] ?? 0)}</Text>}
              />
            ))}
          </Card>
        </>
      )}
    </DetailScreen>
  );
}
