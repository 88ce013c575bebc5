import type { Domain } from '../../core/domain.ts';
import { findArticle } from './queries.ts';
import { routes } from './routes.ts';
import { announceNews } from './service.ts';

export const news: Domain = {
  routes,
  mediaParent: {
    kind: 'news',
    allowsReplacing: true,
    onAttached: announceNews,
    fileLimit: async (sql, actor, id) =>
      actor.role === 'officer' && (await findArticle(sql, id)) ? 1 : undefined,
    // Every user reads the news, and retracting an article deletes its image.
    mayRead: () => Promise.resolve(true),
  },
};
