import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './ui/Text';

interface Props {
  label: string;
  /** Oldest first. Each bar is marked with the first letter of its name. */
  periods: { name: string; joined: number }[];
}

/** How many joined in each month or day, as bars for a green ground. */
export function GrowthChart({ label, periods }: Props): ReactNode {
  const most = Math.max(1, ...periods.map(({ joined }) => joined));
  const inWords = periods.map(({ name, joined }) => `${name} ${joined}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${inWords.join(', ')}`}
      className="flex-row gap-1"
    >
      {periods.map(({ name, joined }, index) => (
        <View key={index} className="flex-1 gap-1">
          <View className="h-14 justify-end">
            <View
              className="min-h-0.5 rounded-[3px] bg-accent"
              style={{ height: `${(100 * joined) / most}%` }}
            />
          </View>
          <Text variant="tiny" color="brand-soft" className="text-center" allowFontScaling={false}>
            {name.charAt(0)}
          </Text>
        </View>
      ))}
    </View>
  );
}
