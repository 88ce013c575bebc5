import { mayChangeArticle, type Article } from '@townbell/contract/news';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useArticle, useMarkArticleRead, useRetractArticle } from '../../api/news';
import { NewsPills } from '../../components/HeadlineCard';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { Markdown } from '../../components/markdown/Markdown';
import { PhotoTile } from '../../components/photos/PhotoTile';
import { Button, ButtonRow, LinkButton } from '../../components/ui/Button';
import { PencilIcon } from '../../components/ui/icons';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { formatMoment } from '../../format/times';
import { nameOf } from '../../format/units';
import { countOf, dotted } from '../../format/words';
import { useAppNavigation, useLeave, type RouteProps } from '../../routing/routes';
import { useDevice } from '../../session/context';

function ArticleTools({ id }: { id: string }): ReactNode {
  const navigation = useAppNavigation();
  const leave = useLeave();
  const retract = useRetractArticle(id);
  return (
    <ButtonRow>
      <ConfirmButton
        title="Retract"
        question="Retract this article?"
        consequence="It leaves the feed for good."
        answer="Yes, retract it"
        onPress={() => retract().then(leave)}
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

function ArticleView({ article }: { article: Article }): ReactNode {
  useMarkArticleRead(article);
  const { title, unit, publishedAt, readCount, imageUrl, body } = article;
  return (
    <>
      <NewsPills {...article} unread={false} />
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text variant="caption">
        {dotted(unit && `For ${nameOf(unit)}`, formatMoment(publishedAt))}
      </Text>
      {readCount !== undefined && (
        <Text variant="label">Read by {countOf(readCount, 'member')}</Text>
      )}
      {imageUrl ? <PhotoTile large source={imageUrl} label="the picture" /> : null}
      <Markdown>{body}</Markdown>
    </>
  );
}

export function ArticleScreen({ route }: RouteProps<'Article'>): ReactNode {
  const { handoff } = useDevice();
  const me = useMe();
  return (
    <DetailScreen
      title="News"
      read={useArticle(route.params.id)}
      action={({ title, body }) => (
        <LinkButton title="Share" onPress={() => handoff.shareText(`${title}\n\n${body}`)} />
      )}
      footer={(article) => mayChangeArticle(me, article) && <ArticleTools id={article.id} />}
    >
      {(article) => <ArticleView article={article} />}
    </DetailScreen>
  );
}
