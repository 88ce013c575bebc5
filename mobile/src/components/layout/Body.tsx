import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { usePullToRefresh } from './use-pull-to-refresh';

interface Props {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling content. */
export function Body({ children, onRefresh }: Props): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" refreshControl={usePullToRefresh(onRefresh)}>
      <View className="gap-3 p-4">{children}</View>
    </ScrollView>
  );
}
