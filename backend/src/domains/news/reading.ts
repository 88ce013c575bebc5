import { isInScope, scopeOf } from '@townbell/contract/accounts';
import { DONE, type Done, type Page } from '@townbell/contract/common';
import type { Article, Headline, NewsQuery } from '@townbell/contract/news';
import { NATION, type UnitRef } from '@townbell/contract/units';
import { livesIn, type Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import { forbidden, found } from '../../core/errors.ts';
import { toPage } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { markReadAbout } from '../notices/service.ts';
import {
  countReads,
  findArticle,
  insertRead,
  listHeadlines,
  listHeadlinesWithin,
} from './queries.ts';

export const areaOf = ({ unit }: Headline): UnitRef => unit ?? NATION;

/** The code of the widest area in which the actor may publish. */
export function publishingAreaCode(actor: Actor): string {
  const area = actor.role === 'officer' ? NATION : scopeOf(actor);
  if (!area) throw forbidden();
  return area.code;
}

/** An article is read by those who live in its area or coordinate it, and by officers. */
export async function findReadableArticle(
  sql: Sql,
  actor: Actor,
  id: string,
): Promise<Article | undefined> {
  const article = await findArticle(sql, actor.id, id);
  if (!article || article.retracted) return undefined;
  const area = areaOf(article);
  const mayRead = livesIn(actor, area.id) || isInScope(actor, area) || actor.role === 'officer';
  return mayRead ? article : undefined;
}

export async function readArticle(sql: Sql, actor: Actor, id: string): Promise<Article> {
  const article = found(await findReadableArticle(sql, actor, id), 'article');
  if (article.authorId !== actor.id || areaOf(article).level === 'pu') return article;
  return { ...article, ...(await countReads(sql, id)) };
}

export async function readNews(
  sql: Sql,
  actor: Actor,
  { view, cursor }: NewsQuery,
): Promise<Page<Headline>> {
  if (view === 'home') return toPage(await listHeadlines(sql, actor, cursor));
  return toPage(await listHeadlinesWithin(sql, actor, publishingAreaCode(actor), cursor));
}

export async function markArticleRead(services: Services, actor: Actor, id: string): Promise<Done> {
  await services.db.transaction(async (tx) => {
    const { authorId, priority } = found(await findReadableArticle(tx, actor, id), 'article');
    if (authorId === actor.id) return;
    await insertRead(tx, id, actor.id);
    if (priority === 'urgent')
      await markReadAbout(services, tx, actor, { kind: 'announcement.urgent', subjectId: id });
  });
  return DONE;
}
