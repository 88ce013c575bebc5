import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { LivePill } from '../../components/LivePill';
import { Segments } from '../../components/ui/Segments';
import { FeedTab } from './FeedTab';
import { ReviewTab } from './ReviewTab';
import { TallyTab } from './TallyView';

const TABS = { feed: FeedTab, review: ReviewTab, tally: TallyTab };
const LABELS = { feed: 'Feed', review: 'Review', tally: 'Tally' };

export function SituationRoomScreen(): ReactNode {
  const [tab, setTab] = useState<keyof typeof TABS>('feed');
  const CurrentTab = TABS[tab];
  return (
    <Screen title="Situation Room" action={<LivePill />}>
      <View className="px-4 pt-4">
        <Segments choices={LABELS} value={tab} onChange={setTab} />
      </View>
      <CurrentTab />
    </Screen>
  );
}
