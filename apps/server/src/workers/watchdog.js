// Runs on a thread of its own, so that it acts while a job never yields. Node's heap limit leaves
// out buffers, so this reads the size of the whole process. It is JavaScript because a thread
// inherits no TypeScript loader.
import { workerData } from 'node:worker_threads';

const WATCH_MS = 25;

setInterval(() => {
  const tooLarge = process.memoryUsage.rss() > workerData.maxBytes;
  const serverHasGone = process.ppid !== workerData.serverPid;
  if (tooLarge || serverHasGone) process.kill(process.pid, 'SIGKILL');
}, WATCH_MS);
