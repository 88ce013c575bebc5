import { Done, Id, IdParams, pageOf } from '@townbell/contract/common';
import {
  Article,
  ArticleEdit,
  Headline,
  NewArticle,
  NewsQuery,
  PUBLISHING_ROLES,
} from '@townbell/contract/news';
import { OptionalBody } from '@townbell/contract/writes';
import type { App } from '../../core/domain.ts';
import { wholeList } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { listRetractedIds } from './queries.ts';
import { markArticleRead, readArticle, readNews } from './reading.ts';
import { editArticle, publishArticle, retractArticle } from './service.ts';

export function routes(app: App, services: Services): void {
  app.get(
    '/news',
    { schema: { querystring: NewsQuery, response: { 200: pageOf(Headline) } } },
    ({ actor, query }) => readNews(services.db, actor, query),
  );

  app.get('/news/retracted', { schema: { response: { 200: pageOf(Id) } } }, async ({ actor }) =>
    wholeList(await listRetractedIds(services.db, actor)),
  );

  app.get(
    '/news/:id',
    { schema: { params: IdParams, response: { 200: Article } } },
    ({ actor, params }) => readArticle(services.db, actor, params.id),
  );

  app.post(
    '/news/:id/read',
    { schema: { params: IdParams, body: OptionalBody, response: { 200: Done } } },
    ({ actor, params }) => markArticleRead(services, actor, params.id),
  );

  const config = { access: PUBLISHING_ROLES };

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
