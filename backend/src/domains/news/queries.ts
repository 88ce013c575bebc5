import type { Article, ArticleDetails, Headline, NewArticle } from '@townbell/contract/news';
import type { Sql } from '../../core/database.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';

const HEADLINE = `n.id, title, official, pinned, published_at as "publishedAt", (media_urls('news', n.id))[1] as "imageUrl"`;
const ARTICLE = `${HEADLINE}, body, author_id as "authorId", version`;

/** Pinned first, then newest first. */
export const listHeadlines = (sql: Sql, cursor?: string): Promise<Headline[]> =>
  sql.rows(
    `select ${HEADLINE} from news n
     where not retracted and (pinned, id) < (coalesce((select pinned from news where id = $1), true), $1)
     order by pinned desc, id desc limit ${PAGE_LIMIT}`,
    [before(cursor)],
  );

export const listLatestHeadlines = (sql: Sql): Promise<Headline[]> =>
  sql.rows(`select ${HEADLINE} from news n where not retracted order by id desc limit 3`);

export const findArticle = (sql: Sql, id: string): Promise<Article | undefined> =>
  sql.first(`select ${ARTICLE} from news n where id = $1 and not retracted`, [id]);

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
  article: NewArticle,
  now: Date,
): Promise<Article> =>
  sql.one(
    `insert into news as n (author_id, client_id, title, body, official, pinned, published_at)
     values ($1, $2, $3, $4, $5, $6, $7) returning ${ARTICLE}`,
    [
      authorId,
      article.clientId,
      article.title,
      article.body,
      article.official,
      article.pinned,
      now,
    ],
  );

export async function updateArticle(sql: Sql, id: string, article: ArticleDetails): Promise<void> {
  await sql.run(
    `update news set title = $2, body = $3, official = $4, pinned = $5, version = version + 1
     where id = $1`,
    [id, article.title, article.body, article.official, article.pinned],
  );
}

export const lockArticle = (
  sql: Sql,
  id: string,
): Promise<{ version: number; retracted: boolean } | undefined> =>
  sql.first('select version, retracted from news where id = $1 for no key update', [id]);

export async function markRetracted(sql: Sql, id: string): Promise<void> {
  await sql.run('update news set retracted = true where id = $1', [id]);
}

export async function listRetractedIds(sql: Sql): Promise<string[]> {
  const rows = await sql.rows<{ id: string }>('select id from news where retracted order by id');
  return rows.map(({ id }) => id);
}
