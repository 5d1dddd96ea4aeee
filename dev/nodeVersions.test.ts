import { readFileSync } from 'node:fs';

import { satisfies } from 'semver';
import { expect, test } from 'vitest';

import { inProject } from './project';

const { engines } = JSON.parse(readFileSync(inProject('package.json'), 'utf8'));
const { packages } = JSON.parse(readFileSync(inProject('package-lock.json'), 'utf8'));

const admitted = [20, 21, 22, 23, 24, 25, 26]
  .flatMap((major) => Array.from({ length: 25 }, (_, minor) => `${major}.${minor}.4`))
  .filter((version) => satisfies(version, engines.node));

test('every Node that the project admits can require an ES module, as the server’s libraries do', () => {
  expect(admitted.length).toBeGreaterThan(0);
  expect(admitted.filter((version) => !satisfies(version, '^20.19 || >=22.12'))).toEqual([]);
});

test('every library that the project names runs on every Node that it admits', () => {
  const named = Object.entries(packages)
    .filter(([path]) => !path.includes('node_modules'))
    .flatMap(([, own]) => Object.keys({ ...own.dependencies, ...own.devDependencies }));
  const unsupported = named.filter((name) => {
    const range = packages[`node_modules/${name}`]?.engines?.node ?? '*';
    return !admitted.every((version) => satisfies(version, range));
  });
  expect(unsupported).toEqual([]);
});
