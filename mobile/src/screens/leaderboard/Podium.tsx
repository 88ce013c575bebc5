import { formatNumber } from '@townbell/contract/common';
import type { Board, Standing } from '@townbell/contract/leaderboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/ui/Avatar';
import { Text } from '../../components/ui/Text';
import { countOf } from '../../format/words';

/** Left to right: second, first, third. */
const STEPS = [
  { rank: 2, block: 'h-14 bg-silver' },
  { rank: 1, block: 'h-20 bg-gold' },
  { rank: 3, block: 'h-10 bg-bronze' },
];

export const describeStanding = ({ rank, name, points }: Standing): string =>
  `${rank}. ${name}, ${countOf(points, 'point')}`;

export function Podium({ board: { items, me } }: { board: Board }): ReactNode {
  return (
    <View className="flex-row items-end gap-2.5">
      {STEPS.map(({ rank, block }) => {
        const standing = items[rank - 1];
        return (
          <View
            key={rank}
            accessible
            aria-label={standing && describeStanding(standing)}
            className="flex-1 items-center gap-0.5"
          >
            {standing && (
              <>
                <Avatar name={standing.name} large />
                <Text variant="label" className="text-center">
                  {rank === me.rank ? `${standing.name} (you)` : standing.name}
                </Text>
                <Text variant="caption">{formatNumber(standing.points)}</Text>
              </>
            )}
            <View className={`items-center self-stretch rounded-t-md pt-1.5 ${block}`}>
              <Text variant="title" allowFontScaling={false}>
                {rank}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
