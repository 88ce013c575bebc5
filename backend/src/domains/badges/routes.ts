import { Badge, BadgeDetails, BadgeProgress } from '@townbell/contract/badges';
import { Done, DONE, IdParams, pageOf } from '@townbell/contract/common';
import type { App } from '../../core/domain.ts';
import { wholeList } from '../../core/paging.ts';
import type { Parts } from '../../core/parts.ts';
import { deleteBadge, insertBadge, markSeen, updateBadge } from './queries.ts';
import { changeBadge, readBadges } from './service.ts';

export function routes(app: App, parts: Parts): void {
  app.get('/badges', { schema: { response: { 200: pageOf(BadgeProgress) } } }, async ({ actor }) =>
    wholeList(await readBadges(parts, actor.id)),
  );

  app.post(
    '/badges/:id/seen',
    { schema: { params: IdParams, response: { 200: Done } } },
    async ({ actor, params }) => {
      await markSeen(parts.db, actor.id, params.id);
      return DONE;
    },
  );

  const config = { access: ['admin'] } as const;
  const response = { 200: Badge };

  app.post('/badges', { config, schema: { body: BadgeDetails, response } }, ({ actor, body }) =>
    changeBadge(parts, actor, 'badge.create', (tx) => insertBadge(tx, body)),
  );

  app.put(
    '/badges/:id',
    { config, schema: { params: IdParams, body: BadgeDetails, response } },
    ({ actor, params, body }) =>
      changeBadge(parts, actor, 'badge.edit', (tx) => updateBadge(tx, params.id, body)),
  );

  app.delete(
    '/badges/:id',
    { config, schema: { params: IdParams, response } },
    ({ actor, params }) =>
      changeBadge(parts, actor, 'badge.delete', (tx) => deleteBadge(tx, params.id)),
  );
}
