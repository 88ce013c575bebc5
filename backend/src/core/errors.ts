import type { RefusalBody } from '@townbell/contract/common';
import type { z } from 'zod';

/** A request that we decline. Its message is fit to show to the user. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly detail: RefusalBody['error'],
    readonly retryAfterSeconds?: number,
  ) {
    super(detail.message);
  }
}

/** Something that the operator must put right. A command prints its message and stops. */
export class SetupError extends Error {}

/** `fields` maps each field at fault to its message. */
export const invalid = (fields: Record<string, string>): Refusal =>
  new Refusal(400, { code: 'invalid', message: Object.values(fields)[0] ?? '', fields });

export const unauthenticated = (message = 'Sign in to continue.'): Refusal =>
  new Refusal(401, { code: 'unauthenticated', message });

export const forbidden = (message = 'Your role does not allow this.'): Refusal =>
  new Refusal(403, { code: 'forbidden', message });

/** Also the answer for a record that the user may not know about. */
export const notFound = (noun: string): Refusal =>
  new Refusal(404, { code: 'notFound', message: `We could not find that ${noun}.` });

/** The request is well formed, but a rule of the product stands in its way. */
export const conflict = (code: string, message: string, field?: string): Refusal =>
  new Refusal(409, { code, message, fields: field ? { [field]: message } : undefined });

export const tooLarge = (message: string): Refusal =>
  new Refusal(413, { code: 'tooLarge', message });

export const unsupported = (message: string): Refusal =>
  new Refusal(415, { code: 'unsupported', message });

export const tooMany = (message: string, retryAfterSeconds: number): Refusal =>
  new Refusal(429, { code: 'tooMany', message }, retryAfterSeconds);

export const unavailable = (message: string): Refusal =>
  new Refusal(503, { code: 'unavailable', message }, 5);

export const tooBusy = (): Refusal => unavailable('Townbell is very busy. Try again in a moment.');

export function found<Value>(value: Value | undefined, noun: string): Value {
  if (value === undefined) throw notFound(noun);
  return value;
}

/** For input that does not pass through a route's own schema. */
export function validated<Valid>(schema: z.ZodType<Valid>, input: unknown): Valid {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw invalid(
    Object.fromEntries(result.error.issues.map(({ path, message }) => [path.join('.'), message])),
  );
}
