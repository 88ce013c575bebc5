import { Done, DONE } from '@townbell/contract/common';
import { ProcessorName, ReferenceParams } from '@townbell/contract/donations';
import { z } from 'zod';
import type { App } from '../../core/domain.ts';
import { sendPage } from '../../core/pages.ts';
import type { Services } from '../../core/services.ts';
import { findDonation } from './queries.ts';
import { checkIfDue, receiveWebhook } from './service.ts';

const RETURN_PAGE = `
  <p>Go back to Townbell to see whether your donation went through. You can close this page.</p>
  <a class="button" href="townbell://">Open Townbell</a>`;

/** Where a processor sends its webhooks and its payers. Both only prompt us to verify. */
export function processorRoutes(app: App, services: Services): void {
  const config = { access: 'public' } as const;

  app.get(
    '/donations/:reference/return',
    {
      config,
      schema: {
        params: ReferenceParams,
        querystring: z.object({ transaction_id: z.string().max(40).optional() }),
      },
    },
    async ({ params, query }, reply) => {
      const donation = await findDonation(services.db, params.reference);
      if (donation) await checkIfDue(services, donation, query.transaction_id);
      return sendPage(reply, 'Back to the app', RETURN_PAGE);
    },
  );

  void app.register((webhooks, _options, done) => {
    // Paystack signs the body's exact bytes.
    webhooks.removeAllContentTypeParsers();
    webhooks.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, parsed) =>
      parsed(null, body),
    );

    for (const name of ProcessorName.options) {
      webhooks.post<{ Body: Buffer | undefined }>(
        `/webhooks/${name}`,
        { config, schema: { response: { 200: Done } } },
        async ({ headers, body }) => {
          await receiveWebhook(services, name, headers, body ?? Buffer.alloc(0));
          return DONE;
        },
      );
    }
    done();
  });
}
