import { Badge, BadgeEdit, BadgeProgress, NewBadge } from '@townbell/contract/badges';
import { Done, DONE, IdParams, pageOf } from '@townbell/contract/common';
import { OptionalBody } from '@townbell/contract/writes';
import type { App } from '../../core/domain.ts';
import { wholeList } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { markSeen } from './queries.ts';
import { createBadge, editBadge, readBadge, readBadges, removeBadge } from './service.ts';

export function routes(app: App, services: Services): void {
  app.get('/badges', { schema: { response: { 200: pageOf(BadgeProgress) } } }, async ({ actor }) =>
    wholeList(await readBadges(services, actor.id)),
  );

  app.post(
    '/badges/:id/seen',
    { schema: { params: IdParams, response: { 200: Done } } },
    async ({ actor, params }) => {
      await markSeen(services.db, actor.id, params.id);
      return DONE;
    },
  );

  const config = { access: ['admin'] } as const;
  const response = { 200: Badge };

  app.get('/badges/:id', { config, schema: { params: IdParams, response } }, ({ params }) =>
    readBadge(services, params.id),
  );

  app.post('/badges', { config, schema: { body: NewBadge, response } }, ({ actor, body }) =>
    createBadge(services, actor, body),
  );

  app.put(
    '/badges/:id',
    { config, schema: { params: IdParams, body: BadgeEdit, response } },
    ({ actor, params, body }) => editBadge(services, actor, params.id, body),
  );

  app.delete(
    '/badges/:id',
    { config, schema: { params: IdParams, body: OptionalBody, response } },
    ({ actor, params, body }) => removeBadge(services, actor, params.id, body?.clientId),
  );
}
