import { scopeOf } from '@townbell/contract/accounts';
import type { UnitRef } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../api/accounts';
import { placeWithin } from '../../format/units';
import { colors } from '../../theme/theme';
import { MapPinIcon } from '../ui/icons';
import { Text } from '../ui/Text';

/** Says which part of a coordinator's area a card belongs to. */
export function PlaceInScope({ unit }: { unit: UnitRef }): ReactNode {
  const scope = scopeOf(useMe());
  const place = scope && placeWithin(unit, scope);
  if (!place) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <MapPinIcon size={14} color={colors.muted} />
      <Text variant="caption" className="flex-1">
        {place}
      </Text>
    </View>
  );
}
