import { IdParams, pageOf } from '@townbell/contract/common';
import {
  Declared,
  DeclaredEdit,
  DeclaredImport,
  DeclaredImportFields,
  Shortfall,
  ShortfallsQuery,
} from '@townbell/contract/declared';
import { WithinUnitQuery } from '@townbell/contract/reports';
import type { App } from '../../../core/domain.ts';
import { withUpload } from '../../../core/multipart.ts';
import { toPage } from '../../../core/paging.ts';
import type { Services } from '../../../core/services.ts';
import { unitCodeOf } from '../../units/service.ts';
import { importDeclared } from './import.ts';
import { listShortfalls } from './queries.ts';
import { readDeclared, recordDeclared } from './service.ts';

export function declaredRoutes(app: App, services: Services): void {
  const { db } = services;
  const config = { access: ['officer'] } as const;
  const response = { 200: Declared };

  app.get(
    '/contests/:id/declared',
    { config, schema: { params: IdParams, querystring: WithinUnitQuery, response } },
    ({ params, query }) => readDeclared(services, params.id, query.unitId),
  );

  app.put(
    '/contests/:id/declared',
    { config, schema: { params: IdParams, body: DeclaredEdit, response } },
    ({ actor, params, body }) => recordDeclared(services, actor, params.id, body),
  );

  app.post(
    '/contests/:id/declared/import',
    {
      config,
      schema: {
        description:
          'Multipart form data: mode (preview or save); optionally clientId and source; then a CSV with a code column and a column for each party.',
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 200: DeclaredImport },
      },
    },
    (request) =>
      withUpload(request, DeclaredImportFields, async (fields, readBytes) =>
        importDeclared(services, request.actor, request.params.id, fields, await readBytes()),
      ),
  );

  app.get(
    '/shortfalls',
    { config, schema: { querystring: ShortfallsQuery, response: { 200: pageOf(Shortfall) } } },
    async ({ query }) =>
      toPage(await listShortfalls(db, query, await unitCodeOf(db, query.unitId))),
  );
}
