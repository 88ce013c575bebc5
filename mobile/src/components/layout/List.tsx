import type { ReactElement, ReactNode, Ref } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import type { PagedRead, Read } from '../../api/reading';
import { colors } from '../../theme/theme';
import { Button } from '../ui/Button';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { Loaded, usableData } from './Loaded';
import { usePullToRefresh } from './use-pull-to-refresh';

interface Props<Item> {
  read: Read<Item[]> | PagedRead<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Left out when the header has rows of its own to show. */
  empty?: EmptyStateProps;
  header?: ReactNode;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualised list with its loading, empty and failed states, which pages as it is scrolled. */
export function List<Item extends { id: string }>({
  read,
  renderItem,
  empty,
  header,
  ref,
}: Props<Item>): ReactNode {
  const loadMore = 'hasMore' in read && read.hasMore ? read.loadMore : undefined;
  const more = read.error ? (
    <Button title="Load more" variant="outline" onPress={() => loadMore?.()} />
  ) : (
    <ActivityIndicator color={colors.brand} />
  );

  return (
    <FlatList
      ref={ref}
      data={usableData(read)}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      contentContainerStyle={{ gap: 12, padding: 16 }}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(read.refetch)}
      onEndReached={() => !read.error && void loadMore?.()}
      ListHeaderComponent={header ? <View className="gap-3">{header}</View> : null}
      ListEmptyComponent={<Loaded read={read}>{() => empty && <EmptyState {...empty} />}</Loaded>}
      ListFooterComponent={loadMore && more}
    />
  );
}
