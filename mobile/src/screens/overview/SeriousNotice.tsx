import type { DayOverview } from '@townbell/contract/overview';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { seriousWaitingText } from '../../components/reports/labels';
import { SirenIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Chevron } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { formatRecent } from '../../format/times';
import { useAppNavigation } from '../../routing/routes';
import { colors } from '../../theme/theme';

/** Leads into the line of incidents for the same area. */
export function SeriousNotice({ serious: { count, oldestAt }, unit }: DayOverview): ReactNode {
  const navigation = useAppNavigation();
  if (!oldestAt) return <Notice tone="good" text="No serious report is waiting for an officer." />;
  return (
    <Touch
      className="flex-row items-center gap-2.5 rounded-lg bg-bad-soft p-3"
      onPress={() => navigation.navigate('TriageIncident', { unitId: unit.id })}
    >
      <SirenIcon size={20} color={colors.bad} />
      <View className="flex-1">
        <Text variant="strong" color="bad">
          {seriousWaitingText(count)}
        </Text>
        <Text variant="caption">Oldest: {formatRecent(oldestAt)}</Text>
      </View>
      <Chevron />
    </Touch>
  );
}
