import { Done, Id, IdParams, pageOf, PageQuery } from '@townbell/contract/common';
import { Article, ArticleEdit, Headline, NewArticle } from '@townbell/contract/news';
import type { App } from '../../core/domain.ts';
import { found } from '../../core/errors.ts';
import { toPage, wholeList } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { findArticle, listHeadlines, listRetractedIds } from './queries.ts';
import { editArticle, publishArticle, retractArticle } from './service.ts';

export function routes(app: App, services: Services): void {
  app.get(
    '/news',
    { schema: { querystring: PageQuery, response: { 200: pageOf(Headline) } } },
    async ({ query }) => toPage(await listHeadlines(services.db, query.cursor)),
  );

  app.get('/news/retracted', { schema: { response: { 200: pageOf(Id) } } }, async () =>
    wholeList(await listRetractedIds(services.db)),
  );

  app.get(
    '/news/:id',
    { schema: { params: IdParams, response: { 200: Article } } },
    async ({ params }) => found(await findArticle(services.db, params.id), 'article'),
  );

  const config = { access: ['officer'] } as const;

  app.post(
    '/news',
    { config, schema: { body: NewArticle, response: { 200: Article } } },
    ({ actor, body }) => publishArticle(services, actor, body),
  );

  app.put(
    '/news/:id',
    { config, schema: { params: IdParams, body: ArticleEdit, response: { 200: Article } } },
    ({ actor, params, body }) => editArticle(services, actor, params.id, body),
  );

  app.delete(
    '/news/:id',
    { config, schema: { params: IdParams, response: { 200: Done } } },
    ({ actor, params }) => retractArticle(services, actor, params.id),
  );
}
