import { firstName } from '@townbell/contract/names';
import { lagosClock } from '@townbell/contract/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../api/accounts';
import { Avatar } from '../../components/ui/Avatar';
import { Gradient } from '../../components/ui/Gradient';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { useAppNavigation } from '../../routing/routes';
import { InboxBell } from './InboxBell';

function greeting(): string {
  const hour = lagosClock(Date.now()).getHours();
  if (hour < 12) return 'Good morning,';
  return hour < 17 ? 'Good afternoon,' : 'Good evening,';
}

export function HomeHeader(): ReactNode {
  const navigation = useAppNavigation();
  const { fullName } = useMe();
  return (
    <Gradient className="flex-row items-center gap-3 px-4 pb-16 pt-4">
      <View className="flex-1">
        <Text variant="caption" color="brand-soft">
          {greeting()}
        </Text>
        <Text role="heading" variant="headline" color="card">
          {firstName(fullName)}
        </Text>
      </View>
      <InboxBell />
      <Touch aria-label="Profile" className="p-1" onPress={() => navigation.navigate('Profile')}>
        <Avatar name={fullName} />
      </Touch>
    </Gradient>
  );
}
