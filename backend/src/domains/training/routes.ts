import { IdParams, pageOf } from '@townbell/contract/common';
import {
  ModuleEdit,
  ModuleOrder,
  NewModule,
  Retirement,
  TrainingModule,
  TrainingProgress,
} from '@townbell/contract/training';
import type { App } from '../../core/domain.ts';
import { wholeList } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { createModule, editModule, reorderModules, setRetired } from './editing.ts';
import { listModules } from './queries.ts';
import { completeModule, readModule } from './service.ts';

export function routes(app: App, services: Services): void {
  const one = { 200: TrainingModule };
  const many = { 200: pageOf(TrainingModule) };

  // With each module's text, so that one request makes them all readable with no signal.
  app.get('/modules', { schema: { response: many } }, async ({ actor }) =>
    wholeList(await listModules(services.db, actor.id, false)),
  );

  app.get('/modules/:id', { schema: { params: IdParams, response: one } }, ({ actor, params }) =>
    readModule(services.db, actor, params.id),
  );

  app.post(
    '/modules/:id/complete',
    { schema: { params: IdParams, response: { 200: TrainingProgress } } },
    ({ actor, params }) => completeModule(services, actor, params.id),
  );

  const config = { access: ['admin'] } as const;

  app.get('/modules/retired', { config, schema: { response: many } }, async ({ actor }) =>
    wholeList(await listModules(services.db, actor.id, true)),
  );

  app.post('/modules', { config, schema: { body: NewModule, response: one } }, ({ actor, body }) =>
    createModule(services, actor, body),
  );

  app.put(
    '/modules/:id',
    { config, schema: { params: IdParams, body: ModuleEdit, response: one } },
    ({ actor, params, body }) => editModule(services, actor, params.id, body),
  );

  app.put(
    '/modules/:id/retirement',
    { config, schema: { params: IdParams, body: Retirement, response: one } },
    ({ actor, params, body }) => setRetired(services, actor, params.id, body),
  );

  app.put(
    '/modules/order',
    { config, schema: { body: ModuleOrder, response: many } },
    async ({ actor, body }) => wholeList(await reorderModules(services, actor, body)),
  );
}
