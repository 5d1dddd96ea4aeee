// A job process inherits no TypeScript loader, so this one brings its own.
import { register } from 'tsx/esm/api';

register();

await import('@rotorbook/server/workers/worker');
