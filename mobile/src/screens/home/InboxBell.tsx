import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNewestNotices } from '../../api/notices';
import { BellIcon } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { useAppNavigation } from '../../routing/routes';
import { colors } from '../../theme/theme';

const MOST_SHOWN = 99;

export function InboxBell(): ReactNode {
  const navigation = useAppNavigation();
  const { unread } = useNewestNotices();
  return (
    <Touch
      aria-label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
      className="h-12 w-12 items-center justify-center"
      onPress={() => navigation.navigate('Inbox')}
    >
      <BellIcon size={24} color={colors.card} />
      {unread > 0 && (
        <View className="absolute right-0.5 top-1 min-w-5 items-center rounded-full bg-accent px-1.5 py-0.5">
          <Text variant="tiny" color="brand-deep" maxFontSizeMultiplier={1.2}>
            {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
          </Text>
        </View>
      )}
    </Touch>
  );
}
