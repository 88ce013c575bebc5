import { pageOf, PageQuery } from '@townbell/contract/common';
import { FeedQuery, ReportSummary } from '@townbell/contract/reports';
import type { App } from '../../core/domain.ts';
import { toPage } from '../../core/paging.ts';
import type { Parts } from '../../core/parts.ts';
import { areaCode } from '../places/service.ts';
import { withOwnClientId } from './service.ts';
import { listFeed, listReportsBy } from './summary-queries.ts';

export function routes(app: App, { db }: Parts): void {
  const response = { 200: pageOf(ReportSummary) };

  app.get(
    '/me/reports',
    { schema: { querystring: PageQuery, response } },
    async ({ actor, query }) => {
      const reports = await listReportsBy(db, actor.id, query.cursor);
      return toPage(reports.map((report) => withOwnClientId(report, actor)));
    },
  );

  app.get(
    '/reports',
    { config: { access: ['officer'] }, schema: { querystring: FeedQuery, response } },
    async ({ query }) => toPage(await listFeed(db, query, await areaCode(db, query.unitId))),
  );
}
