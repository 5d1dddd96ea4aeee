import { localDay } from '@rotorbook/domain';

import { deviceStorage } from '@/services/deviceStorage';
import { joinOtherTabs } from '@/services/otherTabs';
import { dismissToast, showToast } from '@/store/toastStore';

import { addAccount, type MemoryState } from '../memory/memoryAccounts';
import { createMemoryServer, NEEDS_SERVER } from '../memory/memoryServer';
import { TEST_LOGINS } from '../sample/logins';

const STATE_KEY = 'demo-server';
const LIFETIME = { kind: 'lifetime', currentPeriodEnd: null, willRenew: false } as const;

const tabs = joinOtherTabs(STATE_KEY);
let lastCall: Promise<unknown> = Promise.resolve();
let codeReminder: ReturnType<typeof setInterval> | undefined;

function firstState(): MemoryState {
  const state: MemoryState = { accounts: [], codes: {} };
  for (const { email, subscription, lifetime, logbook } of TEST_LOGINS) {
    const entitlement = lifetime ? LIFETIME : subscription;
    addAccount(state, { email, entitlement, logbook: logbook?.(localDay(new Date())) });
  }
  return state;
}

/** No mail is sent, so the code stays on screen until it is used. */
function showCode(code: string | undefined): void {
  clearInterval(codeReminder);
  if (!code) return dismissToast();
  const show = () => showToast(`The demo sends no mail. Your code is ${code}`);
  show();
  codeReminder = setInterval(show, 2000);
}

async function answerFromStorage(url: string, init: RequestInit): Promise<Response> {
  const stored = await deviceStorage.get(STATE_KEY);
  const { state, fetch } = createMemoryServer(stored ? JSON.parse(stored) : firstState());
  const earlierCodes = { ...state.codes };
  const response = await fetch(url, init);

  const text = JSON.stringify(state);
  if (text !== stored) await deviceStorage.set(STATE_KEY, text);
  for (const [email, code] of Object.entries(state.codes)) {
    if (code !== earlierCodes[email]) showCode(code);
  }
  if (response.status === 404) showToast(NEEDS_SERVER);
  return response;
}

/** The in-memory API, kept in the device's storage so that reloads and other tabs share it. */
export function demoFetch(url: string, init: RequestInit): Promise<Response> {
  const response = lastCall.then(() => tabs.alone(() => answerFromStorage(url, init)));
  lastCall = response.catch(() => undefined);
  return response;
}
