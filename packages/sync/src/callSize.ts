import { failedWith, refusedAs } from '@rotorbook/client';

const LEAST = 10;

/**
 * How many records to move in one call. A weak signal may never carry the most before the
 * deadline, and a proxy or the server may turn it down, so the size falls sharply and creeps back
 * with success.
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
        const wasTooMuch = failedWith(error, 'timeout', 'server') || refusedAs(error, 'too_large');
        if (wasTooMuch) size = Math.max(LEAST, Math.ceil(size / 4));
        throw error;
      }
    },
  };
}
