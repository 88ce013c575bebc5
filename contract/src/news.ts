import { z } from 'zod';
import { ClientId, text, Timestamp } from './common.ts';
import { Versioned } from './writes.ts';

export const ArticleDetails = z.object({
  title: text('a title', 140),
  body: text('the article', 20_000),
  official: z.boolean().default(false),
  pinned: z.boolean().default(false),
});
export type ArticleDetails = z.infer<typeof ArticleDetails>;

export const NewArticle = ArticleDetails.extend({ clientId: ClientId });
export type NewArticle = z.infer<typeof NewArticle>;

export const ArticleEdit = ArticleDetails.extend({
  ...Versioned.shape,
  keepImage: z.boolean().default(true),
});
export type ArticleEdit = z.infer<typeof ArticleEdit>;

export const Headline = z.object({
  id: z.string(),
  title: z.string(),
  imageUrl: z.string().nullable(),
  official: z.boolean(),
  pinned: z.boolean(),
  publishedAt: Timestamp,
});
export type Headline = z.infer<typeof Headline>;

/** `body` is Markdown. */
export const Article = Headline.extend({
  body: z.string(),
  authorId: z.string().nullable(),
  version: z.number(),
});
export type Article = z.infer<typeof Article>;
