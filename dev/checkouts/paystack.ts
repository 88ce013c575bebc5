import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { FEE_KOBO, StandInProcessor, type Attempt, type Payment } from './stand-in.ts';

const Initialize = z.object({
  reference: z.string().regex(/^[a-z0-9.=-]{1,40}$/i),
  amount: z.int().min(5000),
  email: z.email(),
  callback_url: z.url(),
});

export class StandInPaystack extends StandInProcessor {
  constructor() {
    super('paystack');

    this.app.post('/transaction/initialize', ({ body }, reply) => {
      const request = Initialize.safeParse(body).data;
      if (!request)
        return reply
          .code(400)
          .send({ status: false, message: 'Invalid parameters', code: 'missing_params' });
      const { reference, email } = request;
      if (this.payments.has(reference))
        return reply.code(400).send({ status: false, message: 'Duplicate Transaction Reference' });
      const url = this.open({
        reference,
        email,
        amountKobo: request.amount,
        returnUrl: request.callback_url,
      });
      return {
        status: true,
        message: 'Authorization URL created',
        data: { authorization_url: url, access_code: reference, reference },
      };
    });

    this.app.get<{ Params: { reference: string } }>(
      '/transaction/verify/:reference',
      ({ params }, reply) => {
        const payment = this.payments.get(params.reference);
        if (!payment)
          return reply
            .code(400)
            .send({ status: false, message: 'Transaction reference not found.' });
        return {
          status: true,
          message: 'Verification successful',
          data: { ...this.describe(payment), ...this.verifyOverride },
        };
      },
    );
  }

  protected proofOf(body: string): Record<string, string> {
    return {
      'x-paystack-signature': createHmac('sha512', this.secretKey).update(body).digest('hex'),
    };
  }

  protected webhookFor(payment: Payment, { isPaid }: Attempt): object | undefined {
    return isPaid ? { event: 'charge.success', data: this.describe(payment) } : undefined;
  }

  protected returnQuery({ reference }: Payment, paid: Attempt | undefined): Record<string, string> {
    return paid ? { trxref: reference, reference } : {};
  }

  private describe({ reference, amountKobo, email, attempts }: Payment): object {
    const unpaidStatus = attempts.length > 0 ? 'failed' : 'abandoned';
    return {
      reference,
      status: attempts.some(({ isPaid }) => isPaid) ? 'success' : unpaidStatus,
      currency: 'NGN',
      requested_amount: amountKobo,
      amount: amountKobo + FEE_KOBO,
      metadata: '',
      customer: { email },
      authorization: { authorization_code: 'reusable-card-token' },
    };
  }
}
