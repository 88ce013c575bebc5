import { IdParams } from '@townbell/contract/common';
import { AreaQuery } from '@townbell/contract/reports';
import { Tally } from '@townbell/contract/results';
import type { App } from '../../core/domain.ts';
import type { Parts } from '../../core/parts.ts';
import { readTally } from './service.ts';

export function routes(app: App, { db }: Parts): void {
  app.get(
    '/contests/:id/tally',
    {
      config: { access: ['officer'] },
      schema: { params: IdParams, querystring: AreaQuery, response: { 200: Tally } },
    },
    ({ params, query }) => readTally(db, params.id, query.unitId),
  );
}
