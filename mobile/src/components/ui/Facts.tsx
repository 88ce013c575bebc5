import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

/** A card of labelled values. Those with no value are left out. */
export function Facts({
  facts,
}: {
  facts: Record<string, string | false | null | undefined>;
}): ReactNode {
  const shown = Object.entries(facts).filter(([, value]) => value);
  return (
    <Card className="gap-3">
      {shown.map(([label, value]) => (
        <View key={label} accessible className="flex-row gap-3">
          <Text variant="caption" className="w-[30%] pt-0.5">
            {label}
          </Text>
          <Text className="flex-1" selectable>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
