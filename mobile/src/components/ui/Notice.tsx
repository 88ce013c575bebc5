import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme/theme';
import type { ButtonProps } from './Button';
import {
  ChevronRightIcon,
  CircleAlertIcon,
  CircleCheckIcon,
  InfoIcon,
  TriangleAlertIcon,
  type LucideIcon,
} from './icons';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touch } from './Touch';

interface Props {
  tone: Tone;
  text: string;
  /** Makes the whole notice a button. */
  link?: Pick<ButtonProps, 'title' | 'onPress'>;
}

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  good: CircleCheckIcon,
  caution: TriangleAlertIcon,
  bad: CircleAlertIcon,
};

export function Notice({ tone, text, link }: Props): ReactNode {
  const { box, ink } = TONES[tone];
  const Icon = ICONS[tone] ?? InfoIcon;
  const className = `flex-row items-center gap-3 rounded-md p-3 ${box}`;
  const content = (
    <>
      <Icon size={20} color={colors[ink]} />
      <View className="flex-1">
        <Text variant="caption" color={ink}>
          {text}
        </Text>
        {link && (
          <Text variant="label" color={ink}>
            {link.title}
          </Text>
        )}
      </View>
      {link && <ChevronRightIcon size={20} color={colors[ink]} />}
    </>
  );
  if (link)
    return (
      <Touch className={className} onPress={link.onPress}>
        {content}
      </Touch>
    );
  return (
    <View accessibilityLiveRegion="polite" className={className}>
      {content}
    </View>
  );
}
