import type { Article, ArticleDetails, Headline, NewArticle } from '@townbell/contract/news';
import type { UnitRef } from '@townbell/contract/units';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';

export interface ArticleRow extends Article {
  retracted: boolean;
}

/** An article `n` as user $1 sees it. */
const HEADLINE = `n.id, n.title, n.official, n.pinned, n.priority, n.published_at as "publishedAt",
  (media_urls('news', n.id))[1] as "imageUrl",
  (select unit_ref(u) from units u where u.id = n.unit_id and u.level <> 'national') as unit,
  n.author_id is distinct from $1
    and not exists (select from news_reads where news_id = n.id and user_id = $1) as unread`;
const ARTICLE = `${HEADLINE}, n.body, n.author_id as "authorId", n.version, n.retracted`;

/** The ids in $2. The sub-select hides how many they are, which would have each call planned afresh. */
const HOME_AREAS = 'unnest((select $2::bigint[]))';

/** Those for the reader's home and the places above it: pinned first, then newest first. */
export const listHeadlines = (sql: Sql, reader: Actor, cursor?: string): Promise<Headline[]> =>
  sql.rows(
    `select ${HEADLINE} from ${HOME_AREAS} area_id, lateral (
       select * from news
       where unit_id = area_id and not retracted
         and (pinned, id) < (coalesce((select pinned from news where id = $3), true), $3)
       order by pinned desc, id desc limit ${PAGE_LIMIT}
     ) n
     order by n.pinned desc, n.id desc limit ${PAGE_LIMIT}`,
    [reader.id, reader.homePath, before(cursor)],
  );

/** Those for an area and the places inside it, newest first. */
export const listHeadlinesWithin = (
  sql: Sql,
  reader: Actor,
  areaCode: string,
  cursor?: string,
): Promise<Headline[]> =>
  sql.unpreparedRows(
    `select ${HEADLINE} from news n join units area on area.id = n.unit_id
     where not n.retracted and starts_with(area.code, $2) and n.id < $3
     order by n.id desc limit ${PAGE_LIMIT}`,
    [reader.id, areaCode, before(cursor)],
  );

/** The reader's latest `count`, and then older pinned ones: up to as many for each of their areas. */
export const listLatestAndPinned = (sql: Sql, reader: Actor, count: number): Promise<Headline[]> =>
  sql.rows(
    `with candidates as (
       select newest.*, row_number() over (order by newest.id desc) as position
       from ${HOME_AREAS} area_id, unnest(array[true, false]) is_pinned, lateral (
         select id, pinned from news where unit_id = area_id and pinned = is_pinned and not retracted
         order by id desc limit ${count}
       ) newest
     )
     select ${HEADLINE} from news n
     where n.id = any(array(select id from candidates where position <= ${count} or pinned))
     order by n.id desc`,
    [reader.id, reader.homePath],
  );

export const findArticle = (
  sql: Sql,
  readerId: string,
  id: string,
): Promise<ArticleRow | undefined> =>
  sql.first(`select ${ARTICLE} from news n where id = $2`, [readerId, id]);

export const lockArticle = (
  sql: Sql,
  readerId: string,
  id: string,
): Promise<ArticleRow | undefined> =>
  sql.first(`select ${ARTICLE} from news n where id = $2 for no key update`, [readerId, id]);

export const findArticleByClientId = (
  sql: Sql,
  authorId: string,
  clientId: string,
): Promise<Article | undefined> =>
  sql.first(`select ${ARTICLE} from news n where author_id = $1 and client_id = $2`, [
    authorId,
    clientId,
  ]);

export const insertArticle = (
  sql: Sql,
  authorId: string,
  { clientId, unitId, title, body, official, pinned, priority }: Required<NewArticle>,
  now: Date,
): Promise<Article> =>
  sql.one(
    `insert into news as n (author_id, client_id, unit_id, title, body, official, pinned, priority, published_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9) returning ${ARTICLE}`,
    [authorId, clientId, unitId, title, body, official, pinned, priority, now],
  );

export async function updateArticle(sql: Sql, id: string, article: ArticleDetails): Promise<void> {
  await sql.run(
    `update news set title = $2, body = $3, official = $4, pinned = $5, version = version + 1
     where id = $1`,
    [id, article.title, article.body, article.official, article.pinned],
  );
}

export async function markRetracted(sql: Sql, id: string): Promise<void> {
  await sql.run('update news set retracted = true where id = $1', [id]);
}

export async function listRetractedIds(sql: Sql, reader: Actor): Promise<string[]> {
  const rows = await sql.rows<{ id: string }>(
    'select id from news where retracted and unit_id = any($1) order by id',
    [reader.homePath],
  );
  return rows.map(({ id }) => id);
}

export async function insertRead(sql: Sql, id: string, userId: string): Promise<void> {
  await sql.run(
    'insert into news_reads (news_id, user_id) values ($1, $2) on conflict do nothing',
    [id, userId],
  );
}

export const countReads = (sql: Sql, id: string): Promise<{ readCount: number }> =>
  sql.one('select count(*)::int as "readCount" from news_reads where news_id = $1', [id]);

export const listArticlesReadBy = (
  sql: Sql,
  userId: string,
): Promise<Pick<Article, 'id' | 'title'>[]> =>
  sql.rows(
    `select id, title from news join news_reads on news_id = id
     where user_id = $1 and not retracted order by id`,
    [userId],
  );

export const findAreaOfArticle = (sql: Sql, id: string): Promise<UnitRef> =>
  sql.one(
    'select u.id, level, name, code, trail from units u join news n on n.unit_id = u.id where n.id = $1',
    [id],
  );
