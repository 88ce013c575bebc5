import { ORGANISERS } from '@townbell/contract/accounts';
import { IdParams, pageOf } from '@townbell/contract/common';
import { Incident, IncidentsQuery, NewIncident } from '@townbell/contract/incidents';
import { NATION } from '@townbell/contract/places';
import { AreaQuery, ReportReview } from '@townbell/contract/reports';
import { sendCsv } from '../../core/csv-writing.ts';
import type { App } from '../../core/domain.ts';
import type { Parts } from '../../core/parts.ts';
import { timingOf } from '../../core/queued.ts';
import { audit } from '../audit/service.ts';
import { areaCode } from '../places/service.ts';
import { incidentsCsv } from './export.ts';
import { readIncident, readIncidents, reportIncident, reviewIncident } from './service.ts';

export function routes(app: App, parts: Parts): void {
  app.post(
    '/incidents',
    { schema: { body: NewIncident, response: { 200: Incident } } },
    (request) => reportIncident(parts, request.actor, request.body, timingOf(request, parts.now())),
  );

  app.get(
    '/incidents/:id',
    { schema: { params: IdParams, response: { 200: Incident } } },
    ({ actor, params }) => readIncident(parts, actor, params.id),
  );

  const config = { access: ['officer', ...ORGANISERS] } as const;

  app.get(
    '/incidents',
    { config, schema: { querystring: IncidentsQuery, response: { 200: pageOf(Incident) } } },
    ({ actor, query }) => readIncidents(parts, actor, query),
  );

  app.post(
    '/incidents/:id/review',
    { config, schema: { params: IdParams, body: ReportReview, response: { 200: Incident } } },
    ({ actor, params, body }) => reviewIncident(parts, actor, params.id, body),
  );

  app.get(
    '/incidents.csv',
    { config: { access: ['officer'] }, schema: { querystring: AreaQuery } },
    async ({ actor, query }, reply) => {
      const code = await areaCode(parts.db, query.unitId);
      await audit(parts, parts.db, actor, {
        action: 'incidents.export',
        subjectId: query.unitId ?? NATION.id,
      });
      return sendCsv(reply, 'incidents.csv', incidentsCsv(parts.db, code));
    },
  );
}
