import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Shortcut, type ShortcutProps } from '../../components/Shortcut';
import {
  GraduationCapIcon,
  HeartHandshakeIcon,
  SirenIcon,
  VoteIcon,
} from '../../components/ui/icons';
import { TextGrowthLimit } from '../../components/ui/large-text';
import { shadows } from '../../theme/theme';

const ACTIONS: ShortcutProps[] = [
  { label: 'Report', icon: SirenIcon, screen: 'ReportIncident' },
  { label: 'Result', icon: VoteIcon, screen: 'Sheets' },
  { label: 'Training', icon: GraduationCapIcon, screen: 'Training' },
  { label: 'Donate', icon: HeartHandshakeIcon, screen: 'Donate' },
];

export function QuickActions(): ReactNode {
  return (
    <View className="flex-row gap-2">
      {ACTIONS.map((action) => (
        <View key={action.screen} className="flex-1 rounded-lg bg-card py-0.5" style={shadows.card}>
          <TextGrowthLimit value={1.2}>
            <Shortcut {...action} />
          </TextGrowthLimit>
        </View>
      ))}
    </View>
  );
}
