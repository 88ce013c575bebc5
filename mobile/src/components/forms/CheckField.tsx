import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { colors } from '../../theme/theme';
import { SquareCheckBigIcon, SquareIcon } from '../ui/icons';
import { Problem } from '../ui/ScrollArea';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { useField, type FieldProps } from './field';

export function CheckField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { value, onChange, error } = useField<boolean, Values, Output>(props);
  const Box = value ? SquareCheckBigIcon : SquareIcon;
  return (
    <Problem message={error}>
      <Touch
        role="checkbox"
        aria-checked={value}
        aria-label={props.label}
        className="min-h-12 flex-row items-center gap-3"
        onPress={() => onChange(!value)}
      >
        <Box size={26} color={error ? colors.bad : colors.brand} />
        <View className="flex-1">
          <Text>{props.label}</Text>
          {error ? (
            <Text variant="caption" color="bad">
              {error}
            </Text>
          ) : null}
        </View>
      </Touch>
    </Problem>
  );
}
