import { Role } from '@townbell/contract/accounts';
import type { Overview } from '@townbell/contract/administration';
import { formatNumber } from '@townbell/contract/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOverview } from '../../api/administration';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { ROLE_LABELS } from '../../components/roles';
import { Card } from '../../components/ui/Card';
import { Gradient } from '../../components/ui/Gradient';
import { Heading } from '../../components/ui/Heading';
import { ClipboardCheckIcon, RadioTowerIcon, UsersIcon } from '../../components/ui/icons';
import { Chevron, Row, RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { labelOf } from '../../format/labels';
import { countOf } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';

function Growth({ days }: { days: Overview['joinedByDay'] }): ReactNode {
  const joined = days.reduce((sum, { count }) => sum + count, 0);
  const most = Math.max(1, ...days.map(({ count }) => count));
  return (
    <Card>
      <Row title={`${formatNumber(joined)} joined`} caption={`In the last ${days.length} days`} />
      <View aria-hidden className="h-20 flex-row items-end gap-1">
        {days.map(({ day, count }) => (
          <View
            key={day}
            className="min-h-0.5 flex-1 bg-brand-bright"
            style={{ height: `${(100 * count) / most}%` }}
          />
        ))}
      </View>
    </Card>
  );
}

export function OverviewScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <DetailScreen title="Overview" read={useOverview()}>
      {({ members, roles, joinedByDay, waiting }) => (
        <>
          <Gradient accessible className="rounded-lg p-4">
            <Text variant="hero" color="accent">
              {formatNumber(members)}
            </Text>
            <Text color="brand-soft">members</Text>
          </Gradient>
          <Growth days={joinedByDay} />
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
