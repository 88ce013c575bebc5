import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../../theme/theme';
import { usePress } from '../ui/use-press';

export function usePullToRefresh(
  refetch: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { press, isBusy } = usePress(refetch);
  return (
    refetch && (
      <RefreshControl
        refreshing={isBusy}
        onRefresh={press}
        colors={[colors.brand]}
        tintColor={colors.brand}
      />
    )
  );
}
