import { KOBO_PER_NAIRA } from '@townbell/contract/donations';
import { z } from 'zod';
import {
  callProcessor,
  CheckoutUrl,
  isSameSecret,
  ProcessorKey,
  type Processor,
  type WebhookEvent,
} from './processor.ts';

const Started = z.object({ data: z.object({ link: CheckoutUrl }) });

/** One try at paying. A decline and then a payment are two attempts under one `tx_ref`. */
const Attempt = z.object({
  id: ProcessorKey,
  tx_ref: z.string(),
  flw_ref: ProcessorKey.nullish(),
  status: z.string(),
  currency: z.string(),
  amount: z.coerce.number(),
});
type Attempt = z.infer<typeof Attempt>;

/** An unpaid checkout has no attempt, and is answered with an error. */
const Verified = z.union([
  z.object({ status: z.literal('success'), data: Attempt }).transform(({ data }) => data),
  z.object({ message: z.string().regex(/no transaction was found/i) }).transform(() => undefined),
]);

const Listed = z.object({ status: z.literal('success'), data: z.array(Attempt).nullish() });

const Webhook = z.union([
  // A refund's `TransactionId` is not the id of the payment. Only `FlwRef` names it.
  z
    .object({ AmountRefunded: z.coerce.number(), FlwRef: ProcessorKey })
    .transform(({ FlwRef }): WebhookEvent => ({ key: FlwRef, flag: 'refund' })),
  z
    .object({
      event: z.string().startsWith('chargeback.'),
      data: z.object({ flw_ref: ProcessorKey }),
    })
    .transform(({ data }): WebhookEvent => ({ key: data.flw_ref, flag: 'chargeback' })),
  z
    .object({ data: z.object({ tx_ref: ProcessorKey, id: ProcessorKey.optional() }) })
    .transform(({ data }): WebhookEvent => ({ key: data.tx_ref, attemptId: data.id })),
  // The same news, from an account that has "Enable v3 webhooks" off.
  z
    .object({ txRef: ProcessorKey, id: ProcessorKey.optional() })
    .transform(({ txRef, id }): WebhookEvent => ({ key: txRef, attemptId: id })),
]);

export function flutterwave(origin: string, secretKey: string, webhookHash: string): Processor {
  const get = <Reply>(path: string, schema: z.ZodType<Reply>): Promise<Reply> =>
    callProcessor(`${origin}/v3/transactions${path}`, secretKey, schema);

  async function findAttempt(
    reference: string,
    attemptId: string | undefined,
  ): Promise<Attempt | undefined> {
    // Anyone can put an id in the return page's address, so it counts only if the attempt is ours.
    const named =
      attemptId && /^\d+$/.test(attemptId)
        ? await get(`/${attemptId}/verify`, Verified)
        : undefined;
    if (named?.tx_ref === reference && named.status === 'successful') return named;

    const found = await get(`/verify_by_reference?tx_ref=${reference}`, Verified);
    if (!found || found.status === 'successful') return found;

    // Which of several attempts that call returns is not documented, and another may have been paid.
    const { data } = await get(`?tx_ref=${reference}&status=successful`, Listed);
    return (
      data?.find((attempt) => attempt.tx_ref === reference && attempt.status === 'successful') ??
      found
    );
  }

  return {
    async start({ reference, amountKobo, email, returnUrl }) {
      const request = {
        tx_ref: reference,
        amount: amountKobo / KOBO_PER_NAIRA,
        currency: 'NGN',
        redirect_url: returnUrl,
        customer: { email },
      };
      const { data } = await callProcessor(`${origin}/v3/payments`, secretKey, Started, request);
      return data.link;
    },

    async verify({ reference, amountKobo }, attemptId) {
      const attempt = await findAttempt(reference, attemptId);
      if (attempt?.status === 'failed') return { status: 'failed' };
      if (attempt?.status !== 'successful') return {};

      const aliases = attempt.flw_ref ? [attempt.id, attempt.flw_ref] : [attempt.id];
      const isAsAsked =
        attempt.tx_ref === reference &&
        attempt.currency === 'NGN' &&
        Math.round(attempt.amount * KOBO_PER_NAIRA) >= amountKobo;
      return isAsAsked ? { status: 'success', aliases } : { flag: 'mismatch', aliases };
    },

    isAuthentic: (headers) => isSameSecret(headers['verif-hash'], webhookHash),

    readWebhook: (body) => Webhook.safeParse(body).data,
  };
}
