import type { Area } from '@townbell/contract/areas';
import { formatNumber } from '@townbell/contract/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Gradient } from '../../components/ui/Gradient';
import { Text } from '../../components/ui/Text';
import { formatMonth } from '../../format/times';

interface FigureProps {
  value: number;
  plural: string;
  singular?: string;
  onGreen?: boolean;
}

function Figure({ value, plural, singular = plural, onGreen }: FigureProps): ReactNode {
  const label = value === 1 ? singular : plural;
  return (
    <View accessible aria-label={`${formatNumber(value)} ${label}`} className="min-w-[28%] grow">
      <Text variant="title" color={onGreen ? 'card' : 'ink'}>
        {formatNumber(value)}
      </Text>
      <Text variant="caption" color={onGreen ? 'brand-soft' : 'muted'}>
        {label}
      </Text>
    </View>
  );
}

function GrowthChart({ growth }: Pick<Area, 'growth'>): ReactNode {
  const most = Math.max(1, ...growth.map(({ joined }) => joined));
  const inWords = growth.map(({ month, joined }) => `${formatMonth(month, 'MMMM')} ${joined}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`Joined each month: ${inWords.join(', ')}`}
      className="flex-row gap-1"
    >
      {growth.map(({ month, joined }) => (
        <View key={month} className="flex-1 gap-1">
          <View className="h-14 justify-end">
            <View
              className="min-h-0.5 rounded-[3px] bg-accent"
              style={{ height: `${(100 * joined) / most}%` }}
            />
          </View>
          <Text variant="tiny" color="brand-soft" className="text-center" allowFontScaling={false}>
            {formatMonth(month, 'MMMMM')}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function AreaFigures({ area }: { area: Area }): ReactNode {
  return (
    <>
      <Gradient className="gap-2 rounded-lg p-4">
        <View className="flex-row flex-wrap gap-2">
          <Figure onGreen value={area.members} plural="members" singular="member" />
          <Figure onGreen value={area.active} plural="active" />
          <Figure onGreen value={area.trained} plural="trained" />
        </View>
        <GrowthChart growth={area.growth} />
        <Text variant="caption" color="brand-soft">
          Joined each month · {formatNumber(area.joined)} in {formatMonth(area.month, 'MMMM')}
        </Text>
      </Gradient>
      <Card className="flex-row flex-wrap gap-2">
        <Figure value={area.tasksDone} plural="tasks done" singular="task done" />
        <Figure value={area.checkIns} plural="check-ins" singular="check-in" />
        <Figure value={area.groups} plural="groups" singular="group" />
      </Card>
    </>
  );
}
