import { randomUUID } from 'node:crypto';
import { HTML_TYPE, pageHtml } from '@townbell/backend/core/pages';
import { formatNaira, PROCESSOR_LABELS, type ProcessorName } from '@townbell/contract/donations';
import { fastify } from 'fastify';

export interface Attempt {
  id: number;
  isPaid: boolean;
}

export interface Payment {
  reference: string;
  amountKobo: number;
  email: string;
  returnUrl: string;
  attempts: Attempt[];
}

/** What the payer is charged on top, as when a merchant passes its fees on. */
export const FEE_KOBO = 7550;

const UNKNOWN_CHECKOUT_PAGE = pageHtml(
  'No such checkout',
  '<p>A stand-in forgets its checkouts when it restarts.</p>',
);

function checkoutPage(name: ProcessorName, { reference, amountKobo, attempts }: Payment): string {
  const wasDeclined = attempts.at(-1)?.isPaid === false;
  return pageHtml(
    `Stand-in for ${PROCESSOR_LABELS[name]}`,
    `<p>${formatNaira(amountKobo)}. No money moves here.</p>
    ${wasDeclined ? '<p role="alert">The payment was declined.</p>' : ''}
    <p><a class="button" href="/checkout/${reference}/pay">Pay</a></p>
    <p><a class="button" href="/checkout/${reference}/decline">Decline</a></p>
    <p><a class="button" href="/checkout/${reference}/close">Close</a></p>`,
  );
}

/** What the two stand-in processors share: payments, a checkout page, and faults on demand. */
export abstract class StandInProcessor {
  readonly secretKey = `sk_stand_in_${randomUUID()}`;
  /** Where a browser reaches the checkout page. */
  publicUrl = '';
  sendsWebhooks = true;
  /** Fields to put in every verify reply, in place of the true ones. */
  verifyOverride: object = {};
  /** What to answer API calls with: all, or those that match `only`. Status 0 drops the connection. */
  outage: { status: number; body?: object | string; only?: RegExp } | undefined;
  apiCalls = 0;

  protected readonly app = fastify({ forceCloseConnections: true });
  protected readonly payments = new Map<string, Payment>();
  private lastAttemptId = 4_099_260_000;

  constructor(private readonly name: ProcessorName) {
    this.app.addHook('onRequest', async ({ url, headers, socket }, reply) => {
      if (url.startsWith('/checkout/')) return;
      this.apiCalls += 1;
      const isSpared = this.outage?.only && !this.outage.only.test(url);
      const outage = isSpared ? undefined : this.outage;
      if (outage?.status === 0) socket.destroy();
      else if (outage) await reply.code(outage.status).send(outage.body);
      else if (headers.authorization !== `Bearer ${this.secretKey}`)
        await reply.code(401).send({ message: 'Invalid key' });
    });

    this.app.get<{ Params: { reference: string; choice?: string } }>(
      '/checkout/:reference/:choice?',
      async ({ params }, reply) => {
        const payment = this.payments.get(params.reference);
        if (!payment) return reply.code(404).type(HTML_TYPE).send(UNKNOWN_CHECKOUT_PAGE);
        if (params.choice) return reply.redirect(await this.choose(payment, params.choice));
        return reply.type(HTML_TYPE).send(checkoutPage(name, payment));
      },
    );
  }

  /** Gives the origin of the API. */
  async start(host: string, publicHost: string): Promise<string> {
    const { port } = new URL(await this.app.listen({ host, port: 0 }));
    this.publicUrl = `http://${publicHost}:${port}`;
    return `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${port}`;
  }

  stop(): Promise<undefined> {
    return this.app.close();
  }

  /** Sends a webhook with this processor's proof, and gives the status of the answer. */
  async sendWebhook(serverUrl: string, event: object): Promise<number> {
    const body = JSON.stringify(event, null, 1);
    const headers = { 'content-type': 'application/json', ...this.proofOf(body) };
    return (
      await fetch(new URL(`/webhooks/${this.name}`, serverUrl), { method: 'POST', headers, body })
    ).status;
  }

  protected open(payment: Omit<Payment, 'attempts'>): string {
    this.payments.set(payment.reference, { ...payment, attempts: [] });
    return `${this.publicUrl}/checkout/${payment.reference}`;
  }

  protected abstract proofOf(body: string): Record<string, string>;
  protected abstract webhookFor(payment: Payment, attempt: Attempt): object | undefined;
  protected abstract returnQuery(
    payment: Payment,
    paid: Attempt | undefined,
  ): Record<string, string>;

  /** Gives where the browser goes next. After a decline, the page stays open. */
  private async choose(payment: Payment, choice: string): Promise<string> {
    if (choice !== 'close') {
      this.lastAttemptId += 1;
      const attempt = { id: this.lastAttemptId, isPaid: choice === 'pay' };
      payment.attempts.push(attempt);
      const event = this.webhookFor(payment, attempt);
      if (event && this.sendsWebhooks) await this.sendWebhook(payment.returnUrl, event);
    }
    if (choice === 'decline') return `/checkout/${payment.reference}`;
    const query = new URLSearchParams(
      this.returnQuery(
        payment,
        payment.attempts.find(({ isPaid }) => isPaid),
      ),
    );
    return `${payment.returnUrl}?${query.toString()}`;
  }
}
