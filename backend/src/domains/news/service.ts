import { DONE, type Done } from '@townbell/contract/common';
import type { Article, ArticleEdit, NewArticle } from '@townbell/contract/news';
import { NATION } from '@townbell/contract/units';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { found, notFound } from '../../core/errors.ts';
import { idempotent, idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { mustBeCurrent } from '../../core/versions.ts';
import { audit } from '../audit/service.ts';
import { removeFiles } from '../media/service.ts';
import {
  findArticle,
  findArticleByClientId,
  insertArticle,
  lockArticle,
  markRetracted,
  updateArticle,
} from './queries.ts';

export { listLatestHeadlines } from './queries.ts';

export function announceNews({ live }: Services, tx: Transaction): void {
  live.refreshResidents(tx, NATION, ['news', 'home']);
}

export function publishArticle(
  services: Services,
  actor: Actor,
  article: NewArticle,
): Promise<Article> {
  const create = async (tx: Transaction): Promise<Article> => {
    const published = await insertArticle(tx, actor.id, article, services.now());
    await audit(services, tx, actor, { action: 'article.publish', subjectId: published.id });
    announceNews(services, tx);
    return published;
  };
  return idempotent(
    () => services.db.transaction(create),
    () => findArticleByClientId(services.db, actor.id, article.clientId),
  );
}

export async function editArticle(
  services: Services,
  actor: Actor,
  id: string,
  edit: ArticleEdit,
): Promise<Article> {
  const key = { userId: actor.id, clientId: edit.clientId, action: `article.edit:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    const article = await lockArticle(tx, id);
    if (!article || article.retracted) throw notFound('article');
    mustBeCurrent(article, edit);
    await updateArticle(tx, id, edit);
    if (!edit.keepImage) await removeFiles(services, tx, 'news', [id]);
    await audit(services, tx, actor, { action: 'article.edit', subjectId: id });
    announceNews(services, tx);
  });
  return found(await findArticle(services.db, id), 'article');
}

export async function retractArticle(services: Services, actor: Actor, id: string): Promise<Done> {
  await services.db.transaction(async (tx) => {
    if (found(await lockArticle(tx, id), 'article').retracted) return;
    await markRetracted(tx, id);
    await removeFiles(services, tx, 'news', [id]);
    await audit(services, tx, actor, { action: 'article.retract', subjectId: id });
    // Each phone hides the article on hearing this, with no request of its own.
    services.live.publish(tx, [`residents:${NATION.id}`], { type: 'article.retracted', id });
    announceNews(services, tx);
  });
  return DONE;
}
