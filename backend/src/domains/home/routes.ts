import { pageOf } from '@townbell/contract/common';
import { Home, WaitingReviews } from '@townbell/contract/home';
import type { App } from '../../core/domain.ts';
import { wholeList } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { readHome, readWaitingReviews } from './service.ts';

export function routes(app: App, services: Services): void {
  app.get('/home', { schema: { response: { 200: Home } } }, ({ actor }) =>
    readHome(services, actor),
  );

  app.get(
    '/home/reviews',
    { schema: { response: { 200: pageOf(WaitingReviews) } } },
    async ({ actor }) => wholeList(await readWaitingReviews(services.db, actor)),
  );
}
