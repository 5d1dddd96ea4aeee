import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

import type { Config } from '../config/config';

/**
 * An error's class, code and stack frames. Its message is left out: those of PostgreSQL, mail
 * servers and parsers quote what they were given, which may be a note or an address.
 */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const { code, constraint, responseCode }: Record<string, unknown> = { ...error };
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: [code, constraint, responseCode].filter(Boolean).join(' '),
    stack: lines.filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line)).join('\n'),
  };
}

/** One line for each request, with its route's pattern in place of its URL. */
class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(err: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    if (err) request.log.error({ ...line, err }, 'request failed');
    else request.log.info(line, 'request');
  }
}

export function loggingOptions({ logLevel }: Config) {
  return {
    logger: { level: logLevel, serializers: { err: describeError } },
    logController: new RequestLog(),
  };
}
