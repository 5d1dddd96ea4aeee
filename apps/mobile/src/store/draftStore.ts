import { LIST_OF_KIND, readStored, toStoredText } from '@rotorbook/sync';
import { create } from 'zustand';

import { deviceStorage } from '@/services/deviceStorage';
import { onForeground } from '@/services/foreground';
import { openDrafts } from '@/services/openDrafts';
import { joinOtherTabs } from '@/services/otherTabs';

import { useLogbook } from './logbookStore';

/** A half-typed form, as this device keeps it for one account. */
export type StoredDraft = {
  id: string;
  /** Which form it belongs to, such as `flight/new`. */
  name: string;
  noun: string;
  /** The screen that it was typed on. */
  href: string;
  typedAt: number;
  values: { seen: unknown; typed: unknown };
  /** The new records of a save that was under way. If one of them exists, the save went through. */
  creating?: string[];
};

/** The signed-in pilot's drafts whose forms are not open, the latest first. */
export const useDrafts = create<{ waiting: StoredDraft[] }>(() => ({ waiting: [] }));

let account: { userId: string; announce: () => void; stop: () => void } | null = null;
let latestReading = 0;
let interruptions = 0;

const keyOf = (userId: string, id = '') => `drafts/${userId}/${id}`;

const keysOf = async (userId: string) =>
  (await deviceStorage.keys()).filter((key) => key.startsWith(keyOf(userId)));

// A draft is a safety net. With storage full the form still works, and its save says what is wrong.
const ignore = () => undefined;

export function isInLogbook(id: string): boolean {
  const logbook = useLogbook.getState();
  return Object.values(LIST_OF_KIND).some((list) => logbook[list].some((each) => each.id === id));
}

async function readWaiting(userId: string): Promise<StoredDraft[]> {
  const [keys, open] = await Promise.all([keysOf(userId), openDrafts.list()]);
  const waiting: StoredDraft[] = [];
  for (const key of keys) {
    const draft = await readStored<StoredDraft>(deviceStorage, key);
    if (!draft || draft === 'unreadable' || open.includes(draft.id)) continue;
    if (draft.creating?.some(isInLogbook)) await deviceStorage.remove(key);
    else if (!draft.creating || useLogbook.getState().complete) waiting.push(draft);
  }
  return waiting.sort((a, b) => b.typedAt - a.typedAt);
}

async function refresh(): Promise<void> {
  const reading = ++latestReading;
  const waiting = account ? await readWaiting(account.userId).catch(() => []) : [];
  if (reading === latestReading) useDrafts.setState({ waiting });
}

export function closeDrafts(): void {
  account?.stop();
  account = null;
  void refresh();
}

/** Resolves once this account's drafts are read, so that a form can open with its own. */
export function loadDrafts(userId: string): Promise<void> {
  closeDrafts();
  const tabs = joinOtherTabs(`drafts/${userId}`);
  const stops = [
    tabs.listen(refresh),
    onForeground(refresh),
    useLogbook.subscribe((now, before) => now.complete && !before.complete && void refresh()),
  ];
  const stop = () => stops.forEach((each) => each());
  account = { userId, announce: tabs.announce, stop };
  void refresh();
  return new Promise((resolve) => {
    const unsubscribe = useDrafts.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** For when the screens are about to be taken away: the forms that close then keep their drafts. */
export function keepOpenDrafts(): void {
  interruptions += 1;
}

export type HeldDraft = ReturnType<typeof holdDraft>;

/** Takes a draft for one open form. Whatever it then writes goes to the account of this moment. */
export function holdDraft(id: string) {
  const owner = account;
  const interruptionsBefore = interruptions;
  const letGo = openDrafts.hold(id);
  const { waiting } = useDrafts.getState();
  let stored = waiting.some((draft) => draft.id === id);
  if (stored) {
    useDrafts.setState({ waiting: waiting.filter((draft) => draft.id !== id) });
    void refresh().then(owner?.announce);
  }

  async function remove(): Promise<void> {
    if (!owner || !stored) return;
    stored = false;
    await deviceStorage.remove(keyOf(owner.userId, id)).catch(ignore);
  }

  return {
    async keep(draft: Omit<StoredDraft, 'id' | 'typedAt'>): Promise<void> {
      // A form is still mounted for a moment after its account's drafts are erased.
      if (!owner || owner !== account) return;
      stored = true;
      const text = toStoredText({ ...draft, id, typedAt: Date.now() });
      await deviceStorage.set(keyOf(owner.userId, id), text).catch(ignore);
    },
    remove,
    /** The form is gone. So is its draft, if it was the pilot who closed it. */
    async close(): Promise<void> {
      if (interruptions === interruptionsBefore) await remove();
      await letGo();
      if (stored) await refresh();
    },
  };
}

export const discardDraft = (id: string) => holdDraft(id).close();
