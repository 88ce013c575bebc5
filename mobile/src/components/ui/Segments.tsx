import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listChoices, type ChoiceProps } from './choices';
import { Text } from './Text';
import { Touch } from './Touch';

export function Segments<Value extends string>({
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-md bg-well px-0.5">
      {listChoices(choices).map(([choice, label]) => {
        const isCurrent = choice === value;
        return (
          <Touch
            key={choice}
            role="tab"
            aria-selected={isCurrent}
            className="min-h-12 shrink grow px-0.5 py-1"
            onPress={() => onChange(choice)}
          >
            <View
              className={`grow justify-center rounded-sm px-0.5 ${isCurrent ? 'bg-card' : 'bg-well'}`}
            >
              <Text
                variant="label"
                color={isCurrent ? 'brand' : 'muted'}
                className="text-center"
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
