import { COORDINATING_ROLES } from '@townbell/contract/accounts';
import { Area, AreaParams, AreaQuery } from '@townbell/contract/areas';
import { pageOf } from '@townbell/contract/common';
import { Coordinator } from '@townbell/contract/people';
import { sendCsv } from '../../core/csv-writing.ts';
import type { App } from '../../core/domain.ts';
import { wholeList } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { areaReport } from './report.ts';
import { readArea, readOwnCoordinators } from './service.ts';

export function routes(app: App, services: Services): void {
  const config = { access: COORDINATING_ROLES };
  const schema = { params: AreaParams, querystring: AreaQuery };

  app.get(
    '/areas/:unitId',
    { config, schema: { ...schema, response: { 200: Area } } },
    ({ actor, params, query }) => readArea(services, actor, params.unitId, query),
  );

  app.get(
    '/areas/:unitId/report.csv',
    { config, schema },
    async ({ actor, params, query }, reply) => {
      const area = await readArea(services, actor, params.unitId, query);
      return sendCsv(reply, `area-${area.month}.csv`, areaReport(area));
    },
  );

  app.get(
    '/me/coordinators',
    { schema: { response: { 200: pageOf(Coordinator) } } },
    async ({ actor }) => wholeList(await readOwnCoordinators(services, actor)),
  );
}
