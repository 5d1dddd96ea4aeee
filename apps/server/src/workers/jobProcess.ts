import { fork } from 'node:child_process';
import { constants, setPriority } from 'node:os';

import { Refusal } from '../refusal';
import type { JobReply, JobRequest } from './messages';

/** The rest is for buffers, code and Node itself. */
const HEAP_SHARE = 2 / 3;

export type JobProcess = ReturnType<typeof startJobProcess>;

function failureOf(exitCode: number | null, signal: NodeJS.Signals | null): Error {
  // The deadline and the watchdog kill, and V8 aborts at its heap limit.
  if (signal === 'SIGKILL' || signal === 'SIGABRT') {
    const message = 'That is too much to handle at once. Try it in smaller parts.';
    return new Refusal(422, 'too_heavy', message);
  }
  return Object.assign(new Error('A job process ended'), { code: signal ?? `EXIT_${exitCode}` });
}

/** A process that runs one job at a time, and is killed if it outgrows `maxBytes`. */
export function startJobProcess(workerFile: URL, maxBytes: number) {
  const child = fork(workerFile, [String(maxBytes)], {
    execArgv: [
      `--max-old-space-size=${Math.floor((maxBytes * HEAP_SHARE) / 2 ** 20)}`,
      // Left alone, V8 lets garbage grow to more than what is live before it collects.
      '--heap-growing-percent=25',
      // It would also keep 32 MB for new objects alone.
      '--max-semi-space-size=2',
    ],
    serialization: 'advanced',
    // What a library prints may quote the file that it is reading.
    stdio: 'ignore',
  });
  // Requests come first when both want the processor.
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);

  let settle: ((outcome: JobReply | Error) => void) | undefined;
  child.on('message', (reply: JobReply) => child.killed || settle?.(reply));
  const ended = new Promise<Error>((resolve) => {
    child.on('error', resolve).on('exit', (...how) => resolve(failureOf(...how)));
  }).then((failure) => settle?.(failure));

  function stop(): Promise<void> {
    child.kill('SIGKILL');
    return ended;
  }

  function run(request: JobRequest, deadlineMs: number): Promise<JobReply> {
    const deadline = setTimeout(stop, deadlineMs);
    return new Promise<JobReply>((resolve, reject) => {
      settle = (outcome) => (outcome instanceof Error ? reject(outcome) : resolve(outcome));
      child.send(request);
    }).finally(() => {
      clearTimeout(deadline);
      settle = undefined;
    });
  }

  return { run, stop, ended };
}
