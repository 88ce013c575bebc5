import { pageOf, PageQuery } from '@townbell/contract/common';
import { PointsEntry } from '@townbell/contract/points';
import type { App } from '../../core/domain.ts';
import { toPage } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { listEntries } from './queries.ts';

export function routes(app: App, { db }: Services): void {
  app.get(
    '/me/points',
    { schema: { querystring: PageQuery, response: { 200: pageOf(PointsEntry) } } },
    async ({ actor, query }) => toPage(await listEntries(db, actor.id, query.cursor)),
  );
}
