import type { ReactNode } from 'react';
import { useOpenScreen, type PlainRoute } from '../routing/routes';
import { colors } from '../theme/theme';
import type { LucideIcon } from './ui/icons';
import { Text } from './ui/Text';
import { Touch } from './ui/Touch';

export interface ShortcutProps {
  label: string;
  icon: LucideIcon;
  screen: PlainRoute;
}

/** A tile that opens a screen. */
export function Shortcut({ label, icon: Icon, screen }: ShortcutProps): ReactNode {
  const open = useOpenScreen();
  return (
    <Touch className="grow items-center gap-1 py-2.5" onPress={() => open(screen)}>
      <Icon size={22} color={colors.brand} />
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Touch>
  );
}
