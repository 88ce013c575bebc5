import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isPoolTimeout } from './database.ts';
import { invalid, Refusal, tooBusy, tooLarge, unsupported } from './errors.ts';

const MAX_FIELDS_NAMED = 50;

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const issue of error.validation.slice(0, MAX_FIELDS_NAMED)) {
      const field = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
      fields[field] ??= issue.message ?? 'Check this field.';
    }
    return invalid(fields);
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return tooLarge('That is too large to send.');
  if (statusCode === 415) return unsupported('Send this request as JSON.');
  if (statusCode === 503 || isPoolTimeout(error)) return tooBusy();
  if (statusCode >= 500) return undefined;
  return new Refusal(statusCode, {
    code: 'unreadable',
    message: 'We could not read that request.',
  });
}

/** Gives every failure the one shape `{error: {code, message, fields?}}`. */
export function replyToError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = asRefusal(error);
  reply.type('application/json');
  if (!refusal) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
    const message = 'Something went wrong on our side. Try again.';
    return reply.code(500).send({ error: { code: 'serverError', message } });
  }
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  return reply.code(refusal.statusCode).send({ error: refusal.detail });
}
