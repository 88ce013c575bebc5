import { DONE, type Done } from '@townbell/contract/common';
import type { Article, ArticleEdit, NewArticle } from '@townbell/contract/news';
import { NATION } from '@townbell/contract/places';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { found, notFound } from '../../core/errors.ts';
import { idempotent, idempotentTransaction } from '../../core/idempotency.ts';
import type { Parts } from '../../core/parts.ts';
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

export function announceNews({ live }: Parts, tx: Transaction): void {
  live.refreshResidents(tx, NATION, ['news', 'home']);
}

export function publishArticle(parts: Parts, actor: Actor, article: NewArticle): Promise<Article> {
  const create = async (tx: Transaction): Promise<Article> => {
    const published = await insertArticle(tx, actor.id, article, parts.now());
    await audit(parts, tx, actor, { action: 'article.publish', subjectId: published.id });
    announceNews(parts, tx);
    return published;
  };
  return idempotent(
    () => parts.db.transaction(create),
    () => findArticleByClientId(parts.db, actor.id, article.clientId),
  );
}

export async function editArticle(
  parts: Parts,
  actor: Actor,
  id: string,
  edit: ArticleEdit,
): Promise<Article> {
  const key = { userId: actor.id, clientId: edit.clientId, action: `article.edit:${id}` };
  await idempotentTransaction(parts, key, async (tx) => {
    const article = await lockArticle(tx, id);
    if (!article || article.retracted) throw notFound('article');
    mustBeCurrent(article, edit);
    await updateArticle(tx, id, edit);
    if (!edit.keepImage) await removeFiles(parts, tx, 'news', [id]);
    await audit(parts, tx, actor, { action: 'article.edit', subjectId: id });
    announceNews(parts, tx);
  });
  return found(await findArticle(parts.db, id), 'article');
}

export async function retractArticle(parts: Parts, actor: Actor, id: string): Promise<Done> {
  await parts.db.transaction(async (tx) => {
    if (found(await lockArticle(tx, id), 'article').retracted) return;
    await markRetracted(tx, id);
    await removeFiles(parts, tx, 'news', [id]);
    await audit(parts, tx, actor, { action: 'article.retract', subjectId: id });
    // Each phone hides the article on hearing this, with no request of its own.
    parts.live.publish(tx, [`residents:${NATION.id}`], { type: 'article.retracted', id });
    announceNews(parts, tx);
  });
  return DONE;
}
