import type { Done } from '@townbell/contract/common';
import type { Article, ArticleDetails, Headline } from '@townbell/contract/news';
import { useEffect } from 'react';
import type { KeptFile } from '../device/device';
import { ApiError, codeOf } from '../network/api-error';
import type { Write } from '../outbox/item';
import { usePagedRead, useRead, type PagedRead, type Read } from './reading';
import { useRecordApi, type RecordApi } from './records';
import { useIsPublished, useNoteRetraction } from './retractions';
import { useSend, useUpload } from './sending';

export function useNews(): PagedRead<Headline> {
  const read = usePagedRead<Headline>({ topic: 'news', path: '/news' });
  const isPublished = useIsPublished();
  return { ...read, data: read.data?.filter(isPublished) };
}

const RETRACTED = new ApiError('refused', {
  code: 'retracted',
  message: 'This article has been retracted.',
});

export function useArticle(id: string): Read<Article> {
  const read = useRead<Article>({ topic: 'news', path: `/news/${id}` });
  const isPublished = useIsPublished();
  const noteRetraction = useNoteRetraction();
  const isGone = codeOf(read.error) === 'notFound';
  useEffect(() => {
    if (isGone) noteRetraction(id);
  }, [id, isGone, noteRetraction]);
  return isPublished({ id }) ? read : { ...read, data: undefined, error: RETRACTED };
}

export const useArticleApi = (): RecordApi<Article> => useRecordApi('/news', 'news', 'home');

/** The article keeps the picture that it has until the new one is in. */
export function useSetPicture(): (article: Article, picture: KeptFile) => Promise<unknown> {
  const upload = useUpload('news', 'home');
  return ({ id, imageUrl }, picture) => {
    const fields = { clientId: picture.name, parentKind: 'news', parentId: id };
    return upload('/media', imageUrl ? { ...fields, replaces: imageUrl } : fields, picture);
  };
}

export function useRetractArticle(id: string): () => Promise<Done> {
  const send = useSend('news', 'home', 'retractions');
  return () => send('delete', `/news/${id}`);
}

export const publishArticle = (article: ArticleDetails, image: KeptFile[]): Write => ({
  kind: 'article.publish',
  title: `Article: ${article.title}`,
  path: '/news',
  payload: article,
  attach: { parentKind: 'news', files: image },
  topics: ['news', 'home'],
});
