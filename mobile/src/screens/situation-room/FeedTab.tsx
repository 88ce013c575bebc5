import type { FeedQuery, ReportSummary } from '@townbell/contract/reports';
import { useRef, useState, type ReactNode } from 'react';
import { View, type FlatList } from 'react-native';
import { useFeed } from '../../api/feed';
import { List } from '../../components/layout/List';
import { ReportCard } from '../../components/reports/ReportCard';
import { Button } from '../../components/ui/Button';
import { ArrowUpIcon, RadioTowerIcon } from '../../components/ui/icons';
import { countOf } from '../../format/words';
import { shadows } from '../../theme/theme';
import { FeedFilters } from './FeedFilters';

export function FeedTab(): ReactNode {
  const [filters, setFilters] = useState<FeedQuery>({});
  const feed = useFeed(filters);
  const list = useRef<FlatList<ReportSummary>>(null);

  function showNew(): void {
    feed.showNew();
    list.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <View className="flex-1">
      <List
        ref={list}
        read={feed}
        header={<FeedFilters filters={filters} onChange={setFilters} />}
        empty={{
          icon: RadioTowerIcon,
          title: 'No reports here yet',
          hint: 'New ones that match these filters appear as they arrive.',
        }}
        renderItem={(report) => <ReportCard report={report} />}
      />
      {/* Floats, so that its coming moves nothing. */}
      {(feed.newCount > 0 || feed.isBehind) && (
        <View className="absolute bottom-4 self-center rounded-lg" style={shadows.raised}>
          <Button
            title={feed.newCount > 0 ? `Show ${countOf(feed.newCount, 'new report')}` : 'Catch up'}
            icon={ArrowUpIcon}
            onPress={showNew}
          />
        </View>
      )}
    </View>
  );
}
