import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../store/context';
import { colors } from '../../theme/theme';
import { WifiOffIcon } from '../ui/icons';
import { Text } from '../ui/Text';

export function OfflineBanner(): ReactNode {
  if (useIsOnline()) return null;
  return (
    <View
      accessibilityLiveRegion="polite"
      className="flex-row items-center gap-2.5 bg-ink px-4 py-2.5"
    >
      <WifiOffIcon size={16} color={colors.card} />
      <Text variant="caption" color="card" className="flex-1">
        Offline. Your work is saved on this phone.
      </Text>
    </View>
  );
}
