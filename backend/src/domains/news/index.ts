import { mayChangeArticle } from '@townbell/contract/news';
import type { Domain } from '../../core/domain.ts';
import { findAreaOfArticle, listArticlesReadBy } from './queries.ts';
import { findReadableArticle } from './reading.ts';
import { routes } from './routes.ts';
import { refreshNews } from './service.ts';

export const news: Domain = {
  routes,

  mediaParent: {
    kind: 'news',
    allowsReplacing: true,
    onAttached: async (services, tx, id) =>
      refreshNews(services, tx, await findAreaOfArticle(tx, id)),
    async fileLimit(sql, actor, id) {
      const article = await findReadableArticle(sql, actor, id);
      return article && mayChangeArticle(actor, article) ? 1 : undefined;
    },
    mayRead: async (sql, actor, id) => (await findReadableArticle(sql, actor, id)) !== undefined,
  },

  exportUser: async ({ db }, userId) => ({ articlesRead: await listArticlesReadBy(db, userId) }),
};
