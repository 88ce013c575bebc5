import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme/theme';
import { Card } from './Card';
import { IconDisc } from './IconDisc';
import { ChevronRightIcon, type LucideIcon } from './icons';
import { TextGrowthLimit } from './large-text';
import { Text } from './Text';
import type { PressHandler } from './use-press';

export interface RowProps {
  title: string;
  caption?: string;
  icon?: LucideIcon;
  /** In place of an icon. */
  lead?: ReactNode;
  /** At the far end. */
  tail?: ReactNode;
  /** Under the caption. */
  children?: ReactNode;
}

/** The layout of a line in a list or on a card. */
export function Row({ title, caption, icon, lead, tail, children }: RowProps): ReactNode {
  return (
    <View className={`flex-row gap-3 ${children ? 'items-start' : 'items-center'}`}>
      {icon ? <IconDisc icon={icon} /> : lead}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {children ? <View className="mt-1 gap-1.5">{children}</View> : null}
      </View>
      {tail ? (
        <View className="max-w-[50%]">
          <TextGrowthLimit value={1.3}>{tail}</TextGrowthLimit>
        </View>
      ) : null}
    </View>
  );
}

export function Chevron(): ReactNode {
  return <ChevronRightIcon size={20} color={colors.muted} />;
}

export function RowCard({ onPress, ...row }: RowProps & { onPress?: PressHandler }): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row {...row} />
    </Card>
  );
}
