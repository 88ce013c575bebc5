import { z } from 'zod';
import { ClientId, wholeNumber } from './common.ts';

/** What any write may carry, so that sending it twice does no more than sending it once. */
export const Repeatable = z.object({ clientId: ClientId.optional() });
export type Repeatable = z.infer<typeof Repeatable>;

/** The body of a write that needs none, such as closing a task. */
export const OptionalBody = Repeatable.nullish();

/** What an edit carries: `version` is that of the copy which it began from. */
export const Versioned = Repeatable.extend({ version: wholeNumber(0, 1_000_000_000).optional() });
export type Versioned = z.infer<typeof Versioned>;

/** The code of the 409 that answers an edit from an older copy. */
export const STALE_VERSION = 'staleVersion';
