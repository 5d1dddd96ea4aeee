import { describeIssue } from '@rotorbook/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { Refusal } from '../refusal';

const MEGABYTE = 1024 * 1024;

function formatSize(bytes: number): string {
  return bytes < MEGABYTE ? `${Math.floor(bytes / 1024)} KB` : `${Math.floor(bytes / MEGABYTE)} MB`;
}

function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const path = issue?.instancePath.split('/').filter(Boolean) ?? [];
    return new Refusal(400, 'invalid_request', describeIssue({ message, ...issue, path }));
  }
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = formatSize(request.routeOptions.bodyLimit);
    return new Refusal(413, 'too_large', `This request can be up to ${limit}.`);
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new Refusal(statusCode, 'invalid_request', message);
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.', {
    cause: error,
  });
}

/** The one place where an error becomes an answer: `{code, message}`. */
export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, code, message, cause, retryAfterSeconds } = refusalFor(error, request);
  if (status >= 500) request.log.error({ err: cause ?? error }, code);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply.status(status).header('cache-control', 'no-store').send({ code, message });
}

export function sendNotFound(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return sendError(
    new Refusal(404, 'not_found', 'There is nothing at this address.'),
    request,
    reply,
  );
}
