import type { Done } from '@townbell/contract/common';
import type { Article, ArticleDetails, ArticleEdit, Headline } from '@townbell/contract/news';
import type { KeptFile } from '../device/device';
import type { Write } from '../outbox/item';
import { usePagedRead, useRead, type PagedRead, type Read } from './reading';
import { useAttach, useSend } from './sending';

export const useNews = (): PagedRead<Headline> => usePagedRead({ topic: 'news', path: '/news' });

export const useArticle = (id: string): Read<Article> =>
  useRead({ topic: 'news', path: `/news/${id}` });

export function useEditArticle(
  id: string,
): (edit: ArticleEdit, newImage: KeptFile | undefined) => Promise<void> {
  const send = useSend('news', 'home');
  const attach = useAttach('news', id, 'news', 'home');
  return async (edit, newImage) => {
    await send('put', `/news/${id}`, { ...edit, keepImage: edit.keepImage && !newImage });
    if (newImage) await attach(newImage);
  };
}

export function useRetractArticle(id: string): () => Promise<Done> {
  const send = useSend('news', 'home');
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
