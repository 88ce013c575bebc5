import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline, UserSessionContext } from '../../session/context';
import { colors } from '../../theme/theme';
import { WifiOffIcon } from '../ui/icons';
import { Text } from '../ui/Text';

export function OfflineBanner({ needsSignal }: { needsSignal?: boolean }): ReactNode {
  // Drafts and the outbox belong to a sign-in, so before one nothing is saved.
  const isSignedIn = use(UserSessionContext) !== undefined;
  if (useIsOnline()) return null;
  return (
    <View
      accessibilityLiveRegion="polite"
      className="flex-row items-center gap-2.5 bg-ink px-4 py-2.5"
    >
      <WifiOffIcon size={16} color={colors.card} />
      <Text variant="caption" color="card" className="flex-1" maxFontSizeMultiplier={1.3}>
        {isSignedIn && !needsSignal
          ? 'Offline. Your work is saved on this phone.'
          : 'Offline. You need signal to go on.'}
      </Text>
    </View>
  );
}
