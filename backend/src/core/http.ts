import compress from '@fastify/compress';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { SERVER_HEADER } from '@townbell/contract/common';
import { MAX_FILE_BYTES } from '@townbell/contract/media';
import { MINUTE, SECOND } from '@townbell/contract/time';
import { fastify, LogController, type FastifyBaseLogger, type FastifyRequest } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { App } from './domain.ts';
import { replyToError } from './error-replies.ts';
import { notFound, tooMany } from './errors.ts';
import { shedLoad } from './overload.ts';
import type { Services } from './services.ts';
import { logTraffic } from './traffic-log.ts';

const MAX_BODY_BYTES = 256 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 1024;
/** A carrier puts thousands of phones behind one address. */
const USERS_PER_ADDRESS = 20;

/** An upload or download that has not moved for this long is cut off. The app gives up then too. */
const LONGEST_SILENCE = 3 * MINUTE;

/** Up to this size, compressing in one call costs less than handing the work to another thread. */
const COMPRESS_AT_ONCE_BYTES = 32 * 1024;

const HEADERS_OF_EVERY_REPLY = {
  [SERVER_HEADER]: '1',
  // The phone's own HTTP cache is not encrypted, so nothing may be kept there.
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

/** Parsing drops each field that a route's reply schema does not list, so that none can leak. */
function serializerCompiler({ schema }: { schema: z.ZodType }): (reply: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
}

const isPublic = (request: FastifyRequest): boolean =>
  request.routeOptions.config.access === 'public';

/** A Fastify instance with everything that is common to all routes, and no routes yet. */
export async function createHttp({ settings, db, log, now }: Services): Promise<App> {
  const loggerInstance: FastifyBaseLogger = log;
  const app = fastify({
    loggerInstance,
    // An access log would record which address reported, and when.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    // No hook has run for an address that the router could not read.
    frameworkErrors: (error, request, reply) =>
      void replyToError(error, request, reply.headers(HEADERS_OF_EVERY_REPLY)),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30 * MINUTE,
    connectionTimeout: LONGEST_SILENCE,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyToError);
  app.setNotFoundHandler(() => {
    throw notFound('page');
  });

  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(HEADERS_OF_EVERY_REPLY);
    // Phones date their queued work from this, so it comes from the clock that judges that work.
    reply.header('date', now().toUTCString());
    done();
  });

  // For web pages alone. Its headers mean nothing to the app, and users pay for each byte.
  await app.register(helmet, { global: false });
  // Some clients name a type even when they send no body, as for accepting a task.
  app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    if (!headers['transfer-encoding'] && !Number(headers['content-length']))
      delete headers['content-type'];
    done();
  });

  await app.register(etag, { weak: true });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: COMPRESS_AT_ONCE_BYTES,
  });
  // Expiry is checked where tokens are read, against the server's own clock.
  await app.register(jwt, { secret: settings.TOKEN_SECRET, verify: { ignoreExpiration: true } });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await app.register(multipart, {
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });
  await app.register(rateLimit, {
    timeWindow: MINUTE,
    cache: 50_000,
    // These would be a fifth of each unchanged reply, and the app does not read them.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    keyGenerator: (request) => (isPublic(request) ? request.ip : request.actor.id),
    max: (request) => settings.RATE_LIMIT_PER_MINUTE * (isPublic(request) ? USERS_PER_ADDRESS : 1),
    errorResponseBuilder: (_request, { ttl }) =>
      tooMany('That is too many requests. Wait a minute and try again.', Math.ceil(ttl / SECOND)),
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Townbell', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
  });
  shedLoad(app, db);
  logTraffic(app, db);
  return app;
}
