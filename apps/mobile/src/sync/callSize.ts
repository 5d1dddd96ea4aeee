import { failedWith } from '@rotorbook/client';

/**
 * How many records to move in one call. A weak signal may never carry the most before the
 * deadline, so the size falls sharply after a timeout and creeps back with each success.
 */
export function createCallSize(most: number) {
  let size = most;
  return {
    async attempt<Reply>(call: (size: number) => Promise<Reply>): Promise<Reply> {
      try {
        const reply = await call(size);
        size = Math.min(most, Math.ceil(size * 1.25));
        return reply;
      } catch (error) {
        if (failedWith(error, 'timeout')) size = Math.max(most / 50, Math.ceil(size / 4));
        throw error;
      }
    },
  };
}
