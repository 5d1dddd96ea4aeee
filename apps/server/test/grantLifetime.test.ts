import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { startStack } from '@rotorbook/dev/stack';
import { afterAll, expect, test } from 'vitest';

const stack = await startStack();
const folder = mkdtempSync(join(tmpdir(), 'rotorbook-'));

afterAll(async () => {
  rmSync(folder, { recursive: true });
  await stack.stop();
});

const grant = (...args) =>
  promisify(execFile)('npm', ['run', '--silent', 'grant-lifetime', '--', ...args], {
    env: { ...process.env, DATABASE_URL: stack.settings.DATABASE_URL },
  });

async function kindOf(email) {
  const { api } = await stack.createPilot({ email, entitlement: null });
  return (await api.account.read()).entitlement?.kind;
}

test('grants by address and by file, before or after the first sign-in', async () => {
  expect(await kindOf('early@rotorbook.test')).toBeUndefined();
  const file = join(folder, 'legacy.csv');
  writeFileSync(
    file,
    '\ufeffName;E-mail\r\n"Reyes, M";One@Rotorbook.test\r\n\r\nOkafor;two@rotorbook.test\r\n',
  );

  const { stdout } = await grant('EARLY@rotorbook.test', file, 'two@rotorbook.test');

  expect(stdout).toContain('Granted lifetime access to 3 addresses');
  for (const name of ['early', 'one', 'two'])
    expect(await kindOf(`${name}@rotorbook.test`)).toBe('lifetime');
});

test('names a bad address and grants nothing', async () => {
  await expect(grant('good@rotorbook.test', 'missing.txt')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('missing.txt'),
  });
  expect(await kindOf('good@rotorbook.test')).toBeUndefined();
});
