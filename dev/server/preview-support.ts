import cors from '@fastify/cors';
import type { Extension } from '@townbell/backend/app';
import { SERVER_HEADER } from '@townbell/contract/common';

/** What a browser needs from the server, and a phone does not. */
export const previewSupport: Extension = async (app) => {
  await app.register(cors, {
    origin: true,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [SERVER_HEADER, 'etag', 'date'],
  });
  app.addHook('onRequest', (request, _reply, done) => {
    const token = request.headers['sec-websocket-protocol'];
    if (token) request.headers.authorization = `Bearer ${token}`;
    done();
  });
};
