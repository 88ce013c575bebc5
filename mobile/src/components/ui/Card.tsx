import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from '../../theme/theme';
import { Touch } from './Touch';
import type { PressHandler } from './use-press';

interface Props {
  children: ReactNode;
  onPress?: PressHandler;
  className?: string;
}

export function Card({ children, onPress, className = 'gap-2' }: Props): ReactNode {
  const look = { className: `rounded-lg bg-card p-4 ${className}`, style: shadows.card };
  if (!onPress) return <View {...look}>{children}</View>;
  return (
    <Touch {...look} onPress={onPress}>
      {children}
    </Touch>
  );
}
