import { pageOf } from '@townbell/contract/common';
import { Unit, UnitsQuery } from '@townbell/contract/units';
import type { App } from '../../core/domain.ts';
import { wholeList } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { listAround } from './queries.ts';
import { listUnits, unitWithCode } from './service.ts';

export function routes(app: App, { db }: Services): void {
  app.get(
    '/units',
    { schema: { querystring: UnitsQuery, response: { 200: pageOf(Unit) } } },
    async ({ query }) => wholeList(await listUnits(db, query)),
  );

  // What a phone keeps, so that its picker works with no signal in the user's own LGA.
  app.get('/me/units', { schema: { response: { 200: pageOf(Unit) } } }, async ({ actor }) =>
    wholeList(await listAround(db, actor.homePath)),
  );

  // The same for another LGA, where the user is posted.
  app.get(
    '/units/around',
    {
      schema: {
        querystring: UnitsQuery.pick({ code: true }).required(),
        response: { 200: pageOf(Unit) },
      },
    },
    async ({ query }) => {
      const { path } = await unitWithCode(db, query.code);
      return wholeList(await listAround(db, path));
    },
  );
}
