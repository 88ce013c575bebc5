import { createHmac } from 'node:crypto';
import { z } from 'zod';
import {
  callProcessor,
  CheckoutUrl,
  isSameSecret,
  ProcessorKey,
  ProcessorTrouble,
  type Processor,
} from './processor.ts';

const Started = z.object({ data: z.object({ authorization_url: CheckoutUrl }) });

const Payment = z.object({
  status: z.string(),
  reference: z.string(),
  currency: z.string(),
  amount: z.number(),
  requested_amount: z.number().nullish(),
});

const Verified = z.union([
  z.object({ status: z.literal(true), data: Payment }),
  z.object({ status: z.literal(false), message: z.string().regex(/reference not found/i) }),
]);

const Webhook = z.object({
  event: z.string(),
  data: z.object({
    reference: ProcessorKey.nullish(),
    transaction_reference: ProcessorKey.nullish(),
    transaction: z.object({ reference: ProcessorKey }).nullish(),
  }),
});

/** `amount` includes any fees that the payer bore. `requested_amount` is what we asked for. */
function isAsAsked(
  payment: z.infer<typeof Payment>,
  reference: string,
  amountKobo: number,
): boolean {
  const requested = payment.requested_amount ?? amountKobo;
  return (
    payment.reference === reference &&
    payment.currency === 'NGN' &&
    requested === amountKobo &&
    payment.amount >= amountKobo
  );
}

export const paystack = (origin: string, secretKey: string): Processor => ({
  async start({ reference, amountKobo, email, returnUrl }) {
    const request = {
      reference,
      email,
      amount: amountKobo,
      currency: 'NGN',
      callback_url: returnUrl,
      metadata: { cancel_action: returnUrl },
    };
    const { data } = await callProcessor(
      `${origin}/transaction/initialize`,
      secretKey,
      Started,
      request,
    );
    return data.authorization_url;
  },

  async verify({ reference, amountKobo }) {
    const reply = await callProcessor(
      `${origin}/transaction/verify/${reference}`,
      secretKey,
      Verified,
    );
    if (!reply.status)
      throw new ProcessorTrouble('it does not know the reference: are test and live keys mixed?');

    switch (reply.data.status) {
      case 'success':
        return isAsAsked(reply.data, reference, amountKobo)
          ? { status: 'success' }
          : { flag: 'mismatch' };
      case 'failed':
        return { status: 'failed' };
      case 'reversed':
        return { status: 'failed', flag: 'refund' };
      case 'reversal-pending':
        return { flag: 'refund' };
      default:
        // Even `abandoned` is not final: every checkout starts that way, and its link never expires.
        return {};
    }
  },

  isAuthentic: (headers, body) =>
    isSameSecret(
      headers['x-paystack-signature'],
      createHmac('sha512', secretKey).update(body).digest('hex'),
    ),

  readWebhook(body) {
    const { event = '', data } = Webhook.safeParse(body).data ?? {};
    const key = data?.transaction_reference ?? data?.transaction?.reference ?? data?.reference;
    if (!key) return undefined;
    if (event.startsWith('charge.dispute.')) return { key, flag: 'chargeback' };
    return event.startsWith('refund.') && event !== 'refund.failed'
      ? { key, flag: 'refund' }
      : { key };
  },
});
