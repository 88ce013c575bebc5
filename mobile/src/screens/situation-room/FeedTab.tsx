import type { ReportSummary } from '@townbell/contract/reports';
import { useRef, type ReactNode } from 'react';
import { View, type FlatList } from 'react-native';
import { useFeed } from '../../api/feed';
import { List } from '../../components/layout/List';
import { ReportCard } from '../../components/reports/ReportCard';
import { Button } from '../../components/ui/Button';
import { ArrowUpIcon, RadioTowerIcon } from '../../components/ui/icons';
import { countOf } from '../../format/words';
import { shadows } from '../../theme/theme';
import { FeedFilters, type FeedChoiceProps } from './FeedFilters';

export function FeedTab({ choice, onChange }: FeedChoiceProps): ReactNode {
  const feed = useFeed(choice.filters);
  const list = useRef<FlatList<ReportSummary>>(null);

  async function showNew(): Promise<void> {
    await feed.refetch();
    list.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <View className="flex-1">
      <List
        ref={list}
        read={feed}
        header={<FeedFilters choice={choice} onChange={onChange} />}
        empty={{
          icon: RadioTowerIcon,
          title: 'No reports here yet',
          hint: 'New ones that match these filters appear as they arrive.',
        }}
        // Without the reviewer's reason, a row is as tall after a decision as before it.
        renderItem={(report) => <ReportCard report={{ ...report, reason: null }} />}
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
