import { Done, DONE, IdParams } from '@townbell/contract/common';
import { Incident, NewNote, NextIncident, SeriousWaiting } from '@townbell/contract/incidents';
import { NextRequest, ReleaseRequest } from '@townbell/contract/lines';
import { WithinUnitQuery } from '@townbell/contract/reports';
import type { App } from '../../core/domain.ts';
import type { Services } from '../../core/services.ts';
import { unitCodeOf } from '../units/service.ts';
import { countSeriousWaiting, releaseIncidents } from './triage-queries.ts';
import { addNote, nextToTriage } from './triage.ts';

export function triageRoutes(app: App, services: Services): void {
  const { db } = services;
  const config = { access: ['officer'] } as const;

  app.get(
    '/incidents/serious',
    { config, schema: { querystring: WithinUnitQuery, response: { 200: SeriousWaiting } } },
    async ({ query }) =>
      countSeriousWaiting(db, await unitCodeOf(db, query.unitId), services.now()),
  );

  app.post(
    '/incidents/next',
    { config, schema: { body: NextRequest, response: { 200: NextIncident } } },
    ({ actor, body }) => nextToTriage(services, actor, body),
  );

  app.post(
    '/incidents/release',
    { config, schema: { body: ReleaseRequest, response: { 200: Done } } },
    async ({ actor, body }) => {
      await releaseIncidents(db, actor.id, body.releaseIds);
      return DONE;
    },
  );

  app.post(
    '/incidents/:id/notes',
    { config, schema: { params: IdParams, body: NewNote, response: { 200: Incident } } },
    ({ actor, params, body }) => addNote(services, actor, params.id, body),
  );
}
