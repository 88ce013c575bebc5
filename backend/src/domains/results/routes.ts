import { IdParams } from '@townbell/contract/common';
import { AreaQuery, ReportReview } from '@townbell/contract/reports';
import { NewResult, NextResult, NextResultRequest, Result } from '@townbell/contract/results';
import { csvStream, sendCsv } from '../../core/csv-writing.ts';
import type { App } from '../../core/domain.ts';
import type { Parts } from '../../core/parts.ts';
import { timingOf } from '../../core/queued.ts';
import { audit } from '../audit/service.ts';
import { readContest } from '../contests/service.ts';
import { areaCode } from '../places/service.ts';
import { everyResultIn, resultColumns } from './export.ts';
import { nextToReview } from './review-line.ts';
import { readResult, reviewResult, submitResult } from './service.ts';

export function routes(app: App, parts: Parts): void {
  app.post('/results', { schema: { body: NewResult, response: { 200: Result } } }, (request) =>
    submitResult(parts, request.actor, request.body, timingOf(request, parts.now())),
  );

  app.get(
    '/results/:id',
    { schema: { params: IdParams, response: { 200: Result } } },
    ({ actor, params }) => readResult(parts, actor, params.id),
  );

  const config = { access: ['officer'] } as const;

  app.post(
    '/results/next',
    { config, schema: { body: NextResultRequest, response: { 200: NextResult } } },
    ({ actor, body }) => nextToReview(parts, actor, body),
  );

  app.post(
    '/results/:id/review',
    { config, schema: { params: IdParams, body: ReportReview, response: { 200: Result } } },
    ({ actor, params, body }) => reviewResult(parts, actor, params.id, body),
  );

  app.get(
    '/contests/:id/results.csv',
    { config, schema: { params: IdParams, querystring: AreaQuery } },
    async ({ actor, params, query }, reply) => {
      const contest = await readContest(parts.db, params.id);
      const rows = everyResultIn(parts.db, contest, await areaCode(parts.db, query.unitId));
      await audit(parts, parts.db, actor, { action: 'results.export', subjectId: contest.id });
      return sendCsv(reply, 'results.csv', csvStream(resultColumns(contest), rows));
    },
  );
}
