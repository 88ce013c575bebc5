import type { Headline } from '@townbell/contract/news';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatRecent } from '../format/times';
import { nameOf } from '../format/units';
import { dotted } from '../format/words';
import { useAppNavigation } from '../routing/routes';
import { Photo } from './photos/Photo';
import { Card } from './ui/Card';
import { Pill, PillRow } from './ui/Pill';
import { Row } from './ui/Row';

export function NewsPills({ official, pinned, priority, unread }: Headline): ReactNode {
  const pills = [
    priority === 'urgent' && <Pill key="urgent" tone="bad" label="Urgent" />,
    priority === 'important' && <Pill key="important" tone="caution" label="Important" />,
    pinned && <Pill key="pinned" tone="accent" label="Pinned" />,
    official && <Pill key="official" tone="brand" label="Official" />,
    unread && <Pill key="unread" tone="note" label="Unread" />,
  ].filter(Boolean);
  return pills.length > 0 && <PillRow>{pills}</PillRow>;
}

export function HeadlineCard({ headline }: { headline: Headline }): ReactNode {
  const navigation = useAppNavigation();
  const { id, title, imageUrl, publishedAt, unit } = headline;
  const thumbnail = imageUrl && (
    <View className="h-16 w-16 overflow-hidden rounded-md bg-well">
      <Photo source={imageUrl} size="thumbnail" label="Picture" />
    </View>
  );
  return (
    <Card onPress={() => navigation.navigate('Article', { id })}>
      <NewsPills {...headline} />
      <Row
        title={title}
        caption={dotted(unit && nameOf(unit), formatRecent(publishedAt))}
        tail={thumbnail}
      />
    </Card>
  );
}
