import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { colors } from '../../theme/theme';
import { listChoices, type Choices } from '../ui/choices';
import { SquareCheckBigIcon, SquareIcon } from '../ui/icons';
import { Labelled } from '../ui/Labelled';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { useField, type FieldProps } from './field';

/** Any number of choices. Its value lists them in the order in which they were ticked. */
export function TicksField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { choices: Choices<string> },
): ReactNode {
  const { value, onChange, error } = useField<string[], Values, Output>(props);
  return (
    <Labelled label={props.label} hint={props.hint} error={error}>
      <View className="flex-row flex-wrap gap-x-4">
        {listChoices(props.choices).map(([choice, label]) => {
          const isTicked = value.includes(choice);
          const Box = isTicked ? SquareCheckBigIcon : SquareIcon;
          return (
            <Touch
              key={choice}
              role="checkbox"
              aria-checked={isTicked}
              className="min-h-12 max-w-full flex-row items-center gap-2"
              onPress={() =>
                onChange(isTicked ? value.filter((other) => other !== choice) : [...value, choice])
              }
            >
              <Box size={26} color={colors.brand} />
              <Text className="shrink">{label}</Text>
            </Touch>
          );
        })}
      </View>
    </Labelled>
  );
}
