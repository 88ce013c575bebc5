import type { Headline } from '@townbell/contract/news';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatRecent } from '../format/times';
import { useAppNavigation } from '../routing/routes';
import { Photo } from './photos/Photo';
import { Card } from './ui/Card';
import { Pill, PillRow } from './ui/Pill';
import { Row } from './ui/Row';

export function NewsPills({ official, pinned }: Headline): ReactNode {
  if (!official && !pinned) return null;
  return (
    <PillRow>
      {pinned && <Pill tone="accent" label="Pinned" />}
      {official && <Pill tone="brand" label="Official" />}
    </PillRow>
  );
}

export function HeadlineCard({ headline }: { headline: Headline }): ReactNode {
  const navigation = useAppNavigation();
  const { id, title, imageUrl, publishedAt } = headline;
  const thumbnail = imageUrl && (
    <View className="h-16 w-16 overflow-hidden rounded-md bg-well">
      <Photo source={imageUrl} size="thumbnail" label="Picture" />
    </View>
  );
  return (
    <Card onPress={() => navigation.navigate('Article', { id })}>
      <NewsPills {...headline} />
      <Row title={title} caption={formatRecent(publishedAt)} tail={thumbnail} />
    </Card>
  );
}
