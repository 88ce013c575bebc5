import { NATION } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { LivePill } from '../../components/LivePill';
import { Segments } from '../../components/ui/Segments';
import { NoDay, useChosenDay } from '../overview/ChosenDay';
import { BriefingButton, OverviewTab } from '../overview/OverviewView';
import type { FeedChoice } from './FeedFilters';
import { FeedTab } from './FeedTab';
import { ReviewNextButton, ReviewTab, useReviewChoice } from './ReviewTab';
import { TallyTab } from './TallyTab';

const TABS = { overview: 'Overview', feed: 'Feed', review: 'Review', tally: 'Tally' };

export function SituationRoomScreen(): ReactNode {
  const [tab, setTab] = useState<keyof typeof TABS>('overview');
  const day = useChosenDay();
  const reviewChoice = useReviewChoice();
  // Held here so that they outlast a change of tab. They are not kept for next time, since a
  // forgotten filter would hide serious reports.
  const [feedChoice, setFeedChoice] = useState<FeedChoice>({ filters: {}, place: NATION });
  const footers: Partial<Record<keyof typeof TABS, ReactNode>> = {
    overview: day.pollDate && <BriefingButton pollDate={day.pollDate} />,
    review: <ReviewNextButton {...reviewChoice} />,
  };

  return (
    <Screen title="Situation Room" action={<LivePill />} footer={footers[tab]}>
      <View className="px-4 pb-1 pt-3">
        <Segments choices={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'overview' &&
        (day.pollDate ? <OverviewTab day={day} pollDate={day.pollDate} /> : <NoDay {...day} />)}
      {tab === 'feed' && <FeedTab choice={feedChoice} onChange={setFeedChoice} />}
      {tab === 'review' && <ReviewTab {...reviewChoice} />}
      {tab === 'tally' && <TallyTab />}
    </Screen>
  );
}
