import { Done, DONE, PageQuery } from '@townbell/contract/common';
import { InboxPage, LatestNotice, ReadMarks } from '@townbell/contract/notices';
import type { App } from '../../core/domain.ts';
import { toPage } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { findLatestNotice, listInbox, markRead } from './queries.ts';

export function routes(app: App, { db, now }: Services): void {
  app.get(
    '/me/notices',
    { schema: { querystring: PageQuery, response: { 200: InboxPage } } },
    async ({ actor, query }) => {
      const rows = await listInbox(db, actor, query.cursor);
      return { ...toPage(rows), unread: rows[0]?.unread ?? 0 };
    },
  );

  // A closed app asks less often than its access token lasts, and the reply is only an id.
  app.get(
    '/me/notices/latest',
    { config: { acceptsExpiredToken: true }, schema: { response: { 200: LatestNotice } } },
    ({ actor }) => findLatestNotice(db, actor),
  );

  app.post(
    '/me/notices/read',
    { schema: { body: ReadMarks, response: { 200: Done } } },
    async ({ actor, body }) => {
      await markRead(db, actor, body, now());
      return DONE;
    },
  );
}
