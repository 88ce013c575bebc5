import { PUBLISHING_ROLES } from '@townbell/contract/news';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../api/accounts';
import { useNews } from '../../api/news';
import { useQueued } from '../../api/queued';
import { HeadlineCard } from '../../components/HeadlineCard';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { Button } from '../../components/ui/Button';
import { NewspaperIcon, PencilIcon } from '../../components/ui/icons';
import { Segments } from '../../components/ui/Segments';
import { useAppNavigation, type RouteProps } from '../../routing/routes';

const VIEWS = { home: 'For you', managed: 'All your areas' };

export function NewsScreen({ route }: RouteProps<'News'>): ReactNode {
  const navigation = useAppNavigation();
  const mayPublish = PUBLISHING_ROLES.includes(useMe().role);
  const view = mayPublish ? (route.params?.view ?? 'home') : 'home';
  const queued = useQueued((item) => item.kind === 'article.publish');
  return (
    <Screen
      title="News"
      footer={
        mayPublish && (
          <Button
            title="Compose"
            icon={PencilIcon}
            onPress={() => navigation.navigate('Compose')}
          />
        )
      }
    >
      {mayPublish && (
        <View className="px-4 pt-4">
          <Segments
            choices={VIEWS}
            value={view}
            onChange={(chosen) => navigation.setParams({ view: chosen })}
          />
        </View>
      )}
      <List
        read={useNews(view)}
        header={queued.length > 0 && <QueuedCards items={queued} />}
        empty={{
          icon: NewspaperIcon,
          title: 'No news yet',
          hint: "Announcements from the movement's leaders appear here.",
        }}
        renderItem={(headline) => <HeadlineCard headline={headline} />}
      />
    </Screen>
  );
}
