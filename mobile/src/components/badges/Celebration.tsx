import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { acknowledgeBadge, useBadges } from '../../api/badges';
import { useEnqueue, useQueued } from '../../api/queued';
import { Button } from '../ui/Button';
import { Gradient } from '../ui/Gradient';
import { IconDisc } from '../ui/IconDisc';
import { AwardIcon, PartyPopperIcon } from '../ui/icons';
import { Text } from '../ui/Text';

/** A card and not a pop-up, so that it never gets in the way of a report. */
export function Celebration(): ReactNode {
  const enqueue = useEnqueue();
  const badge = useBadges().data?.find(({ isNew }) => isNew);
  const isAcknowledging = useQueued((item) => item.kind === 'badge.seen').length > 0;
  if (!badge || isAcknowledging) return null;

  return (
    <Gradient accessibilityLiveRegion="polite" className="gap-3 rounded-lg p-4">
      <View className="flex-row items-center gap-3">
        <Animated.View entering={ZoomIn.springify()}>
          <IconDisc icon={AwardIcon} tone="accent" large />
        </Animated.View>
        <View className="flex-1">
          <Text variant="label" color="accent">
            You earned a badge
          </Text>
          <Text variant="headline" color="card">
            {badge.name}
          </Text>
          <Text color="brand-soft">{badge.description}</Text>
        </View>
      </View>
      <Button
        title="Wonderful"
        variant="outline"
        icon={PartyPopperIcon}
        onPress={() => enqueue(acknowledgeBadge(badge))}
      />
    </Gradient>
  );
}
