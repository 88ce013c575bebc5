import { ORGANISERS } from '@townbell/contract/accounts';
import { Approval, IdParams, pageOf, PageQuery } from '@townbell/contract/common';
import {
  Assignment,
  Completion,
  NewTask,
  Task,
  TaskEdit,
  TasksQuery,
  WaitingCompletion,
} from '@townbell/contract/tasks';
import { OptionalBody } from '@townbell/contract/writes';
import type { App } from '../../core/domain.ts';
import { toPage } from '../../core/paging.ts';
import type { Parts } from '../../core/parts.ts';
import { timingOf } from '../../core/queued.ts';
import { listTasks } from './queries.ts';
import { readReviewQueue, reviewCompletion } from './reviewing.ts';
import { closeTask, createTask, editTask, readTask } from './service.ts';
import { acceptTask, submitCompletion, withdrawFromTask } from './volunteering.ts';

export function routes(app: App, parts: Parts): void {
  app.get(
    '/tasks',
    { schema: { querystring: TasksQuery, response: { 200: pageOf(Task) } } },
    async ({ actor, query }) => toPage(await listTasks(parts.db, actor, parts.now(), query)),
  );

  app.get(
    '/tasks/:id',
    { schema: { params: IdParams, response: { 200: Task } } },
    ({ actor, params }) => readTask(parts, parts.db, actor, params.id),
  );

  app.post(
    '/tasks/:id/accept',
    { schema: { params: IdParams, body: OptionalBody, response: { 200: Assignment } } },
    (request) =>
      acceptTask(
        parts,
        request.actor,
        request.params.id,
        request.body?.clientId,
        timingOf(request, parts.now()),
      ),
  );

  app.post(
    '/tasks/:id/withdraw',
    { schema: { params: IdParams, body: OptionalBody, response: { 200: Task } } },
    ({ actor, params, body }) => withdrawFromTask(parts, actor, params.id, body?.clientId),
  );

  app.post(
    '/tasks/:id/completion',
    { schema: { params: IdParams, body: Completion, response: { 200: Assignment } } },
    (request) =>
      submitCompletion(
        parts,
        request.actor,
        request.params.id,
        request.body,
        timingOf(request, parts.now()),
      ),
  );

  const config = { access: ORGANISERS };

  app.post(
    '/tasks',
    { config, schema: { body: NewTask, response: { 200: Task } } },
    ({ actor, body }) => createTask(parts, actor, body),
  );

  app.put(
    '/tasks/:id',
    { config, schema: { params: IdParams, body: TaskEdit, response: { 200: Task } } },
    ({ actor, params, body }) => editTask(parts, actor, params.id, body),
  );

  app.post(
    '/tasks/:id/close',
    { config, schema: { params: IdParams, response: { 200: Task } } },
    ({ actor, params }) => closeTask(parts, actor, params.id),
  );

  app.get(
    '/assignments',
    { config, schema: { querystring: PageQuery, response: { 200: pageOf(WaitingCompletion) } } },
    ({ actor, query }) => readReviewQueue(parts, actor, query.cursor),
  );

  app.post(
    '/assignments/:id/review',
    { config, schema: { params: IdParams, body: Approval, response: { 200: Assignment } } },
    ({ actor, params, body }) => reviewCompletion(parts, actor, params.id, body),
  );
}
