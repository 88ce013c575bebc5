import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme/theme';
import type { LucideIcon } from './icons';
import { TONES, type Tone } from './tones';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
}

export function IconDisc({ icon: Icon, tone = 'brand', large }: Props): ReactNode {
  const { box, ink } = TONES[tone];
  return (
    <View
      className={`items-center justify-center rounded-full ${large ? 'h-20 w-20' : 'h-10 w-10'} ${box}`}
    >
      <Icon size={large ? 36 : 20} color={colors[ink]} />
    </View>
  );
}
