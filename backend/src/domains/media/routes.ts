import { DONE, Done } from '@townbell/contract/common';
import {
  ExpectedFiles,
  MediaParams,
  MediaQuery,
  Upload,
  UploadFields,
} from '@townbell/contract/media';
import type { App, Domain } from '../../core/domain.ts';
import { withUpload } from '../../core/multipart.ts';
import type { Services } from '../../core/services.ts';
import { expectFewerFiles, receiveFile } from './receiving.ts';
import { readFile } from './service.ts';

export function routes(app: App, services: Services, domains: readonly Domain[]): void {
  app.post(
    '/media',
    {
      schema: {
        description: 'Multipart form data: clientId, parentKind, parentId, then file.',
        consumes: ['multipart/form-data'],
        response: { 200: Upload },
      },
    },
    (request) =>
      withUpload(request, UploadFields, (fields, readBytes) =>
        receiveFile(services, domains, request.actor, { ...fields, readBytes }),
      ),
  );

  app.put(
    '/media/expected',
    { schema: { body: ExpectedFiles, response: { 200: Done } } },
    async ({ actor, body }) => {
      await expectFewerFiles(services, domains, actor, body);
      return DONE;
    },
  );

  app.get(
    '/media/:id',
    { schema: { params: MediaParams, querystring: MediaQuery } },
    async ({ actor, params, query }, reply) => {
      const file = await readFile(services, domains, actor, {
        id: params.id.toLowerCase(),
        size: query.size,
      });
      // A file never changes, so its id saves hashing it for an ETag.
      reply.header('etag', `"${params.id}-${query.size}"`);
      return reply.type(file.contentType).send(file.bytes);
    },
  );
}
