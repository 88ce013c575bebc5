import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading } from '../../components/ui/Heading';
import { IconDisc } from '../../components/ui/IconDisc';
import { Chevron, Row } from '../../components/ui/Row';
import { Touch } from '../../components/ui/Touch';
import { shadows } from '../../theme/theme';
import { useNeeds } from './use-needs';

export function NeedsYou(): ReactNode {
  const needs = useNeeds();
  if (needs.length === 0) return null;
  return (
    <>
      <Heading title="Needs you" />
      <View className="rounded-lg bg-card px-4 py-1" style={shadows.card}>
        {needs.map(({ key, title, detail, icon, tone, open }, index) => (
          <Touch
            key={key}
            className={`py-3 ${index > 0 ? 'border-t border-line' : ''}`}
            onPress={open}
          >
            <Row
              lead={<IconDisc icon={icon} tone={tone} />}
              title={title}
              caption={detail ?? undefined}
              tail={<Chevron />}
            />
          </Touch>
        ))}
      </View>
    </>
  );
}
