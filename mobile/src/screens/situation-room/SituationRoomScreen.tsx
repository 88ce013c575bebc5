import { NATION } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { LivePill } from '../../components/LivePill';
import { Segments } from '../../components/ui/Segments';
import type { FeedChoice } from './FeedFilters';
import { FeedTab } from './FeedTab';
import { ReviewTab } from './ReviewTab';
import { TallyTab } from './TallyTab';

const TABS = { feed: 'Feed', review: 'Review', tally: 'Tally' };

export function SituationRoomScreen(): ReactNode {
  const [tab, setTab] = useState<keyof typeof TABS>('feed');
  // Held here so that they outlast a change of tab. They are not kept for next time, since a
  // forgotten filter would hide serious reports.
  const [feedChoice, setFeedChoice] = useState<FeedChoice>({ filters: {}, place: NATION });

  return (
    <Screen title="Situation Room" action={<LivePill />}>
      <View className="px-4 pt-4">
        <Segments choices={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'feed' && <FeedTab choice={feedChoice} onChange={setFeedChoice} />}
      {tab === 'review' && <ReviewTab />}
      {tab === 'tally' && <TallyTab />}
    </Screen>
  );
}
