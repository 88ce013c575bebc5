import type { ReactNode } from 'react';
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
    <Gradient accessibilityLiveRegion="polite" className="items-center gap-1 rounded-lg p-4">
      <Animated.View entering={ZoomIn.springify()}>
        <IconDisc icon={AwardIcon} tone="accent" large />
      </Animated.View>
      <Text variant="label" color="accent">
        You earned a badge
      </Text>
      <Text variant="headline" color="card" className="text-center">
        {badge.name}
      </Text>
      <Text color="brand-soft" className="mb-2 text-center">
        {badge.description}
      </Text>
      <Button
        title="Wonderful"
        icon={PartyPopperIcon}
        onPress={() => enqueue(acknowledgeBadge(badge))}
      />
    </Gradient>
  );
}
