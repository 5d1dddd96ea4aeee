import { APP_VERSION_HEADER } from '@rotorbook/domain';

import { CallFailure, kindOfStatus } from './failure';

export const CALL_DEADLINE_MS = 15_000;

export type TransportOptions = {
  baseUrl: string;
  /** Lets the server ask an installed app for an update. */
  appVersion?: string;
  getToken: () => string | null;
  /** Aborted when the token's session ends. Its calls then stop, and give no result. */
  getSessionSignal?: () => AbortSignal;
  /** Hears of every failure before it is thrown, so that one place can answer a 401 or a 402. */
  onFailure?: (failure: CallFailure) => void;
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
};

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export type CallOptions = {
  query?: Record<string, string | number | null | undefined>;
  /** Sent as JSON, unless it is a FormData. */
  body?: unknown;
  deadlineMs?: number;
  /** Asked when the deadline passes. While it says yes, the deadline starts again. */
  isProgressing?: () => boolean;
};

export type Transport = ReturnType<typeof createTransport>;

function queryString(query: CallOptions['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === null || value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

async function failureOf(response: Response): Promise<CallFailure> {
  const body = (await response.json().catch(() => null)) as Record<string, unknown> | null;
  // A proxy or a captive portal may answer in our place. Its 401 must not sign anyone out.
  if (typeof body?.code !== 'string' || typeof body.message !== 'string') {
    return new CallFailure('server', 'Rotorbook is not answering. Try again in a moment.');
  }
  return new CallFailure(kindOfStatus(response.status), body.message, body.code);
}

async function readBytes(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const { headers } = response;
  const length = headers.has('content-encoding') ? null : headers.get('content-length');
  if (length !== null && Number(length) !== bytes.length) throw new Error('The file was cut short');
  return bytes;
}

export function createTransport(options: TransportOptions) {
  const { baseUrl, getToken, onFailure, fetch: send = (url, init) => fetch(url, init) } = options;

  async function call<Result>(
    method: Method,
    path: string,
    { query, body, deadlineMs = CALL_DEADLINE_MS, isProgressing }: CallOptions,
    read: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const token = getToken();
    const isJson = body !== undefined && !(body instanceof FormData);
    const deadline = new AbortController();
    const expire = () => {
      if (isProgressing?.()) timer = setTimeout(expire, deadlineMs);
      else deadline.abort();
    };
    let timer = setTimeout(expire, deadlineMs);
    const session = options.getSessionSignal?.();
    const abort = () => deadline.abort();
    session?.addEventListener('abort', abort);
    let failure: CallFailure;
    try {
      if (session?.aborted) throw new Error('The session has ended');
      const response = await send(baseUrl + path + queryString(query), {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(options.appVersion && { [APP_VERSION_HEADER]: options.appVersion }),
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : body,
        signal: deadline.signal,
      });
      if (response.ok) {
        const result = await read(response);
        // Expo's fetch on Android resolves a body that was cut short as if it were whole.
        if (deadline.signal.aborted) throw new Error('The answer was cut short');
        return result;
      }
      failure = await failureOf(response);
    } catch {
      failure = deadline.signal.aborted
        ? new CallFailure('timeout', 'The server took too long to answer. Try again.')
        : new CallFailure('offline', 'No connection. Check your signal and try again.');
    } finally {
      clearTimeout(timer);
      session?.removeEventListener('abort', abort);
    }
    if (session?.aborted) throw new CallFailure('signed_out', 'You are signed out.');
    onFailure?.(failure);
    throw failure;
  }

  return {
    json: <Result = void>(method: Method, path: string, callOptions: CallOptions = {}) =>
      call(method, path, callOptions, async (response) => {
        return (response.status === 204 ? undefined : await response.json()) as Result;
      }),

    bytes: (path: string, callOptions: CallOptions = {}) =>
      call(callOptions.body === undefined ? 'GET' : 'POST', path, callOptions, readBytes),
  };
}
