import { Done, DONE, IdParams, pageOf } from '@townbell/contract/common';
import { ReleaseRequest } from '@townbell/contract/lines';
import { ReportReview } from '@townbell/contract/reports';
import {
  NewResult,
  NextResult,
  NextResultRequest,
  Result,
  ResultCorrection,
  SentSheet,
} from '@townbell/contract/results';
import type { App } from '../../../core/domain.ts';
import { wholeList } from '../../../core/paging.ts';
import { timingOf } from '../../../core/queued.ts';
import type { Services } from '../../../core/services.ts';
import { listSentSheets } from './queries.ts';
import { readResult } from './reading.ts';
import { releaseUnits } from './review-line-queries.ts';
import { nextToReview } from './review-line.ts';
import { correctResult, reviewResult } from './reviewing.ts';
import { submitResult } from './submitting.ts';

export function resultRoutes(app: App, services: Services): void {
  const response = { 200: Result };

  app.post('/results', { schema: { body: NewResult, response } }, (request) =>
    submitResult(services, request.actor, request.body, timingOf(request, services.now())),
  );

  app.get('/results/:id', { schema: { params: IdParams, response } }, ({ actor, params }) =>
    readResult(services, actor, params.id),
  );

  app.get('/me/sheets', { schema: { response: { 200: pageOf(SentSheet) } } }, async ({ actor }) =>
    wholeList(await listSentSheets(services.db, actor.id)),
  );

  const config = { access: ['officer'] } as const;

  app.post(
    '/results/next',
    { config, schema: { body: NextResultRequest, response: { 200: NextResult } } },
    ({ actor, body }) => nextToReview(services, actor, body),
  );

  app.post(
    '/results/release',
    { config, schema: { body: ReleaseRequest, response: { 200: Done } } },
    async ({ actor, body }) => {
      await releaseUnits(services.db, actor.id, body.releaseIds);
      return DONE;
    },
  );

  app.post(
    '/results/:id/review',
    { config, schema: { params: IdParams, body: ReportReview, response } },
    ({ actor, params, body }) => reviewResult(services, actor, params.id, body),
  );

  app.post(
    '/results/:id/correction',
    { config, schema: { params: IdParams, body: ResultCorrection, response } },
    ({ actor, params, body }) => correctResult(services, actor, params.id, body),
  );
}
