import { z } from 'zod';
import { withoutInvisible } from './invisible.ts';

const ID_PATTERN = /^[1-9]\d{0,17}$/;

/** An id that the user chooses, with what to say when they have not. */
export const chosenId = (message: string): z.ZodString =>
  z.string(message).regex(ID_PATTERN, message);

export const Id = chosenId('That is not a valid id.');
export const IdParams = z.object({ id: Id });

/** Made on the phone, so that the server can tell a repeat from a new submission. */
export const ClientId = z
  .string('A clientId is needed.')
  .regex(/^[\w.:-]{1,64}$/, 'A clientId is up to 64 letters, digits and hyphens.');

/** A time in a reply: ISO 8601, in UTC. */
export const Timestamp = z.string();

/** A time in a request: ISO 8601 with its offset. */
export const instant = (message: string): z.ZodType<string, string> =>
  z.iso
    .datetime({ offset: true, error: message })
    .startsWith('20', message)
    .transform((time) => new Date(time).toISOString());

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const isStorable = (value: string): boolean => !value.includes('\0') && !/\p{Cs}/u.test(value);

/** Text that may be empty. `noun` reads on from "Enter", as in "a title". */
export const optionalText = (noun: string, max: number): z.ZodString =>
  z
    .string(`Enter ${noun}.`)
    .trim()
    .max(max, `Keep this to ${max} characters or fewer.`)
    .refine(isStorable, 'This has a character that cannot be saved. Type it again.');

export const text = (noun: string, max: number): z.ZodString =>
  optionalText(noun, max).min(1, `Enter ${noun}.`);

/** Undoes the letter case, spaces and hyphens that people add when they type or paste a code. */
export const tidyCode = (typed: string): string =>
  withoutInvisible(typed).replace(/[\s-]/g, '').toUpperCase();

/** A reviewer's words on a decision. */
export const Reason = optionalText('a reason', 500);

/** The decision on a completion or a group's application. */
export const Review = z
  .object({
    status: z.enum(['approved', 'rejected']),
    reason: Reason.nullish(),
  })
  .refine(({ status, reason }) => status === 'approved' || reason, {
    path: ['reason'],
    error: 'Say why, so that it can be put right.',
  });
export type Review = z.infer<typeof Review>;

/** Written by hand because number formats differ from phone to phone. */
export const formatNumber = (value: number): string =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export function wholeNumber(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

export const Latitude = z.number('That is not a latitude.').min(-90).max(90);
export const Longitude = z.number('That is not a longitude.').min(-180).max(180);

export const PageQuery = z.object({ cursor: chosenId('That is not a valid cursor.').optional() });
export type PageQuery = z.infer<typeof PageQuery>;

export const SearchQuery = PageQuery.extend({ search: optionalText('a name', 100).optional() });
export type SearchQuery = z.infer<typeof SearchQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** The reply to a write that leaves no record to return. */
export const Done = z.object({ done: z.literal(true) });
export type Done = z.infer<typeof Done>;
export const DONE: Done = { done: true };

export const RefusalBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type RefusalBody = z.infer<typeof RefusalBody>;

/** On replies and refusals, so that the phone can tell ours from a carrier's or a proxy's page. */
export const SERVER_HEADER = 'townbell-api';

/** On a queued request: the seconds it waited. Phone clocks are too often wrong to send a time. */
export const QUEUED_FOR_HEADER = 'queued-for';
