import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { useIsTextLarge } from './large-text';
import { Text } from './Text';

/** Such as an email, which would break in its middle if it sat beside its label. */
const LONG_WORD = /[^\s-]{20}/;

/** A card of labelled values. Those with no value are left out. */
export function Facts({
  facts,
}: {
  facts: Record<string, string | false | null | undefined>;
}): ReactNode {
  const isTextLarge = useIsTextLarge();
  const shown = Object.entries(facts).filter(([, value]) => value);
  const isStacked = isTextLarge || shown.some(([, value]) => LONG_WORD.test(String(value)));
  return (
    <Card className="gap-3">
      {shown.map(([label, value]) => (
        <View key={label} accessible className={isStacked ? '' : 'flex-row gap-3'}>
          <Text variant="caption" className={isStacked ? '' : 'w-[30%] pt-0.5'}>
            {label}
          </Text>
          <Text className={isStacked ? '' : 'min-w-0 flex-1'} selectable>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
