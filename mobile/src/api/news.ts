import type { Done } from '@townbell/contract/common';
import type { Article, Headline, NewArticle, NewsQuery } from '@townbell/contract/news';
import { useEffect } from 'react';
import { editHeadline } from '../cache/headlines';
import type { KeptFile } from '../device/device';
import { ApiError, codeOf } from '../network/api-error';
import type { Write } from '../outbox/item';
import { useUserSession } from '../session/context';
import { keyOf, usePagedRead, useRead, type PagedRead, type Read, type Source } from './reading';
import { useRecordApi, type RecordApi } from './records';
import { useIsPublished, useNoteRetraction } from './retractions';
import { useSend, useUpload } from './sending';

export function useNews(view: NewsQuery['view']): PagedRead<Headline> {
  // With no parameters, the usual view finds the list that version 0.1.0 saved.
  const params = view === 'home' ? {} : { view };
  const read = usePagedRead<Headline>({ topic: 'news', path: '/news', params });
  const isPublished = useIsPublished();
  return { ...read, data: read.data?.filter(isPublished) };
}

const RETRACTED = new ApiError('refused', {
  code: 'retracted',
  message: 'This article has been retracted.',
});

export const articleAt = (id: string): Source => ({ topic: 'news', path: `/news/${id}` });

export function useArticle(id: string): Read<Article> {
  const read = useRead<Article>(articleAt(id));
  const isPublished = useIsPublished();
  const noteRetraction = useNoteRetraction();
  const isGone = codeOf(read.error) === 'notFound';
  useEffect(() => {
    if (isGone) noteRetraction(id);
  }, [id, isGone, noteRetraction]);
  return isPublished({ id }) ? read : { ...read, data: undefined, error: RETRACTED };
}

/** Marks an article that is on screen as read: on the phone at once, and on the server when it can. */
export function useMarkArticleRead({ id, unread }: Article): void {
  const { queryClient, readMarks } = useUserSession();
  useEffect(() => {
    if (!unread) return;
    queryClient.setQueryData<Article>(
      keyOf(articleAt(id)),
      (article) => article && { ...article, unread: false },
    );
    editHeadline(queryClient, id, { unread: false });
    void readMarks.add({ path: `/news/${id}/read` });
  }, [id, queryClient, readMarks, unread]);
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

export const publishArticle = (
  article: Omit<NewArticle, 'clientId'>,
  image: KeptFile[],
): Write => ({
  kind: 'article.publish',
  title: `Article: ${article.title}`,
  path: '/news',
  payload: article,
  attach: { parentKind: 'news', files: image },
  topics: ['news', 'home'],
});
