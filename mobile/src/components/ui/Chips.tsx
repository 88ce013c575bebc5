import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listChoices, type ChoiceProps } from './choices';
import { Text } from './Text';
import { Touch } from './Touch';

export function Chips<Value extends string>({
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" className="-my-1 flex-row flex-wrap gap-x-1">
      {listChoices(choices).map(([choice, label]) => {
        const isChosen = choice === value;
        return (
          <Touch
            key={choice}
            role="radio"
            aria-checked={isChosen}
            className="min-h-12 max-w-full justify-center py-0.5"
            onPress={() => onChange(choice)}
          >
            <View
              className={`min-w-12 items-center rounded-xl border px-2.5 py-2 ${isChosen ? 'border-brand bg-brand' : 'border-line bg-card'}`}
            >
              <Text variant="label" color={isChosen ? 'card' : 'muted'}>
                {label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
