import { IdParams, pageOf } from '@townbell/contract/common';
import { WithinUnitQuery } from '@townbell/contract/reports';
import { Tally, UnverifiedUnit, UnverifiedUnitsQuery } from '@townbell/contract/tally';
import { csvStream, sendCsv } from '../../../core/csv-writing.ts';
import type { App } from '../../../core/domain.ts';
import { everyRow, PAGE_LIMIT, toPage } from '../../../core/paging.ts';
import type { Services } from '../../../core/services.ts';
import { audit } from '../../audit/service.ts';
import { unitCodeOf } from '../../units/service.ts';
import { readContest } from '../contests/service.ts';
import { everySheetIn, sheetColumns, UNVERIFIED_COLUMNS } from './export.ts';
import { listUnverifiedUnits, type UnitFilter } from './queries.ts';
import { readTally } from './service.ts';

export function tallyRoutes(app: App, services: Services): void {
  const { db } = services;
  const config = { access: ['officer'] } as const;

  const filterFor = async (
    contestId: string,
    query: UnverifiedUnitsQuery,
  ): Promise<UnitFilter> => ({
    contest: await readContest(db, contestId),
    unitCode: await unitCodeOf(db, query.unitId),
    status: query.status,
  });

  app.get(
    '/contests/:id/tally',
    {
      config,
      schema: { params: IdParams, querystring: WithinUnitQuery, response: { 200: Tally } },
    },
    ({ actor, params, query }) => readTally(db, actor, params.id, query.unitId),
  );

  app.get(
    '/contests/:id/units',
    {
      config,
      schema: {
        params: IdParams,
        querystring: UnverifiedUnitsQuery,
        response: { 200: pageOf(UnverifiedUnit) },
      },
    },
    async ({ params, query }) => {
      const filter = await filterFor(params.id, query);
      return toPage(await listUnverifiedUnits(db, filter, query.cursor, PAGE_LIMIT));
    },
  );

  app.get(
    '/contests/:id/units.csv',
    {
      config,
      schema: { params: IdParams, querystring: UnverifiedUnitsQuery.omit({ cursor: true }) },
    },
    async ({ actor, params, query }, reply) => {
      const filter = await filterFor(params.id, query);
      const rows = everyRow((cursor, limit) => listUnverifiedUnits(db, filter, cursor, limit));
      await audit(services, db, actor, { action: 'units.export', subjectId: params.id });
      return sendCsv(reply, 'units.csv', csvStream(UNVERIFIED_COLUMNS, rows));
    },
  );

  app.get(
    '/contests/:id/results.csv',
    { config, schema: { params: IdParams, querystring: WithinUnitQuery } },
    async ({ actor, params, query }, reply) => {
      const contest = await readContest(db, params.id);
      const rows = everySheetIn(db, contest, await unitCodeOf(db, query.unitId));
      await audit(services, db, actor, { action: 'results.export', subjectId: contest.id });
      return sendCsv(reply, 'results.csv', csvStream(await sheetColumns(db, contest), rows));
    },
  );
}
