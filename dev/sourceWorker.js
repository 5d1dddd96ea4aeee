// A worker thread inherits no TypeScript loader, so this one brings its own.
import { register } from 'tsx/esm/api';

register();

export default import('@rotorbook/server/workers/worker').then((worker) => worker.default);
