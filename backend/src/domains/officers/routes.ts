import { DONE, Done, IdParams, pageOf, PageQuery } from '@townbell/contract/common';
import { AdminReset, Officer, OfficerLogEntry } from '@townbell/contract/officers';
import { Reporter } from '@townbell/contract/reports';
import { OptionalBody } from '@townbell/contract/writes';
import type { App, Domain } from '../../core/domain.ts';
import type { Services } from '../../core/services.ts';
import { giveBack } from './giving-back.ts';
import { readAdminResets, readLog, readOfficers } from './reading.ts';
import { showReporter } from './show-reporter.ts';

export function routes(app: App, services: Services, domains: readonly Domain[]): void {
  const config = { access: ['officer'] } as const;

  app.post(
    '/reports/:id/reporter',
    { config, schema: { params: IdParams, body: OptionalBody, response: { 200: Reporter } } },
    ({ actor, params, body }) => showReporter(services, actor, params.id, body?.clientId),
  );

  app.get('/officers', { config, schema: { response: { 200: pageOf(Officer) } } }, () =>
    readOfficers(services),
  );

  app.get(
    '/officers/log',
    { config, schema: { querystring: PageQuery, response: { 200: pageOf(OfficerLogEntry) } } },
    ({ query }) => readLog(services, query.cursor),
  );

  app.get(
    '/admin-resets',
    { config, schema: { querystring: PageQuery, response: { 200: pageOf(AdminReset) } } },
    ({ query }) => readAdminResets(services, query.cursor),
  );

  app.post(
    '/admin-resets/:id/give-back',
    { config, schema: { params: IdParams, body: OptionalBody, response: { 200: Done } } },
    async ({ actor, params, body }) => {
      await giveBack(services, domains, actor, { resetId: params.id, clientId: body?.clientId });
      return DONE;
    },
  );
}
