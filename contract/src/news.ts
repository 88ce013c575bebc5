import { z } from 'zod';
import { isInScope, scopeOf, type Role } from './accounts.ts';
import { chosenId, ClientId, PageQuery, text, Timestamp } from './common.ts';
import { NATION, UnitRef } from './units.ts';
import { Versioned } from './writes.ts';

export const PUBLISHING_ROLES: readonly Role[] = ['officer', 'coordinator', 'admin'];

/** An important article is marked as such. An urgent one also goes to each reader's inbox. */
export const Priority = z.enum(['normal', 'important', 'urgent'], 'Choose a priority.');
export type Priority = z.infer<typeof Priority>;

export const ArticleDetails = z.object({
  title: text('a title', 140),
  body: text('the article', 20_000),
  official: z.boolean().default(false),
  pinned: z.boolean().default(false),
});
export type ArticleDetails = z.infer<typeof ArticleDetails>;

/** Its area and priority cannot be edited, since its readers have been told by then. */
export const NewArticle = ArticleDetails.extend({
  clientId: ClientId,
  /** Without it, the widest area in which the author may publish. */
  unitId: chosenId('Choose an area.').optional(),
  priority: Priority.default('normal'),
});
export type NewArticle = z.infer<typeof NewArticle>;

export const ArticleEdit = ArticleDetails.extend({
  ...Versioned.shape,
  keepImage: z.boolean().default(true),
});
export type ArticleEdit = z.infer<typeof ArticleEdit>;

/** `home` is for where the reader lives. `managed` is for anywhere that they may publish. */
export const NewsQuery = PageQuery.extend({ view: z.enum(['home', 'managed']).default('home') });
export type NewsQuery = z.infer<typeof NewsQuery>;

export const Headline = z.object({
  id: z.string(),
  title: z.string(),
  imageUrl: z.string().nullable(),
  official: z.boolean(),
  pinned: z.boolean(),
  publishedAt: Timestamp,
  /** Its area. Null for the whole nation. */
  unit: UnitRef.nullable(),
  priority: Priority,
  unread: z.boolean(),
});
export type Headline = z.infer<typeof Headline>;

/** `body` is Markdown. */
export const Article = Headline.extend({
  body: z.string(),
  authorId: z.string().nullable(),
  version: z.number(),
  /** For its author alone, and not in a polling unit, where the count could point to one person. */
  readCount: z.number().optional(),
});
export type Article = z.infer<typeof Article>;

interface Publisher {
  id: string;
  role: Role;
  scopeUnit: { code: string } | null;
}

/** An officer changes any article. A coordinator changes their own, and those of places under them. */
export function mayChangeArticle(user: Publisher, article: Article): boolean {
  if (user.role === 'officer') return true;
  const area = article.unit ?? NATION;
  if (article.official || !isInScope(user, area)) return false;
  return article.authorId === user.id || area.code !== scopeOf(user)?.code;
}
