import type { ServerContext } from '../context';

/** Work that is stored before it is done. Its data is JSON, and is deleted when the job ends. */
export type DurableJob<Data> = {
  /** Tried again while it throws, for up to a day. A crash can also make it run a second time. */
  run: (context: ServerContext, data: Data) => Promise<void>;
  /** Goes ahead of waiting mail, which a slow mail server can hold up for minutes. */
  urgent?: boolean;
  /** Called when the day has passed, or a mail server has refused the address for good. */
  giveUp?: (context: ServerContext, data: Data) => Promise<void>;
};

export type RecurringJob = (context: ServerContext) => Promise<void>;
