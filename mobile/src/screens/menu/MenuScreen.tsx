import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../api/accounts';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { ROLE_LABELS } from '../../components/roles';
import { SignOutButton } from '../../components/SignOutButton';
import { Avatar } from '../../components/ui/Avatar';
import { Heading } from '../../components/ui/Heading';
import { Chevron, Row, RowCard } from '../../components/ui/Row';
import { Touch } from '../../components/ui/Touch';
import { labelOf } from '../../format/labels';
import { dotted } from '../../format/words';
import { useAppNavigation, useOpenScreen } from '../../routing/routes';
import { shadows } from '../../theme/theme';
import { menuFor, type MenuEntry } from './menu';

function Entries({ entries }: { entries: MenuEntry[] }): ReactNode {
  const open = useOpenScreen();
  return (
    <View className="rounded-lg bg-card py-2" style={shadows.card}>
      {entries.map(({ label, icon, screen }) => (
        <Touch key={screen} className="px-4 py-1.5" onPress={() => open(screen)}>
          <Row icon={icon} title={label} tail={<Chevron />} />
        </Touch>
      ))}
    </View>
  );
}

export function MenuScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { fullName, role } = useMe();
  return (
    <Screen isTab title="Menu">
      <Body>
        <RowCard
          lead={<Avatar name={fullName} />}
          title={fullName}
          caption={dotted(labelOf(ROLE_LABELS, role), 'See your profile')}
          tail={<Chevron />}
          onPress={() => navigation.navigate('Profile')}
        />
        {menuFor(role).map(({ title, entries }) => (
          <Fragment key={title}>
            <Heading title={title} />
            <Entries entries={entries} />
          </Fragment>
        ))}
        <SignOutButton />
      </Body>
    </Screen>
  );
}
