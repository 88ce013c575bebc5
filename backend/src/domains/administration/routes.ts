import { COORDINATING_ROLES, HomeUnitChoice, ResetCode, User } from '@townbell/contract/accounts';
import {
  Appointment,
  Overview,
  RoleChange,
  Suspension,
  UserLookup,
  UsersQuery,
  UserSummary,
} from '@townbell/contract/administration';
import { IdParams, pageOf, PageQuery } from '@townbell/contract/common';
import { PointsEntry } from '@townbell/contract/points';
import { lagosDay } from '@townbell/contract/time';
import { OptionalBody } from '@townbell/contract/writes';
import type { App } from '../../core/domain.ts';
import { found } from '../../core/errors.ts';
import { toPage } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { SharedReads } from '../../core/shared-reads.ts';
import { findByContact, findUser, readUser } from '../accounts/service.ts';
import { listEntries } from '../points/service.ts';
import { unitCodeOf } from '../units/service.ts';
import { appointOrRemove } from './appointing.ts';
import { countEverything, listUsers } from './queries.ts';
import {
  correctHomeUnit,
  freePhone,
  grantResetCode,
  setRole,
  setSuspended,
  takeBackPoints,
} from './service.ts';

const overviews = new SharedReads<Overview>();

export function routes(app: App, services: Services): void {
  const { db, vault, now } = services;
  const config = { access: ['admin'] } as const;
  const response = { 200: User };

  app.get('/overview', { config, schema: { response: { 200: Overview } } }, () =>
    overviews.share('overview', () => countEverything(db, lagosDay(now()))),
  );

  app.get(
    '/users',
    { config, schema: { querystring: UsersQuery, response: { 200: pageOf(UserSummary) } } },
    async ({ query }) => {
      const users = await listUsers(db, query, await unitCodeOf(db, query.unitId));
      return toPage(users.map((user) => ({ ...user, fullName: vault.open(user.sealedName) })));
    },
  );

  app.post('/users/lookup', { config, schema: { body: UserLookup, response } }, async ({ body }) =>
    readUser(
      services,
      found(await findByContact(db, vault.fingerprint(body.contact)), 'member').id,
    ),
  );

  app.get('/users/:id', { config, schema: { params: IdParams, response } }, ({ params }) =>
    readUser(services, params.id),
  );

  app.get(
    '/users/:id/points',
    {
      config,
      schema: { params: IdParams, querystring: PageQuery, response: { 200: pageOf(PointsEntry) } },
    },
    async ({ params, query }) => {
      const { id } = found(await findUser(db, params.id), 'member');
      return toPage(await listEntries(db, id, query.cursor));
    },
  );

  app.put(
    '/users/:id/role',
    {
      config: { access: COORDINATING_ROLES },
      schema: { params: IdParams, body: RoleChange, response: { 200: User.or(Appointment) } },
    },
    ({ actor, params, body }) =>
      actor.role === 'admin'
        ? setRole(services, actor, params.id, body)
        : appointOrRemove(services, actor, params.id, body),
  );

  app.put(
    '/users/:id/suspension',
    { config, schema: { params: IdParams, body: Suspension, response } },
    ({ actor, params, body }) => setSuspended(services, actor, params.id, body),
  );

  app.put(
    '/users/:id/home-unit',
    { config, schema: { params: IdParams, body: HomeUnitChoice, response } },
    ({ actor, params, body }) => correctHomeUnit(services, actor, params.id, body),
  );

  app.delete(
    '/users/:id/phone',
    { config, schema: { params: IdParams, body: OptionalBody, response } },
    ({ actor, params, body }) => freePhone(services, actor, params.id, body?.clientId),
  );

  app.post(
    '/users/:id/reset-code',
    { config, schema: { params: IdParams, body: OptionalBody, response: { 200: ResetCode } } },
    ({ actor, params, body }) => grantResetCode(services, actor, params.id, body?.clientId),
  );

  app.post(
    '/points/:id/reversal',
    { config, schema: { params: IdParams, body: OptionalBody, response: { 200: PointsEntry } } },
    ({ actor, params, body }) => takeBackPoints(services, actor, params.id, body?.clientId),
  );
}
