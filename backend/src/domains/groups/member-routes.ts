import { Done, IdParams, SearchQuery } from '@townbell/contract/common';
import {
  GroupMember,
  GroupMemberEdit,
  GroupMemberPage,
  GroupMemberParams,
  ImportFields,
  ImportReport,
  NewGroupMember,
} from '@townbell/contract/groups';
import type { App } from '../../core/domain.ts';
import { withUpload } from '../../core/multipart.ts';
import type { Services } from '../../core/services.ts';
import {
  addMember,
  editMember,
  importMembers,
  readMember,
  readMembers,
  removeMember,
} from './members.ts';

export function memberListRoutes(app: App, services: Services): void {
  const response = { 200: GroupMember };

  app.get(
    '/groups/:id/members',
    { schema: { params: IdParams, querystring: SearchQuery, response: { 200: GroupMemberPage } } },
    ({ actor, params, query }) => readMembers(services, actor, params.id, query),
  );

  app.post(
    '/groups/:id/members',
    { schema: { params: IdParams, body: NewGroupMember, response } },
    ({ actor, params, body }) => addMember(services, actor, params.id, body),
  );

  app.get(
    '/groups/:id/members/:memberId',
    { schema: { params: GroupMemberParams, response } },
    ({ actor, params }) => readMember(services, actor, params),
  );

  app.put(
    '/groups/:id/members/:memberId',
    { schema: { params: GroupMemberParams, body: GroupMemberEdit, response } },
    ({ actor, params, body }) => editMember(services, actor, params, body),
  );

  app.delete(
    '/groups/:id/members/:memberId',
    { schema: { params: GroupMemberParams, response: { 200: Done } } },
    ({ actor, params }) => removeMember(services, actor, params.id, params.memberId),
  );

  app.post(
    '/groups/:id/members/import',
    {
      schema: {
        description:
          'Multipart form data: mode (preview or save); optionally clientId, nameColumns and phoneColumn; then a CSV or .xlsx file.',
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 200: ImportReport },
      },
    },
    (request) =>
      withUpload(request, ImportFields, (fields, readBytes) =>
        importMembers(services, request.actor, request.params.id, fields, readBytes),
      ),
  );
}
