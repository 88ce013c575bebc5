import type { User } from '@townbell/contract/accounts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../api/accounts';
import { usePointsHistory } from '../../api/points';
import { Celebration } from '../../components/badges/Celebration';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { PointsRow } from '../../components/PointsRow';
import { ROLE_LABELS } from '../../components/roles';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Gradient } from '../../components/ui/Gradient';
import { Heading } from '../../components/ui/Heading';
import { MapPinIcon, ShieldCheckIcon } from '../../components/ui/icons';
import { Chevron, Row, RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { labelOf } from '../../format/labels';
import { formatDay } from '../../format/times';
import { nameOf, whereIs } from '../../format/units';
import { countOf, dotted } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';
import { ReferralCard } from '../inviting/ReferralCard';
import { BadgeShelf } from './BadgeShelf';
import { OwnCoordinators } from './OwnCoordinators';

function HomeUnitCard({ me: { homeUnit, homeUnitLockedUntil } }: { me: User }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card className="gap-3">
      {homeUnit && <Row icon={MapPinIcon} title={nameOf(homeUnit)} caption={whereIs(homeUnit)} />}
      {homeUnitLockedUntil ? (
        <Text variant="caption">
          You can change this again on {formatDay(homeUnitLockedUntil)}.
        </Text>
      ) : (
        <Button
          title="Change polling unit"
          variant="outline"
          onPress={() => navigation.navigate('ChangeHomeUnit')}
        />
      )}
    </Card>
  );
}

export function ProfileScreen(): ReactNode {
  const navigation = useAppNavigation();
  const me = useMe();
  const header = (
    <>
      <Gradient className="flex-row items-center gap-4 rounded-lg p-4">
        <Avatar name={me.fullName} large />
        <View className="flex-1">
          <Text variant="headline" color="card">
            {me.fullName}
          </Text>
          <Text variant="caption" color="brand-soft">
            {dotted(labelOf(ROLE_LABELS, me.role), me.scopeUnit && nameOf(me.scopeUnit))}
          </Text>
          <Text variant="heading" color="accent">
            {countOf(me.points, 'point')}
          </Text>
        </View>
      </Gradient>
      <HomeUnitCard me={me} />
      <RowCard
        icon={ShieldCheckIcon}
        title="Account and privacy"
        caption="Details, password and recovery code"
        tail={<Chevron />}
        onPress={() => navigation.navigate('Account')}
      />
      <Heading title="Your coordinators" />
      <OwnCoordinators />
      <Heading title="Badges" />
      <Celebration />
      <BadgeShelf />
      <Heading title="Refer a friend" />
      <ReferralCard />
      <Heading title="Points history" />
    </>
  );

  return (
    <Screen title="Profile">
      <List
        read={usePointsHistory()}
        header={header}
        renderItem={(entry) => (
          <Card>
            <PointsRow entry={entry} />
          </Card>
        )}
      />
    </Screen>
  );
}
