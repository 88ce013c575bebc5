import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../api/accounts';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { ROLE_LABELS } from '../../components/roles';
import { Shortcut, type ShortcutProps } from '../../components/Shortcut';
import { SignOutButton } from '../../components/SignOutButton';
import { Avatar } from '../../components/ui/Avatar';
import { Heading } from '../../components/ui/Heading';
import { useIsTextLarge } from '../../components/ui/large-text';
import { Chevron, RowCard } from '../../components/ui/Row';
import { labelOf } from '../../format/labels';
import { dotted } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';
import { shadows } from '../../theme/theme';
import { FOR_EVERYONE, toolsOf } from './menu';

function Tiles({ entries }: { entries: ShortcutProps[] }): ReactNode {
  const tileWidth = useIsTextLarge() ? 'w-[49%]' : 'w-[33%]';
  return (
    <View className="flex-row flex-wrap rounded-lg bg-card py-1" style={shadows.card}>
      {entries.map((entry) => (
        <View key={entry.screen} className={`px-1.5 ${tileWidth}`}>
          <Shortcut {...entry} />
        </View>
      ))}
    </View>
  );
}

export function MenuScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { fullName, role } = useMe();
  const tools = toolsOf(role);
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
        {tools.map(({ title, entries }) => (
          <Fragment key={title}>
            <Heading title={title} />
            <Tiles entries={entries} />
          </Fragment>
        ))}
        {tools.length > 0 && <Heading title="Take part" />}
        <Tiles entries={FOR_EVERYONE} />
        <SignOutButton />
      </Body>
    </Screen>
  );
}
