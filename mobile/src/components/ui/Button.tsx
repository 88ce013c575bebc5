import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { colors, type Color } from '../../theme/theme';
import type { LucideIcon } from './icons';
import { Text } from './Text';
import { Touch } from './Touch';
import { usePress, type PressHandler } from './use-press';

const VARIANTS = {
  primary: { box: 'bg-accent', ink: 'brand-deep' },
  outline: { box: 'border border-brand bg-card', ink: 'brand' },
  quiet: { box: '', ink: 'brand' },
  danger: { box: 'bg-bad-soft', ink: 'bad' },
} satisfies Record<string, { box: string; ink: Color }>;

export interface ButtonProps {
  title: string;
  /** When this returns a promise, the button spins until it settles. */
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  /** Narrower, so that three fit in a row. */
  compact?: boolean;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon: Icon,
  disabled,
  grow,
  compact,
}: ButtonProps): ReactNode {
  const { press, isBusy } = usePress(onPress);
  const scale = useSharedValue(1);
  const spring = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const { box, ink } = disabled ? ({ box: 'bg-well', ink: 'muted' } as const) : VARIANTS[variant];

  return (
    <Animated.View style={[spring, grow && { flexGrow: 1, flexShrink: 1 }]}>
      <Touch
        className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-lg py-2 ${compact ? 'px-2' : 'px-4'} ${box}`}
        disabled={disabled}
        aria-busy={isBusy}
        testID={`${variant}-button`}
        onPress={press}
        onPressIn={() => scale.set(withSpring(0.97))}
        onPressOut={() => scale.set(withSpring(1))}
      >
        {isBusy ? (
          <ActivityIndicator color={colors[ink]} />
        ) : (
          Icon && <Icon size={18} color={colors[ink]} />
        )}
        <Text variant="strong" color={ink} className="shrink text-center">
          {title}
        </Text>
      </Touch>
    </Animated.View>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

export function LinkButton({ title, onPress }: Pick<ButtonProps, 'title' | 'onPress'>): ReactNode {
  return (
    <Touch className="min-h-12 min-w-12 items-end justify-center" onPress={onPress}>
      <Text variant="label" color="brand">
        {title}
      </Text>
    </Touch>
  );
}

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: PressHandler;
  color?: Color;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  color = 'ink',
}: IconButtonProps): ReactNode {
  return (
    <Touch aria-label={label} className="h-12 w-12 items-center justify-center" onPress={onPress}>
      <Icon size={22} color={colors[color]} />
    </Touch>
  );
}
