import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useNews } from '../../api/news';
import { useQueued } from '../../api/queued';
import { HeadlineCard } from '../../components/HeadlineCard';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { Button } from '../../components/ui/Button';
import { NewspaperIcon, PencilIcon } from '../../components/ui/icons';
import { useAppNavigation } from '../../routing/routes';

export function NewsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isOfficer = useMe().role === 'officer';
  const queued = useQueued((item) => item.kind === 'article.publish');
  return (
    <Screen
      title="News"
      footer={
        isOfficer && (
          <Button
            title="Compose"
            icon={PencilIcon}
            onPress={() => navigation.navigate('Compose')}
          />
        )
      }
    >
      <List
        read={useNews()}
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
