import { COORDINATING_ROLES } from '@townbell/contract/accounts';
import { IdParams, pageOf, PageQuery, Review } from '@townbell/contract/common';
import {
  Assignment,
  Completion,
  NewTask,
  SlotHolder,
  Task,
  TaskEdit,
  TasksQuery,
  WaitingCompletion,
} from '@townbell/contract/tasks';
import { OptionalBody } from '@townbell/contract/writes';
import type { App } from '../../core/domain.ts';
import { toPage } from '../../core/paging.ts';
import { timingOf } from '../../core/queued.ts';
import type { Services } from '../../core/services.ts';
import { readHolders } from './holders.ts';
import { listTasks } from './queries.ts';
import { readReviewQueue, reviewCompletion } from './reviewing.ts';
import { closeTask, createTask, editTask, readTask } from './service.ts';
import { acceptTask, submitCompletion, withdrawFromTask } from './volunteering.ts';

export function routes(app: App, services: Services): void {
  app.get(
    '/tasks',
    { schema: { querystring: TasksQuery, response: { 200: pageOf(Task) } } },
    async ({ actor, query }) => toPage(await listTasks(services.db, actor, services.now(), query)),
  );

  app.get(
    '/tasks/:id',
    { schema: { params: IdParams, response: { 200: Task } } },
    ({ actor, params }) => readTask(services, services.db, actor, params.id),
  );

  app.post(
    '/tasks/:id/accept',
    { schema: { params: IdParams, body: OptionalBody, response: { 200: Assignment } } },
    (request) =>
      acceptTask(
        services,
        request.actor,
        request.params.id,
        request.body?.clientId,
        timingOf(request, services.now()),
      ),
  );

  app.post(
    '/tasks/:id/withdraw',
    { schema: { params: IdParams, body: OptionalBody, response: { 200: Task } } },
    ({ actor, params, body }) => withdrawFromTask(services, actor, params.id, body?.clientId),
  );

  app.post(
    '/tasks/:id/completion',
    { schema: { params: IdParams, body: Completion, response: { 200: Assignment } } },
    (request) =>
      submitCompletion(
        services,
        request.actor,
        request.params.id,
        request.body,
        timingOf(request, services.now()),
      ),
  );

  const config = { access: COORDINATING_ROLES };

  app.post(
    '/tasks',
    { config, schema: { body: NewTask, response: { 200: Task } } },
    ({ actor, body }) => createTask(services, actor, body),
  );

  app.put(
    '/tasks/:id',
    { config, schema: { params: IdParams, body: TaskEdit, response: { 200: Task } } },
    ({ actor, params, body }) => editTask(services, actor, params.id, body),
  );

  app.post(
    '/tasks/:id/close',
    { config, schema: { params: IdParams, response: { 200: Task } } },
    ({ actor, params }) => closeTask(services, actor, params.id),
  );

  app.get(
    '/tasks/:id/holders',
    {
      config,
      schema: { params: IdParams, querystring: PageQuery, response: { 200: pageOf(SlotHolder) } },
    },
    ({ actor, params, query }) => readHolders(services, actor, params.id, query.cursor),
  );

  app.get(
    '/assignments',
    { config, schema: { querystring: PageQuery, response: { 200: pageOf(WaitingCompletion) } } },
    ({ actor, query }) => readReviewQueue(services, actor, query.cursor),
  );

  app.post(
    '/assignments/:id/review',
    { config, schema: { params: IdParams, body: Review, response: { 200: Assignment } } },
    ({ actor, params, body }) => reviewCompletion(services, actor, params.id, body),
  );
}
