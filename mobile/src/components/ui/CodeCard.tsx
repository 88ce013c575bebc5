import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A code that someone must read out or copy down. */
export function CodeCard({ code }: { code: string }): ReactNode {
  return (
    <View className="items-center rounded-md bg-accent-soft p-3">
      <Text variant="title" className="text-center tracking-[1px]" selectable>
        {code}
      </Text>
    </View>
  );
}
