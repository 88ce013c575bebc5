import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  figure: string;
  share: string;
}

/** The line above a bar. With large text the figures drop below their label, and stay whole. */
export function ShareLine({ label, figure, share }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Text className="max-w-full">{label}</Text>
      <View className="grow flex-row items-center justify-end gap-3">
        <Text variant="strong">{figure}</Text>
        <Text variant="caption" className="min-w-12 text-right">
          {share}
        </Text>
      </View>
    </View>
  );
}
