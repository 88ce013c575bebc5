import { Done, IdParams, pageOf, PageQuery, SearchQuery } from '@townbell/contract/common';
import {
  ApplicationsQuery,
  GroupApplication,
  GroupListing,
  GroupMember,
  GroupMemberDetails,
  GroupMemberParams,
  GroupReview,
  ImportMode,
  ImportReport,
  SupportGroup,
} from '@townbell/contract/groups';
import type { App } from '../../core/domain.ts';
import { withUpload } from '../../core/multipart.ts';
import { toPage, wholeList } from '../../core/paging.ts';
import type { Parts } from '../../core/parts.ts';
import { addMember, editMember, importMembers, readMembers, removeMember } from './members.ts';
import { listApplications, listGroupsLedBy, listGroupsNear, type GroupRow } from './queries.ts';
import { applyForGroup, openGroup, readGroup, resubmitGroup, reviewGroup } from './service.ts';

function groupRoutes(app: App, parts: Parts): void {
  const { db, vault } = parts;
  const response = { 200: SupportGroup };
  const openAll = (groups: GroupRow[]): SupportGroup[] =>
    groups.map((group) => openGroup(vault, group));

  app.get(
    '/groups',
    { schema: { querystring: PageQuery, response: { 200: pageOf(GroupListing) } } },
    async ({ actor, query }) => toPage(await listGroupsNear(db, actor.homePath, query.cursor)),
  );

  app.get(
    '/me/groups',
    { schema: { response: { 200: pageOf(SupportGroup) } } },
    async ({ actor }) => wholeList(openAll(await listGroupsLedBy(db, actor.id))),
  );

  app.get('/groups/:id', { schema: { params: IdParams, response } }, ({ actor, params }) =>
    readGroup(parts, actor, params.id),
  );

  app.post('/groups', { schema: { body: GroupApplication, response } }, ({ actor, body }) =>
    applyForGroup(parts, actor, body),
  );

  app.put(
    '/groups/:id',
    { schema: { params: IdParams, body: GroupApplication, response } },
    ({ actor, params, body }) => resubmitGroup(parts, actor, params.id, body),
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
    ({ actor, params, body }) => reviewGroup(parts, actor, params.id, body),
  );
}

function memberListRoutes(app: App, parts: Parts): void {
  app.get(
    '/groups/:id/members',
    {
      schema: {
        params: IdParams,
        querystring: SearchQuery,
        response: { 200: pageOf(GroupMember) },
      },
    },
    ({ actor, params, query }) => readMembers(parts, actor, params.id, query),
  );

  app.post(
    '/groups/:id/members',
    { schema: { params: IdParams, body: GroupMemberDetails, response: { 200: GroupMember } } },
    ({ actor, params, body }) => addMember(parts, actor, params.id, body),
  );

  app.put(
    '/groups/:id/members/:memberId',
    {
      schema: {
        params: GroupMemberParams,
        body: GroupMemberDetails,
        response: { 200: GroupMember },
      },
    },
    ({ actor, params, body }) =>
      editMember(parts, actor, params.id, { ...body, id: params.memberId }),
  );

  app.delete(
    '/groups/:id/members/:memberId',
    { schema: { params: GroupMemberParams, response: { 200: Done } } },
    ({ actor, params }) => removeMember(parts, actor, params.id, params.memberId),
  );

  app.post(
    '/groups/:id/members/import',
    {
      schema: {
        description: 'Multipart form data: mode (preview or save), then a CSV file.',
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 200: ImportReport },
      },
    },
    (request) =>
      withUpload(request, ImportMode, ({ mode }, readBytes) =>
        importMembers(parts, request.actor, request.params.id, mode, readBytes),
      ),
  );
}

export function routes(app: App, parts: Parts): void {
  groupRoutes(app, parts);
  memberListRoutes(app, parts);
}
