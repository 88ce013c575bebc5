import { DONE, type Done } from '@townbell/contract/common';
import type { Article, ArticleEdit, NewArticle } from '@townbell/contract/news';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { found } from '../../core/errors.ts';
import { once } from '../../core/once.ts';
import type { Parts } from '../../core/parts.ts';
import { audit } from '../audit/service.ts';
import { removeFiles } from '../media/service.ts';
import { findArticleByClientId, insertArticle, markRetracted, updateArticle } from './queries.ts';

export function publishArticle(parts: Parts, actor: Actor, article: NewArticle): Promise<Article> {
  const create = async (tx: Transaction): Promise<Article> => {
    const published = await insertArticle(tx, actor.id, article, parts.now());
    await audit(parts, tx, actor, { action: 'article.publish', subjectId: published.id });
    return published;
  };
  return once(
    () => parts.db.transaction(create),
    () => findArticleByClientId(parts.db, actor.id, article.clientId),
  );
}

export function editArticle(
  parts: Parts,
  actor: Actor,
  id: string,
  edit: ArticleEdit,
): Promise<Article> {
  return parts.db.transaction(async (tx) => {
    if (!edit.keepImage) await removeFiles(parts, tx, 'news', [id]);
    await audit(parts, tx, actor, { action: 'article.edit', subjectId: id });
    return found(await updateArticle(tx, id, edit), 'article');
  });
}

export function retractArticle(parts: Parts, actor: Actor, id: string): Promise<Done> {
  return parts.db.transaction(async (tx) => {
    found(await markRetracted(tx, id), 'article');
    await removeFiles(parts, tx, 'news', [id]);
    await audit(parts, tx, actor, { action: 'article.retract', subjectId: id });
    return DONE;
  });
}
