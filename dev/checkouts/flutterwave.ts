import { randomInt, randomUUID } from 'node:crypto';
import { KOBO_PER_NAIRA } from '@townbell/contract/donations';
import { z } from 'zod';
import { FEE_KOBO, StandInProcessor, type Attempt, type Payment } from './stand-in.ts';

const NewPayment = z.object({
  tx_ref: z.string().regex(/^[\w-]{1,100}$/),
  amount: z.coerce.number(),
  redirect_url: z.url(),
  customer: z.object({ email: z.email() }),
});

const NOT_FOUND = { status: 'error', message: 'No transaction was found for this id', data: null };

const flwRefOf = (attemptId: number): string => `FLW-MOCK-${attemptId}`;

export class StandInFlutterwave extends StandInProcessor {
  readonly webhookHash = randomUUID();
  /** The dashboard's "Enable v3 webhooks". */
  usesV3Webhooks = true;

  constructor() {
    super('flutterwave');

    this.app.post('/v3/payments', ({ body }, reply) => {
      const request = NewPayment.safeParse(body).data;
      if (!request)
        return reply.code(400).send({
          status: 'error',
          message: 'One or more required parameters missing',
          data: null,
        });
      const link = this.open({
        reference: request.tx_ref,
        email: request.customer.email,
        amountKobo: request.amount * KOBO_PER_NAIRA,
        returnUrl: request.redirect_url,
      });
      return { status: 'success', message: 'Hosted Link', data: { link } };
    });

    // The most awkward reading of an undocumented choice: the first attempt, even if a later one was paid.
    for (const path of ['/v3/transactions/verify_by_reference', '/v3/transactions/:id/verify']) {
      this.app.get<{ Params: { id?: string }; Querystring: { tx_ref?: string } }>(
        path,
        ({ params, query }, reply) => {
          const attempt = this.allAttempts().find(
            ({ id, tx_ref }) => tx_ref === query.tx_ref || id === Number(params.id),
          );
          return attempt
            ? { status: 'success', data: { ...attempt, ...this.verifyOverride } }
            : reply.code(400).send(NOT_FOUND);
        },
      );
    }

    this.app.get<{ Querystring: { tx_ref: string; status: string } }>(
      '/v3/transactions',
      ({ query }) => ({
        status: 'success',
        data: this.allAttempts()
          .filter(({ tx_ref, status }) => tx_ref === query.tx_ref && status === query.status)
          .map((attempt) => ({ ...attempt, id: String(attempt.id), ...this.verifyOverride })),
      }),
    );
  }

  /** Announces a refund of the payment under that reference. Verify goes on saying that it is paid. */
  refund(reference: string): Promise<number> {
    const payment = this.payments.get(reference);
    const paid = payment?.attempts.find(({ isPaid }) => isPaid);
    if (!payment || !paid) throw new Error(`Nothing was paid under ${reference}.`);
    return this.sendWebhook(payment.returnUrl, {
      id: randomInt(1_000_000),
      AmountRefunded: payment.amountKobo / KOBO_PER_NAIRA,
      status: 'processing',
      FlwRef: flwRefOf(paid.id),
      // Not the id that verify gives for the payment.
      TransactionId: randomInt(10_000_000),
    });
  }

  protected proofOf(): Record<string, string> {
    return { 'verif-hash': this.webhookHash };
  }

  protected webhookFor({ reference }: Payment, attempt: Attempt): object {
    if (!this.usesV3Webhooks) {
      const status = attempt.isPaid ? 'successful' : 'failed';
      return { id: attempt.id, txRef: reference, flwRef: flwRefOf(attempt.id), status };
    }
    return {
      event: 'charge.completed',
      data: this.allAttempts().find(({ id }) => id === attempt.id),
    };
  }

  protected returnQuery({ reference }: Payment, paid: Attempt | undefined): Record<string, string> {
    return paid
      ? { status: 'successful', tx_ref: reference, transaction_id: String(paid.id) }
      : { status: 'cancelled', tx_ref: reference };
  }

  allAttempts(): { id: number; tx_ref: string; flw_ref: string; status: string }[] {
    return [...this.payments.values()].flatMap(({ reference, amountKobo, email, attempts }) =>
      attempts.map(({ id, isPaid }) => ({
        id,
        tx_ref: reference,
        flw_ref: flwRefOf(id),
        status: isPaid ? 'successful' : 'failed',
        currency: 'NGN',
        amount: amountKobo / KOBO_PER_NAIRA,
        charged_amount: (amountKobo + FEE_KOBO) / KOBO_PER_NAIRA,
        customer: { email },
        card: { token: 'reusable-card-token' },
      })),
    );
  }
}
