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
import type { Parts } from '../../core/parts.ts';
import {
  addMember,
  editMember,
  importMembers,
  readMember,
  readMembers,
  removeMember,
} from './members.ts';

export function memberListRoutes(app: App, parts: Parts): void {
  const response = { 200: GroupMember };

  app.get(
    '/groups/:id/members',
    { schema: { params: IdParams, querystring: SearchQuery, response: { 200: GroupMemberPage } } },
    ({ actor, params, query }) => readMembers(parts, actor, params.id, query),
  );

  app.post(
    '/groups/:id/members',
    { schema: { params: IdParams, body: NewGroupMember, response } },
    ({ actor, params, body }) => addMember(parts, actor, params.id, body),
  );

  app.get(
    '/groups/:id/members/:memberId',
    { schema: { params: GroupMemberParams, response } },
    ({ actor, params }) => readMember(parts, actor, params),
  );

  app.put(
    '/groups/:id/members/:memberId',
    { schema: { params: GroupMemberParams, body: GroupMemberEdit, response } },
    ({ actor, params, body }) => editMember(parts, actor, params, body),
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
        description:
          'Multipart form data: mode (preview or save); optionally clientId, nameColumns and phoneColumn; then a CSV or .xlsx file.',
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 200: ImportReport },
      },
    },
    (request) =>
      withUpload(request, ImportFields, (fields, readBytes) =>
        importMembers(parts, request.actor, request.params.id, fields, readBytes),
      ),
  );
}
