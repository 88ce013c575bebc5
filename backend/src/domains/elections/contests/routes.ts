import { Done, DONE, IdParams, pageOf } from '@townbell/contract/common';
import {
  Contest,
  ContestEdit,
  ContestsQuery,
  ContestStatusChange,
  NewContest,
  PollingDay,
  PollingDayParams,
} from '@townbell/contract/contests';
import { OptionalBody } from '@townbell/contract/writes';
import type { App } from '../../../core/domain.ts';
import { wholeList } from '../../../core/paging.ts';
import type { Services } from '../../../core/services.ts';
import { listPollingDays } from './queries.ts';
import {
  createContest,
  deleteContest,
  editContest,
  readContest,
  readContests,
  setContestStatus,
  setPollingDayStatus,
} from './service.ts';

export function contestRoutes(app: App, services: Services): void {
  app.get(
    '/contests',
    { schema: { querystring: ContestsQuery, response: { 200: pageOf(Contest) } } },
    ({ query }) => readContests(services.db, query),
  );

  const response = { 200: Contest };
  app.get('/contests/:id', { schema: { params: IdParams, response } }, ({ params }) =>
    readContest(services.db, params.id),
  );

  app.get('/polling-days', { schema: { response: { 200: pageOf(PollingDay) } } }, async () =>
    wholeList(await listPollingDays(services.db)),
  );

  const config = { access: ['admin'] } as const;
  app.post('/contests', { config, schema: { body: NewContest, response } }, ({ actor, body }) =>
    createContest(services, actor, body),
  );

  app.put(
    '/contests/:id',
    { config, schema: { params: IdParams, body: ContestEdit, response } },
    ({ actor, params, body }) => editContest(services, actor, params.id, body),
  );

  app.put(
    '/contests/:id/status',
    { config, schema: { params: IdParams, body: ContestStatusChange, response } },
    ({ actor, params, body }) => setContestStatus(services, actor, params.id, body),
  );

  app.delete(
    '/contests/:id',
    { config, schema: { params: IdParams, body: OptionalBody, response: { 200: Done } } },
    async ({ actor, params, body }) => {
      await deleteContest(services, actor, params.id, body?.clientId);
      return DONE;
    },
  );

  app.put(
    '/polling-days/:pollDate/status',
    {
      config,
      schema: {
        params: PollingDayParams,
        body: ContestStatusChange,
        response: { 200: PollingDay },
      },
    },
    ({ actor, params, body }) => setPollingDayStatus(services, actor, params.pollDate, body),
  );
}
