import { COORDINATING_ROLES } from '@townbell/contract/accounts';
import { PollingDayParams } from '@townbell/contract/contests';
import { Briefing, Coverage, CoverageQuery, DayOverview } from '@townbell/contract/overview';
import { WithinUnitQuery } from '@townbell/contract/reports';
import type { App } from '../../core/domain.ts';
import type { Services } from '../../core/services.ts';
import { readBriefing } from './briefing.ts';
import { readCoverage } from './coverage.ts';
import { readOverview } from './overview.ts';

export function routes(app: App, services: Services): void {
  app.get(
    '/coverage',
    {
      config: { access: ['officer', ...COORDINATING_ROLES] },
      schema: { querystring: CoverageQuery, response: { 200: Coverage } },
    },
    ({ actor, query }) => readCoverage(services.db, actor, query),
  );

  const config = { access: ['officer'] } as const;
  const request = { params: PollingDayParams, querystring: WithinUnitQuery };

  app.get(
    '/polling-days/:pollDate/overview',
    { config, schema: { ...request, response: { 200: DayOverview } } },
    ({ params, query }) => readOverview(services, params.pollDate, query.unitId),
  );

  app.get(
    '/polling-days/:pollDate/briefing',
    { config, schema: { ...request, response: { 200: Briefing } } },
    ({ params, query }) => readBriefing(services, params.pollDate, query.unitId),
  );
}
