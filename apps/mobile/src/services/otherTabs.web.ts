import type { OtherTabs } from '@rotorbook/sync';

export function joinOtherTabs(name: string): OtherTabs {
  let channel: BroadcastChannel | null = null;
  return {
    alone: async (work) => navigator.locks.request(name, work),
    announce: () => channel?.postMessage(null),
    listen(onAnnounce) {
      channel = new BroadcastChannel(name);
      channel.onmessage = onAnnounce;
      return () => {
        channel?.close();
        channel = null;
      };
    },
  };
}
