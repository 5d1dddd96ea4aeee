import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Caller } from '../fairQueue';

/** Calls back once the answer has been sent or the client has hung up, also if that is past. */
export function whenOver(reply: FastifyReply, callback: () => void): void {
  if (reply.raw.destroyed) callback();
  else reply.raw.once('close', callback);
}

/** Fastify's own `request.signal` will not do: it also fires when the body has been read. */
export function callerOf(request: FastifyRequest, reply: FastifyReply): Caller {
  const hungUp = new AbortController();
  whenOver(reply, () => hungUp.abort());
  return { userId: request.user.id, signal: hungUp.signal };
}

/** Leaves this plugin's JSON bodies for a job to parse and check. Their schemas only describe them. */
export function leaveJsonUnparsed(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  app.setValidatorCompiler(() => (value) => ({ value }));
}

/** The body of a route under `leaveJsonUnparsed`. */
export function bytesOf({ body }: Pick<FastifyRequest, 'body'>): Uint8Array {
  return body instanceof Uint8Array ? body : new Uint8Array();
}
