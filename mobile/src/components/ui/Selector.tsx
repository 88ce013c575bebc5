import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme/theme';
import type { LucideIcon } from './icons';
import { fieldBox, Labelled, type LabelProps } from './Labelled';
import { Text } from './Text';
import { Touch } from './Touch';
import type { PressHandler } from './use-press';

interface Props extends LabelProps {
  value: string | undefined;
  caption?: string;
  icon: LucideIcon;
  onPress: PressHandler;
}

/** A field that is filled in by opening something: a calendar, a list of places. */
export function Selector({
  label,
  hint,
  error,
  value,
  caption,
  icon: Icon,
  onPress,
}: Props): ReactNode {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Touch
        aria-label={label}
        aria-valuetext={value}
        className={`gap-3 px-3.5 py-2 ${fieldBox(error)}`}
        onPress={onPress}
      >
        <View className="flex-1">
          <Text color={value ? 'ink' : 'muted'}>{value ?? 'Choose'}</Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
        <Icon size={20} color={colors.muted} />
      </Touch>
    </Labelled>
  );
}
