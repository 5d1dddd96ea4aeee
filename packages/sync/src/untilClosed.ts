import { CallFailure } from '@rotorbook/client';

import type { EngineOptions } from './sync.types';

export const logbookIsClosed = () => new CallFailure('signed_out', 'Sign in to continue.');

/**
 * The same options, cut off from server and screens by `close`. The API sends whichever token is
 * current, so a run that outlived its session would put one pilot's flights in another's account.
 */
export function untilClosed(given: EngineOptions) {
  let open = true;

  function assertOpen(): void {
    if (!open) throw logbookIsClosed();
  }

  async function call<Reply>(send: () => Promise<Reply>): Promise<Reply> {
    assertOpen();
    const reply = await send();
    assertOpen();
    return reply;
  }

  const options: EngineOptions = {
    ...given,
    api: {
      pull: (query) => call(() => given.api.pull(query)),
      push: (request) => call(() => given.api.push(request)),
    },
    onLogbook: (logbook) => open && given.onLogbook(logbook),
    onState: (state) => open && given.onState(state),
  };

  return {
    options,
    assertOpen,
    close: () => {
      open = false;
    },
  };
}
