import type { ReactNode } from 'react';
import { View } from 'react-native';
import { plainWords } from '../../format/labels';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface PillProps {
  label: string;
  tone?: Tone;
}

/** A status that a later server adds gets a plain pill with its name. */
export const pillOf = (pills: Partial<Record<string, PillProps>>, status: string): PillProps =>
  pills[status] ?? { label: plainWords(status) };

export function Pill({ label, tone = 'plain' }: PillProps): ReactNode {
  return (
    <View className={`max-w-full self-start rounded-md px-2.5 py-1 ${TONES[tone].box}`}>
      <Text variant="tiny" color={TONES[tone].ink}>
        {label}
      </Text>
    </View>
  );
}

export function PillRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-1.5">{children}</View>;
}
