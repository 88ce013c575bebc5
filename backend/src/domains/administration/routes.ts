import { HomeUnitChoice, ResetCode, User } from '@townbell/contract/accounts';
import {
  MemberLookup,
  MembersQuery,
  MemberSummary,
  Overview,
  RoleChange,
  Suspension,
} from '@townbell/contract/administration';
import { IdParams, pageOf, PageQuery } from '@townbell/contract/common';
import { PointsEntry } from '@townbell/contract/points';
import { lagosDay } from '@townbell/contract/time';
import { OptionalBody } from '@townbell/contract/writes';
import type { App } from '../../core/domain.ts';
import { found } from '../../core/errors.ts';
import { toPage } from '../../core/paging.ts';
import type { Parts } from '../../core/parts.ts';
import { findByContact, findUser, readUser } from '../accounts/service.ts';
import { areaCode } from '../places/service.ts';
import { listEntries } from '../points/service.ts';
import { countEverything, listUsers } from './queries.ts';
import {
  correctHomeUnit,
  freePhone,
  grantResetCode,
  setRole,
  setSuspended,
  takeBackPoints,
} from './service.ts';

export function routes(app: App, parts: Parts): void {
  const { db, vault, now } = parts;
  const config = { access: ['admin'] } as const;
  const response = { 200: User };

  app.get('/overview', { config, schema: { response: { 200: Overview } } }, () =>
    countEverything(db, lagosDay(now())),
  );

  app.get(
    '/users',
    { config, schema: { querystring: MembersQuery, response: { 200: pageOf(MemberSummary) } } },
    async ({ query }) => {
      const users = await listUsers(db, query, await areaCode(db, query.unitId));
      return toPage(users.map((user) => ({ ...user, fullName: vault.open(user.sealedName) })));
    },
  );

  app.post(
    '/users/lookup',
    { config, schema: { body: MemberLookup, response } },
    async ({ body }) =>
      readUser(parts, found(await findByContact(db, vault.fingerprint(body.contact)), 'member').id),
  );

  app.get('/users/:id', { config, schema: { params: IdParams, response } }, ({ params }) =>
    readUser(parts, params.id),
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
    { config, schema: { params: IdParams, body: RoleChange, response } },
    ({ actor, params, body }) => setRole(parts, actor, params.id, body),
  );

  app.put(
    '/users/:id/suspension',
    { config, schema: { params: IdParams, body: Suspension, response } },
    ({ actor, params, body }) => setSuspended(parts, actor, params.id, body),
  );

  app.put(
    '/users/:id/home-unit',
    { config, schema: { params: IdParams, body: HomeUnitChoice, response } },
    ({ actor, params, body }) => correctHomeUnit(parts, actor, params.id, body),
  );

  app.delete(
    '/users/:id/phone',
    { config, schema: { params: IdParams, body: OptionalBody, response } },
    ({ actor, params, body }) => freePhone(parts, actor, params.id, body?.clientId),
  );

  app.post(
    '/users/:id/reset-code',
    { config, schema: { params: IdParams, body: OptionalBody, response: { 200: ResetCode } } },
    ({ actor, params, body }) => grantResetCode(parts, actor, params.id, body?.clientId),
  );

  app.post(
    '/points/:id/reversal',
    { config, schema: { params: IdParams, body: OptionalBody, response: { 200: PointsEntry } } },
    ({ actor, params, body }) => takeBackPoints(parts, actor, params.id, body?.clientId),
  );
}
