import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { useIsTextLarge } from './large-text';
import { Text } from './Text';

/** A card of labelled values. Those with no value are left out. */
export function Facts({
  facts,
}: {
  facts: Record<string, string | false | null | undefined>;
}): ReactNode {
  const isStacked = useIsTextLarge();
  const shown = Object.entries(facts).filter(([, value]) => value);
  return (
    <Card className="gap-3">
      {shown.map(([label, value]) => (
        <View key={label} accessible className={isStacked ? '' : 'flex-row gap-3'}>
          <Text variant="caption" className={isStacked ? '' : 'w-[30%] pt-0.5'}>
            {label}
          </Text>
          <Text className={isStacked ? '' : 'flex-1'} selectable>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
