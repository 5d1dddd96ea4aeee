import { writeFile } from 'node:fs/promises';

import { describeApi } from './describeApi';

const file = new URL('../../../docs/openapi.json', import.meta.url);
await writeFile(file, JSON.stringify(await describeApi()));
