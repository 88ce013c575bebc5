import type { Home } from '@townbell/contract/home';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHome } from '../../api/home';
import { useIsPublished } from '../../api/retractions';
import { useMyTasks } from '../../api/tasks';
import { Celebration } from '../../components/badges/Celebration';
import { HeadlineCard } from '../../components/HeadlineCard';
import { LightStatusBar } from '../../components/layout/LightStatusBar';
import { Loaded } from '../../components/layout/Loaded';
import { OfflineBanner } from '../../components/layout/OfflineBanner';
import { usePullToRefresh } from '../../components/layout/use-pull-to-refresh';
import { TaskCard } from '../../components/tasks/TaskCard';
import { Heading } from '../../components/ui/Heading';
import { ListChecksIcon, NewspaperIcon } from '../../components/ui/icons';
import { RowCard } from '../../components/ui/Row';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { useAppNavigation } from '../../routing/routes';
import { colors } from '../../theme/theme';
import { AccountPrompts } from '../account/AccountPrompts';
import { ObserverDay } from '../postings/ObserverDay';
import { DonationNotice } from './DonationNotice';
import { HomeHeader } from './HomeHeader';
import { NeedsYou } from './NeedsYou';
import { NextEvent } from './NextEvent';
import { QuickActions } from './QuickActions';
import { StandingCard } from './StandingCard';
import { UnsentNotice } from './UnsentNotice';

function Sections({ home }: { home: Home }): ReactNode {
  const navigation = useAppNavigation();
  const news = [...home.pinned, ...home.news].filter(useIsPublished());
  const myTasks = useMyTasks().data;
  return (
    <>
      <Heading title="Your next event" />
      <NextEvent fromHome={home.nextEvent} />
      <Heading
        title="Open tasks near you"
        link={{
          title: 'All tasks',
          onPress: () => navigation.navigate('Tabs', { screen: 'Tasks' }),
        }}
      />
      {home.tasks.map((task) => (
        <TaskCard key={task.id} task={myTasks?.find(({ id }) => id === task.id) ?? task} />
      ))}
      {home.tasks.length === 0 && (
        <RowCard
          icon={ListChecksIcon}
          title={myTasks?.length ? 'No more tasks to take' : 'No tasks in your area yet'}
          caption="New ones that you can take appear here."
        />
      )}
      <Heading
        title="Latest news"
        link={{ title: 'All news', onPress: () => navigation.navigate('News') }}
      />
      {news.map((headline) => (
        <HeadlineCard key={headline.id} headline={headline} />
      ))}
      {news.length === 0 && (
        <RowCard icon={NewspaperIcon} title="No news yet" caption="Announcements appear here." />
      )}
    </>
  );
}

export function HomeScreen(): ReactNode {
  const home = useHome();
  return (
    <View className="flex-1 bg-brand-deep" style={{ paddingTop: useSafeAreaInsets().top }}>
      <LightStatusBar />
      <OfflineBanner />
      <ScrollArea
        style={{ backgroundColor: colors.canvas }}
        refreshControl={usePullToRefresh(home.refetch)}
      >
        <HomeHeader />
        <View className="-mt-16 gap-3 p-4">
          <ObserverDay />
          {home.data && <StandingCard home={home.data} />}
          <QuickActions />
          <UnsentNotice />
          <DonationNotice />
          <AccountPrompts />
          <NeedsYou />
          <Celebration />
          <Loaded read={home}>{(data) => <Sections home={data} />}</Loaded>
        </View>
      </ScrollArea>
    </View>
  );
}
