import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useDevice } from '../../session/context';
import { isSecondTap } from './double-tap';
import { usePress, type PressHandler } from './use-press';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress: PressHandler;
}

/** The base of all that can be tapped: it dims, gives a light haptic and ignores a double tap. */
export function Touch({ onPress, className = '', role = 'button', ...props }: Props): ReactNode {
  const { tapFeedback } = useDevice();
  const { press } = usePress(onPress);
  return (
    <Pressable
      role={role}
      className={`active:opacity-70 ${className}`}
      onPress={(event) => {
        if (isSecondTap(event)) return;
        tapFeedback();
        press();
      }}
      {...props}
    />
  );
}
