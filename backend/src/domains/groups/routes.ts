import { IdParams, pageOf, PageQuery } from '@townbell/contract/common';
import {
  ApplicationsQuery,
  GroupApplication,
  GroupEdit,
  GroupListing,
  GroupResubmission,
  GroupReview,
  GroupWithdrawal,
  ListedGroup,
  ProposalReview,
  SupportGroup,
} from '@townbell/contract/groups';
import type { App } from '../../core/domain.ts';
import { toPage, wholeList } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import { readListedGroup } from './browsing.ts';
import { editGroup, reviewProposal, withdrawGroup } from './editing.ts';
import { memberListRoutes } from './member-routes.ts';
import { listApplications, listGroupsLedBy, listGroupsNear, type GroupRow } from './queries.ts';
import { applyForGroup, openGroup, readGroup, resubmitGroup, reviewGroup } from './service.ts';

function groupRoutes(app: App, services: Services): void {
  const { db, vault } = services;
  const response = { 200: SupportGroup };
  const openAll = (groups: GroupRow[]): SupportGroup[] =>
    groups.map((group) => openGroup(vault, group));

  app.get(
    '/groups',
    { schema: { querystring: PageQuery, response: { 200: pageOf(GroupListing) } } },
    async ({ actor, query }) => toPage(await listGroupsNear(db, actor.homePath, query.cursor)),
  );

  app.get(
    '/listed-groups/:id',
    { schema: { params: IdParams, response: { 200: ListedGroup } } },
    ({ actor, params }) => readListedGroup(services, actor, params.id),
  );

  app.get(
    '/me/groups',
    { schema: { response: { 200: pageOf(SupportGroup) } } },
    async ({ actor }) => wholeList(openAll(await listGroupsLedBy(db, actor.id))),
  );

  app.get('/groups/:id', { schema: { params: IdParams, response } }, ({ actor, params }) =>
    readGroup(services, actor, params.id),
  );

  app.post('/groups', { schema: { body: GroupApplication, response } }, ({ actor, body }) =>
    applyForGroup(services, actor, body),
  );

  app.put(
    '/groups/:id',
    { schema: { params: IdParams, body: GroupResubmission, response } },
    ({ actor, params, body }) => resubmitGroup(services, actor, params.id, body),
  );

  app.put(
    '/groups/:id/details',
    { schema: { params: IdParams, body: GroupEdit, response } },
    ({ actor, params, body }) => editGroup(services, actor, params.id, body),
  );

  const config = { access: ['admin'] } as const;

  app.get(
    '/group-applications',
    { config, schema: { querystring: ApplicationsQuery, response: { 200: pageOf(SupportGroup) } } },
    async ({ query }) => toPage(openAll(await listApplications(db, query.status, query.cursor))),
  );

  app.post(
    '/groups/:id/review',
    { config, schema: { params: IdParams, body: GroupReview, response } },
    ({ actor, params, body }) => reviewGroup(services, actor, params.id, body),
  );

  app.post(
    '/groups/:id/proposal/review',
    { config, schema: { params: IdParams, body: ProposalReview, response } },
    ({ actor, params, body }) => reviewProposal(services, actor, params.id, body),
  );

  app.post(
    '/groups/:id/withdraw',
    { config, schema: { params: IdParams, body: GroupWithdrawal, response } },
    ({ actor, params, body }) => withdrawGroup(services, actor, params.id, body),
  );
}

export function routes(app: App, services: Services): void {
  groupRoutes(app, services);
  memberListRoutes(app, services);
}
