import { DONE, Done, IdParams, pageOf } from '@townbell/contract/common';
import { PollingDayParams } from '@townbell/contract/contests';
import {
  NewAnswers,
  NotHeldReview,
  PostedUnit,
  PostedUnitParams,
  Posting,
  PostingChoice,
  UnitListQuery,
  Withdrawal,
} from '@townbell/contract/postings';
import { UnitRef } from '@townbell/contract/units';
import type { App } from '../../core/domain.ts';
import { found } from '../../core/errors.ts';
import { toPage, wholeList } from '../../core/paging.ts';
import { timingOf } from '../../core/queued.ts';
import type { Services } from '../../core/services.ts';
import { unitCodeOf } from '../units/service.ts';
import { saveAnswers } from './answering.ts';
import { choosePosting, listOwnPostings, withdrawPosting } from './choosing.ts';
import { isPosted } from './counting.ts';
import { listUnits } from './list-queries.ts';
import { findPosting } from './queries.ts';
import { readPostedUnit, reviewNotHeld } from './reviewing.ts';

export function routes(app: App, services: Services): void {
  const { db, now } = services;

  app.get('/me/postings', { schema: { response: { 200: pageOf(Posting) } } }, async ({ actor }) =>
    wholeList((await listOwnPostings(db, actor.id)).filter(isPosted)),
  );

  app.put(
    '/me/posting',
    { schema: { body: PostingChoice, response: { 200: Posting } } },
    (request) => choosePosting(services, request.actor.id, request.body, timingOf(request, now())),
  );

  app.post(
    '/me/posting/withdraw',
    { schema: { body: Withdrawal, response: { 200: Done } } },
    async (request) => {
      await withdrawPosting(services, request.actor.id, request.body, timingOf(request, now()));
      return DONE;
    },
  );

  app.post(
    '/me/posting/answers',
    { schema: { body: NewAnswers, response: { 200: Posting } } },
    (request) => saveAnswers(services, request.actor.id, request.body, timingOf(request, now())),
  );

  const config = { access: ['officer'] } as const;

  app.get(
    '/postings/:id',
    { config, schema: { params: IdParams, response: { 200: Posting } } },
    async ({ params }) => found(await findPosting(db, params.id), 'posting'),
  );

  app.get(
    '/polling-days/:pollDate/units',
    {
      config,
      schema: {
        params: PollingDayParams,
        querystring: UnitListQuery,
        response: { 200: pageOf(UnitRef) },
      },
    },
    async ({ params, query }) =>
      toPage(await listUnits(db, params.pollDate, await unitCodeOf(db, query.unitId), query)),
  );

  app.get(
    '/polling-days/:pollDate/units/:id',
    { config, schema: { params: PostedUnitParams, response: { 200: PostedUnit } } },
    ({ params }) => readPostedUnit(db, params.pollDate, params.id),
  );

  app.post(
    '/polling-days/:pollDate/units/:id/review',
    {
      config,
      schema: { params: PostedUnitParams, body: NotHeldReview, response: { 200: PostedUnit } },
    },
    ({ actor, params, body }) => reviewNotHeld(services, actor.id, params, body),
  );
}
