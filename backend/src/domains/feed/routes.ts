import { pageOf, PageQuery } from '@townbell/contract/common';
import { FeedCount, FeedCountQuery, FeedQuery, ReportSummary } from '@townbell/contract/reports';
import type { App } from '../../core/domain.ts';
import { toPage } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { withOwnership } from '../reports/service.ts';
import { unitCodeOf } from '../units/service.ts';
import { countFeed, listFeed, listReportsBy } from './queries.ts';

const OwnReport = ReportSummary.omit({ duplicate: true });

export function routes(app: App, { db }: Services): void {
  app.get(
    '/me/reports',
    { schema: { querystring: PageQuery, response: { 200: pageOf(OwnReport) } } },
    async ({ actor, query }) => {
      const reports = await listReportsBy(db, actor.id, query.cursor);
      return toPage(reports.map((report) => withOwnership(report, actor)));
    },
  );

  const config = { access: ['officer'] } as const;

  app.get(
    '/reports',
    { config, schema: { querystring: FeedQuery, response: { 200: pageOf(ReportSummary) } } },
    async ({ actor, query }) => {
      const reports = await listFeed(db, query, await unitCodeOf(db, query.unitId));
      return toPage(reports.map((report) => withOwnership(report, actor)));
    },
  );

  app.get(
    '/reports/count',
    { config, schema: { querystring: FeedCountQuery, response: { 200: FeedCount } } },
    async ({ query }) => ({
      count: await countFeed(db, query, await unitCodeOf(db, query.unitId)),
    }),
  );
}
