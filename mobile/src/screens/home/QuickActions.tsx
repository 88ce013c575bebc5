import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GraduationCapIcon,
  HeartHandshakeIcon,
  SirenIcon,
  VoteIcon,
  type LucideIcon,
} from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { useOpenScreen, type PlainRoute } from '../../routing/routes';
import { colors, shadows } from '../../theme/theme';

const ACTIONS: { label: string; icon: LucideIcon; screen: PlainRoute }[] = [
  { label: 'Report', icon: SirenIcon, screen: 'ReportIncident' },
  { label: 'Result', icon: VoteIcon, screen: 'Sheets' },
  { label: 'Training', icon: GraduationCapIcon, screen: 'Training' },
  { label: 'Donate', icon: HeartHandshakeIcon, screen: 'Donate' },
];

export function QuickActions(): ReactNode {
  const open = useOpenScreen();
  return (
    <View className="flex-row gap-2">
      {ACTIONS.map(({ label, icon: Icon, screen }) => (
        <Touch
          key={screen}
          className="flex-1 items-center gap-1 rounded-lg bg-card py-3"
          style={shadows.card}
          onPress={() => open(screen)}
        >
          <Icon size={22} color={colors.brand} />
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Touch>
      ))}
    </View>
  );
}
