import { randomUUID } from 'node:crypto';
import { NATION } from '@townbell/contract/units';
import { streetScene } from '../pictures.ts';
import { ARTICLES } from './articles.ts';
import type { Dice } from './dice.ts';
import { loginOf, residentsOf, type Movement } from './movement.ts';
import { attachPhoto, storePhoto } from './photos.ts';
import { insertInOrder, insertRows } from './rows.ts';

export async function addNews(movement: Movement, dice: Dice): Promise<void> {
  const { services, calendar, placeAt, journal } = movement;
  const planned = ARTICLES.map((article) => {
    const official = article.area === NATION.code;
    const author = loginOf(movement, official ? 'officer' : 'coordinator');
    return { ...article, official, authorId: author.id };
  });

  const articles = await insertInOrder(services.db, 'news', planned, (article) => ({
    unit_id: placeAt(article.area).id,
    title: article.title,
    body: article.body,
    official: article.official,
    pinned: article.pinned ?? false,
    published_at: calendar.moment(article.daysAgo),
    author_id: article.authorId,
    client_id: randomUUID(),
  }));

  for (const [index, { id, official, authorId, daysAgo }] of articles.entries()) {
    journal.audit.push({ actorId: authorId, action: 'article.publish', subjectId: id, daysAgo });
    if (official) continue;
    const photo = await storePhoto(services, await streetScene(index));
    const at = calendar.moment(daysAgo);
    await attachPhoto(services.db, photo, { kind: 'news', id, ownerId: authorId, at });
  }

  const reads = articles.flatMap(({ id, area, daysAgo }) =>
    residentsOf(movement, placeAt(area))
      .filter((member) => member.daysAgo > daysAgo && dice.chance(member.zeal))
      .map((reader) => ({ news_id: id, user_id: reader.id })),
  );
  await insertRows(services.db, 'news_reads', reads);
}
