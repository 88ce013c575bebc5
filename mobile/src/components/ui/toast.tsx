import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { shadows } from '../../theme/theme';
import { Text } from './Text';

export const toast = (message: string): void => Toast.show({ type: 'message', text1: message });

const CONFIG: ToastConfig = {
  message: ({ text1 }) => (
    <View
      role="alert"
      accessibilityLiveRegion="polite"
      className="mx-4 rounded-md bg-ink px-4 py-3"
      style={shadows.raised}
    >
      <Text variant="label" color="card">
        {text1}
      </Text>
    </View>
  ),
};

export function Toasts(): ReactNode {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 64} />;
}
