import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { inProject } from './project';

const BUILDS = {
  web: 'apps/mobile/dist',
  iOS: 'apps/mobile/dist-phones/_expo/static/js/ios',
  Android: 'apps/mobile/dist-phones/_expo/static/js/android',
  console: 'apps/console/dist',
  server: 'apps/server/dist',
};

/** Text that would survive minifying, and the development file that it gives away. */
const TELLTALES = {
  '@rotorbook.test': 'dev/sample/logins.ts',
  'Pinnacle and slope landings': 'dev/sample/sorties.ts',
  'Rotorbook dev desk': 'dev/desk/deskPages.ts',
  'Local store checkout': 'dev/store/storePages.ts',
  'local-plan-': 'dev/store/plans.ts',
};

/** Every build holds this, which shows that its text can be searched at all. */
const IN_EVERY_BUILD = '/auth/verify';

function readBuild(folder: string): Buffer {
  const entries = readdirSync(inProject(folder), { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Buffer.concat(files.map((file) => readFileSync(join(file.parentPath, file.name))));
}

const problems = Object.entries(TELLTALES)
  .filter(([text, source]) => !readFileSync(inProject(source)).includes(text))
  .map(([text, source]) => `${source} no longer holds "${text}", so it needs a new telltale.`);

for (const [name, folder] of Object.entries(BUILDS)) {
  const build = readBuild(folder);
  if (!build.includes(IN_EVERY_BUILD)) problems.push(`The ${name} build cannot be searched.`);
  for (const [text, source] of Object.entries(TELLTALES)) {
    if (build.includes(text)) problems.push(`The ${name} build holds part of ${source}.`);
  }
}

console.log(
  problems.join('\n') || `No stand-in or test login in: ${Object.keys(BUILDS).join(', ')}.`,
);
process.exitCode = problems.length > 0 ? 1 : 0;
