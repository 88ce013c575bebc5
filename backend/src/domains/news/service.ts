import { DONE, type Done } from '@townbell/contract/common';
import {
  mayChangeArticle,
  type Article,
  type ArticleDetails,
  type ArticleEdit,
  type NewArticle,
} from '@townbell/contract/news';
import type { UnitRef } from '@townbell/contract/units';
import { mustBeInScope, type Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { forbidden, found, notFound } from '../../core/errors.ts';
import { idempotent, idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { mustBeCurrent } from '../../core/versions.ts';
import { audit } from '../audit/service.ts';
import { removeFiles } from '../media/service.ts';
import { notifyResidents, withdrawFromResidents } from '../notices/service.ts';
import { chosenUnit, unitWithCode } from '../units/service.ts';
import {
  findArticleByClientId,
  insertArticle,
  lockArticle,
  markRetracted,
  updateArticle,
} from './queries.ts';
import { areaOf, publishingAreaCode, readArticle } from './reading.ts';

export { listLatestAndPinned } from './queries.ts';

export function refreshNews({ live }: Services, tx: Transaction, area: UnitRef): void {
  live.refreshResidents(tx, area, ['news', 'home']);
}

function mustBeAllowedTheTag(actor: Actor, { official }: ArticleDetails): void {
  if (official && actor.role !== 'officer') throw forbidden('Only officers tag news as Official.');
}

function mustBeAllowedToChange(actor: Actor, article: Article): void {
  if (!mayChangeArticle(actor, article)) throw forbidden('This article is not yours to change.');
}

async function chosenArea(sql: Sql, actor: Actor, unitId: string | undefined): Promise<UnitRef> {
  if (!unitId) return unitWithCode(sql, publishingAreaCode(actor));
  const area = await chosenUnit(sql, unitId);
  if (actor.role !== 'officer') mustBeInScope(actor, area);
  return area;
}

export function publishArticle(
  services: Services,
  actor: Actor,
  article: NewArticle,
): Promise<Article> {
  const create = async (tx: Transaction): Promise<Article> => {
    mustBeAllowedTheTag(actor, article);
    const area = await chosenArea(tx, actor, article.unitId);
    const published = await insertArticle(
      tx,
      actor.id,
      { ...article, unitId: area.id },
      services.now(),
    );
    const subjectId = published.id;
    await audit(services, tx, actor, { action: 'article.publish', subjectId });
    if (article.priority === 'urgent')
      await notifyResidents(services, tx, actor, area, { kind: 'announcement.urgent', subjectId });
    refreshNews(services, tx, area);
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
    const article = await lockArticle(tx, actor.id, id);
    if (!article || article.retracted) throw notFound('article');
    mustBeAllowedToChange(actor, article);
    mustBeAllowedTheTag(actor, edit);
    mustBeCurrent(article, edit);
    await updateArticle(tx, id, edit);
    if (!edit.keepImage) await removeFiles(services, tx, 'news', [id]);
    await audit(services, tx, actor, { action: 'article.edit', subjectId: id });
    refreshNews(services, tx, areaOf(article));
    // An inbox shows the title.
    if (article.priority === 'urgent' && edit.title !== article.title)
      services.live.refreshResidents(tx, areaOf(article), ['notices']);
  });
  return readArticle(services.db, actor, id);
}

export async function retractArticle(services: Services, actor: Actor, id: string): Promise<Done> {
  await services.db.transaction(async (tx) => {
    const article = found(await lockArticle(tx, actor.id, id), 'article');
    mustBeAllowedToChange(actor, article);
    if (article.retracted) return;
    const area = areaOf(article);
    await markRetracted(tx, id);
    await removeFiles(services, tx, 'news', [id]);
    await withdrawFromResidents(services, tx, area, { kind: 'announcement.urgent', subjectId: id });
    await audit(services, tx, actor, { action: 'article.retract', subjectId: id });
    // Each phone hides the article on hearing this, with no request of its own.
    services.live.publish(tx, [`residents:${area.id}`], { type: 'article.retracted', id });
    refreshNews(services, tx, area);
  });
  return DONE;
}
