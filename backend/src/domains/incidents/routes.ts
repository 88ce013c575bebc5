import { COORDINATING_ROLES } from '@townbell/contract/accounts';
import { IdParams, pageOf } from '@townbell/contract/common';
import { Incident, IncidentsQuery, NewIncident } from '@townbell/contract/incidents';
import { ReportReview, WithinUnitQuery } from '@townbell/contract/reports';
import { NATION } from '@townbell/contract/units';
import { sendCsv } from '../../core/csv-writing.ts';
import type { App } from '../../core/domain.ts';
import { timingOf } from '../../core/queued.ts';
import type { Services } from '../../core/services.ts';
import { audit } from '../audit/service.ts';
import { unitCodeOf } from '../units/service.ts';
import { incidentsCsv } from './export.ts';
import { readIncident, readIncidents, reportIncident, reviewIncident } from './service.ts';

export function routes(app: App, services: Services): void {
  app.post(
    '/incidents',
    { schema: { body: NewIncident, response: { 200: Incident } } },
    (request) =>
      reportIncident(services, request.actor, request.body, timingOf(request, services.now())),
  );

  app.get(
    '/incidents/:id',
    { schema: { params: IdParams, response: { 200: Incident } } },
    ({ actor, params }) => readIncident(services, actor, params.id),
  );

  const config = { access: ['officer', ...COORDINATING_ROLES] } as const;

  app.get(
    '/incidents',
    { config, schema: { querystring: IncidentsQuery, response: { 200: pageOf(Incident) } } },
    ({ actor, query }) => readIncidents(services, actor, query),
  );

  app.post(
    '/incidents/:id/review',
    { config, schema: { params: IdParams, body: ReportReview, response: { 200: Incident } } },
    ({ actor, params, body }) => reviewIncident(services, actor, params.id, body),
  );

  app.get(
    '/incidents.csv',
    { config: { access: ['officer'] }, schema: { querystring: WithinUnitQuery } },
    async ({ actor, query }, reply) => {
      const code = await unitCodeOf(services.db, query.unitId);
      await audit(services, services.db, actor, {
        action: 'incidents.export',
        subjectId: query.unitId ?? NATION.id,
      });
      return sendCsv(reply, 'incidents.csv', incidentsCsv(services.db, code));
    },
  );
}
