import { initials } from '@townbell/contract/names';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-brand-soft ${large ? 'h-14 w-14' : 'h-10 w-10'}`}
    >
      <Text variant={large ? 'headline' : 'label'} color="brand" allowFontScaling={false}>
        {initials(name)}
      </Text>
    </View>
  );
}
