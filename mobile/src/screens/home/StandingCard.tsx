import { formatNumber } from '@townbell/contract/common';
import type { Home } from '@townbell/contract/home';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWardRank } from '../../api/leaderboard';
import { MapPinIcon } from '../../components/ui/icons';
import { Pill } from '../../components/ui/Pill';
import { Text } from '../../components/ui/Text';
import { fullNameOf } from '../../format/units';
import { countOf, formatSigned } from '../../format/words';
import { colors, shadows } from '../../theme/theme';

export function StandingCard({ home }: { home: Home }): ReactNode {
  const { points, pointsToday, ward } = home;
  const wardRank = useWardRank(home);
  return (
    <View className="gap-2 rounded-lg bg-card p-4" style={shadows.raised}>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View accessible aria-label={countOf(points, 'point')}>
          <Text variant="figure" color="brand">
            {formatNumber(points)}
          </Text>
          <Text variant="caption">points</Text>
        </View>
        <View accessible aria-label={`Number ${wardRank} in your ward`}>
          <Text variant="figure" color="accent-text">
            #{formatNumber(wardRank)}
          </Text>
          <Text variant="caption">in your ward</Text>
        </View>
        <View>
          {pointsToday !== 0 && <Pill tone="accent" label={`${formatSigned(pointsToday)} today`} />}
        </View>
      </View>
      <View className="flex-row items-center gap-1.5">
        <MapPinIcon size={16} color={colors.muted} />
        <Text variant="caption" className="flex-1">
          {fullNameOf(ward)}
        </Text>
      </View>
    </View>
  );
}
