import { AuditEntry } from '@townbell/contract/audit';
import { pageOf, PageQuery } from '@townbell/contract/common';
import type { App } from '../../core/domain.ts';
import { toPage } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { listAuditEntries } from './queries.ts';

export function routes(app: App, { db }: Services): void {
  app.get(
    '/audit',
    {
      config: { access: ['admin'] },
      schema: { querystring: PageQuery, response: { 200: pageOf(AuditEntry) } },
    },
    async ({ query }) => toPage(await listAuditEntries(db, query.cursor)),
  );
}
