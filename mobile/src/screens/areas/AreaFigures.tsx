import type { Area } from '@townbell/contract/areas';
import { formatNumber } from '@townbell/contract/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GrowthChart } from '../../components/GrowthChart';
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

export function AreaFigures({ area }: { area: Area }): ReactNode {
  const months = area.growth.map(({ month, joined }) => ({
    name: formatMonth(month, 'MMMM'),
    joined,
  }));
  return (
    <>
      <Gradient className="gap-2 rounded-lg p-4">
        <View className="flex-row flex-wrap gap-2">
          <Figure onGreen value={area.members} plural="members" singular="member" />
          <Figure onGreen value={area.active} plural="active" />
          <Figure onGreen value={area.trained} plural="trained" />
        </View>
        <GrowthChart label="Joined each month" periods={months} />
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
