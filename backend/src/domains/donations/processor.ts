import { createHash, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { DonationFlag } from '@townbell/contract/donations';
import { SECOND } from '@townbell/contract/time';
import { z } from 'zod';

const CALL_TIMEOUT = 15 * SECOND;

export interface Checkout {
  reference: string;
  amountKobo: number;
  email: string;
  returnUrl: string;
}

/** What a verify call showed. With no status and no flag, nothing changes. */
export interface Verification {
  status?: 'success' | 'failed';
  flag?: DonationFlag;
  aliases?: string[];
}

/** Which donation an authentic webhook is about. It never says what became of it: verify does. */
export interface WebhookEvent {
  /** Our reference, or one of the processor's aliases. */
  key: string;
  attemptId?: string;
  flag?: DonationFlag;
}

export interface Processor {
  /** Gives the address of the checkout page. */
  start: (checkout: Checkout) => Promise<string>;
  verify: (
    expected: Pick<Checkout, 'reference' | 'amountKobo'>,
    attemptId?: string,
  ) => Promise<Verification>;
  isAuthentic: (headers: IncomingHttpHeaders, body: Buffer) => boolean;
  readWebhook: (body: unknown) => WebhookEvent | undefined;
}

/** The processor gave no answer that we can use. The message never quotes its reply. */
export class ProcessorTrouble extends Error {
  constructor(
    message: string,
    readonly isKeyRefused = false,
  ) {
    super(message);
  }
}

export const CheckoutUrl = z.url({ protocol: /^https?$/ });

/** An id or reference in a processor's JSON, where it may be a number or text. */
export const ProcessorKey = z
  .union([z.number(), z.string().regex(/^[\x20-\x7e]{1,200}$/)])
  .transform(String);

export function isSameSecret(given: unknown, expected: string): boolean {
  const digest = (value: unknown): Buffer => createHash('sha256').update(String(value)).digest();
  return typeof given === 'string' && timingSafeEqual(digest(given), digest(expected));
}

/** Keeps only the fields in `schema`: a whole reply holds card tokens and the payer's details. */
export async function callProcessor<Reply>(
  url: string,
  secretKey: string,
  schema: z.ZodType<Reply>,
  body?: object,
): Promise<Reply> {
  const reply = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${secretKey}`, 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(CALL_TIMEOUT),
  }).catch(() => {
    throw new ProcessorTrouble('it did not answer in time');
  });
  const json: unknown = await reply.json().catch(() => {
    throw new ProcessorTrouble(`its ${reply.status} reply was not JSON`);
  });

  if (reply.status === 401) throw new ProcessorTrouble('it refused our secret key', true);
  const parsed = schema.safeParse(json);
  if (!parsed.success)
    throw new ProcessorTrouble(`its ${reply.status} reply was not one that we know`);
  return parsed.data;
}
