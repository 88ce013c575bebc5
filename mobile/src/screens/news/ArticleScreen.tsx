import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useArticle, useRetractArticle } from '../../api/news';
import { NewsPills } from '../../components/HeadlineCard';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { Markdown } from '../../components/markdown/Markdown';
import { PhotoTile } from '../../components/photos/PhotoTile';
import { Button, ButtonRow, LinkButton } from '../../components/ui/Button';
import { PencilIcon } from '../../components/ui/icons';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { formatMoment } from '../../format/times';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { useDevice } from '../../session/context';

function OfficerTools({ id }: { id: string }): ReactNode {
  const navigation = useAppNavigation();
  const retract = useRetractArticle(id);
  return (
    <ButtonRow>
      <ConfirmButton
        title="Retract"
        question="Retract this article?"
        consequence="It leaves the feed for good."
        answer="Yes, retract it"
        onPress={() => retract().then(() => navigation.goBack())}
      />
      <Button
        grow
        title="Edit article"
        variant="outline"
        icon={PencilIcon}
        onPress={() => navigation.navigate('EditArticle', { id })}
      />
    </ButtonRow>
  );
}

export function ArticleScreen({ route }: RouteProps<'Article'>): ReactNode {
  const { handoff } = useDevice();
  const isOfficer = useMe().role === 'officer';
  return (
    <DetailScreen
      title="News"
      read={useArticle(route.params.id)}
      action={({ title, body }) => (
        <LinkButton title="Share" onPress={() => handoff.shareText(`${title}\n\n${body}`)} />
      )}
      footer={({ id }) => isOfficer && <OfficerTools id={id} />}
    >
      {(article) => (
        <>
          <NewsPills {...article} />
          <Text role="heading" variant="headline">
            {article.title}
          </Text>
          <Text variant="caption">{formatMoment(article.publishedAt)}</Text>
          {article.imageUrl ? (
            <PhotoTile large source={article.imageUrl} label="the picture" />
          ) : null}
          <Markdown>{article.body}</Markdown>
        </>
      )}
    </DetailScreen>
  );
}
