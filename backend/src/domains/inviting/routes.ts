import { tidyCode } from '@townbell/contract/common';
import { looksLikeReferralCode, Referrals } from '@townbell/contract/inviting';
import { z } from 'zod';
import type { App } from '../../core/domain.ts';
import { sendPage } from '../../core/pages.ts';
import type { Services } from '../../core/services.ts';
import { BROKEN_LINK_PAGE, invitationPage } from './page.ts';
import { countReferrals } from './queries.ts';

export function routes(app: App, { db, settings }: Services): void {
  app.get('/me/referrals', { schema: { response: { 200: Referrals } } }, ({ actor }) =>
    countReferrals(db, actor.id),
  );

  // The code is not looked up, so the page cannot tell whose it is, or whether it is anyone's.
  app.get(
    '/join/:code',
    { config: { access: 'public' }, schema: { params: z.object({ code: z.string() }) } },
    ({ params }, reply) => {
      const code = tidyCode(params.code);
      return looksLikeReferralCode(code)
        ? sendPage(reply, 'You are invited', invitationPage(code, settings))
        : sendPage(reply.code(404), 'This link is damaged', BROKEN_LINK_PAGE);
    },
  );
}
