import { formatCount } from '@rotorbook/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { ServerContext } from '../context';
import type { RateLimit } from '../db/rateLimiter';
import { Refusal } from '../refusal';

/** Ten times what a full push of ordinary flights has. */
const MAX_VALUES = 200_000;
const TOO_MANY_VALUES = `A request can hold up to ${formatCount(MAX_VALUES)} values.`;

/** A body up to this size is not counted, which spares it a write. */
const EVERYDAY_KILOBYTES = 64;
const LARGE_BODIES: RateLimit = {
  name: 'body-kilobytes',
  points: 500 * 1024,
  seconds: 60 * 60,
  message: 'This account has sent too much.',
};

const [BACKSLASH, QUOTE, COMMA, BRACE, BRACKET] = Buffer.from('\\",{[');

/** `objects` counts lists too. They take far more memory than other values. */
type JsonSize = { values: number; objects?: number };

/** Counts without parsing, since megabytes of `{}` take seconds and gigabytes once parsed. */
export function holdsMoreThan(json: Uint8Array, { values, objects = values }: JsonSize): boolean {
  if (json.length <= Math.min(values, objects)) return false;
  let inText = false;
  for (let at = 0; at < json.length; at++) {
    const sign = json[at];
    if (sign === BACKSLASH) at++;
    else if (sign === QUOTE) inText = !inText;
    else if (!inText) {
      const opens = sign === BRACE || sign === BRACKET;
      if (opens && --objects < 0) return true;
      if ((opens || sign === COMMA) && --values < 0) return true;
    }
  }
  return false;
}

/** Parsing holds up everyone's requests, so it is limited for each body and for each account. */
export function readJsonBodies(app: FastifyInstance, { limiter }: ServerContext): void {
  // Many clients name a content type on every call. With no body to go with it, Fastify would refuse.
  app.addHook('onRequest', async ({ headers }) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
  });

  async function admit({ user }: FastifyRequest, body: Buffer): Promise<void> {
    const kilobytes = Math.ceil(body.length / 1024);
    if (user && kilobytes > EVERYDAY_KILOBYTES)
      await limiter.take(LARGE_BODIES, user.id, kilobytes);
    if (holdsMoreThan(body, { values: MAX_VALUES })) {
      throw new Refusal(413, 'too_large', TOO_MANY_VALUES);
    }
  }

  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      admit(request, body).then(() => parse(request, body.toString(), done), done);
    },
  );
}
