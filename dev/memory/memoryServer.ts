import { createApi } from '@rotorbook/client';
import { Refusal } from '@rotorbook/server/refusal';
import { ZodError } from 'zod';

import { addAccount, addSession, type AccountSketch, type MemoryState } from './memoryAccounts';
import { memoryRoutes } from './memoryRoutes';

/** Never contacted: it only makes the client's paths into whole URLs. */
export const MEMORY_URL = 'http://memory.invalid';

export const NEEDS_SERVER = 'The demo has no server for this. Start Rotorbook with “npm run dev”.';

export type MemoryServer = ReturnType<typeof createMemoryServer>;

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError)
    return new Refusal(400, 'invalid_request', error.issues[0]?.message ?? '');
  return new Refusal(500, 'server_error', String(error));
}

/** Sign-in, accounts and sync with no database, as a `fetch` for `createApi`. */
export function createMemoryServer(state: MemoryState = { accounts: [], codes: {} }) {
  /** A test may add or replace one. */
  const routes = { ...memoryRoutes };

  async function answer(url: string, { method, headers, body }: RequestInit): Promise<Response> {
    const { pathname, searchParams } = new URL(url);
    const route = routes[`${method} ${pathname}`];
    if (!route) throw new Refusal(404, 'needs_server', NEEDS_SERVER);
    const reply = await route({
      state,
      token: new Headers(headers).get('authorization')?.replace('Bearer ', '') ?? '',
      query: searchParams,
      body: typeof body === 'string' ? JSON.parse(body) : body,
    });
    if (reply instanceof Response) return reply;
    return reply === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(reply));
  }

  const fetch = (url: string, init: RequestInit) =>
    answer(url, init).catch((error: unknown) => {
      const { status, code, message } = refusalFor(error);
      return new Response(JSON.stringify({ code, message }), { status });
    });

  return {
    state,
    routes,
    fetch,
    codeFor: (email: string) => state.codes[email] ?? '',

    /** An account that is signed in. */
    createPilot(sketch: AccountSketch = {}) {
      const account = addAccount(state, sketch);
      const token = addSession(account);
      const api = createApi({ baseUrl: MEMORY_URL, getToken: () => token, fetch });
      return { id: account.id, email: account.email, token, api };
    },
  };
}
