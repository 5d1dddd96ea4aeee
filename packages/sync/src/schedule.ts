import { failedWith } from '@rotorbook/client';

const ROUTINE_MS = 30_000;
const RETRY_MS = 15_000;

type ScheduleOptions = {
  sync: () => Promise<void>;
  isInForeground: () => boolean;
  onFailure: (error: unknown) => void;
};

/** Follows every sync with another: sooner after a failure, and none from the background. */
export function keepSyncing({ sync, isInForeground, onFailure }: ScheduleOptions) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function syncAfter(delayMs: number): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => isInForeground() && prompt(), delayMs);
  }

  async function syncNow(): Promise<void> {
    try {
      await sync();
      syncAfter(ROUTINE_MS);
    } catch (error) {
      syncAfter(failedWith(error, 'offline', 'timeout', 'server') ? RETRY_MS : ROUTINE_MS);
      onFailure(error);
      throw error;
    }
  }

  /** For callers that do not wait: the sync state shows how it went. */
  function prompt(): void {
    syncNow().catch(() => undefined);
  }

  return {
    syncNow,
    prompt,
    stop(): void {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
