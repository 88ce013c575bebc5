import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc } from './IconDisc';
import type { LucideIcon } from './icons';
import { Text } from './Text';
import type { Tone } from './tones';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone, children }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <IconDisc icon={icon} tone={tone} large />
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {hint}
      </Text>
      {children}
    </View>
  );
}
