import { IdParams, pageOf } from '@townbell/contract/common';
import {
  Contest,
  ContestDetails,
  ContestsQuery,
  ContestStatusChange,
} from '@townbell/contract/contests';
import type { App } from '../../core/domain.ts';
import { wholeList } from '../../core/paging.ts';
import type { Parts } from '../../core/parts.ts';
import { listContests } from './queries.ts';
import { createContest, editContest, readContest, setContestStatus } from './service.ts';

export function routes(app: App, parts: Parts): void {
  app.get(
    '/contests',
    { schema: { querystring: ContestsQuery, response: { 200: pageOf(Contest) } } },
    async ({ query }) => wholeList(await listContests(parts.db, query.status)),
  );

  const response = { 200: Contest };

  app.get('/contests/:id', { schema: { params: IdParams, response } }, ({ params }) =>
    readContest(parts.db, params.id),
  );

  const config = { access: ['admin'] } as const;

  app.post('/contests', { config, schema: { body: ContestDetails, response } }, ({ actor, body }) =>
    createContest(parts, actor, body),
  );

  app.put(
    '/contests/:id',
    { config, schema: { params: IdParams, body: ContestDetails, response } },
    ({ actor, params, body }) => editContest(parts, actor, params.id, body),
  );

  app.put(
    '/contests/:id/status',
    { config, schema: { params: IdParams, body: ContestStatusChange, response } },
    ({ actor, params, body }) => setContestStatus(parts, actor, params.id, body.status),
  );
}
