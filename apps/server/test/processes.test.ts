import { bundleServer, startBuiltServer } from '@rotorbook/dev/builtServer';
import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';
import { createDatabaseIfMissing, createScratchDatabase } from '@rotorbook/dev/scratchDatabase';
import { startStack } from '@rotorbook/dev/stack';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { apiAt, edit, follower, outcomesOf, pullAll, push } from './support/syncCalls';

let stack;
beforeAll(async () => void (stack = await startStack()));
beforeAll(() => bundleServer());
afterAll(() => stack.stop());

const hawk = anAircraft();
const newFlight = (fields = {}) => edit('flight', aFlight({ aircraftId: hawk.id, ...fields }));
const newPilot = () => stack.createPilot({ logbook: { aircraft: [hawk] } });
const PATIENTLY = { timeout: 20_000 };

async function launch(settings = {}) {
  const server = await startBuiltServer(
    { ...stack.settings, LOG_LEVEL: 'info', ...settings },
    { quiet: true },
  );
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Starts a call and holds it where it writes to `table`, before it commits. */
async function stallAt(table, call) {
  const blocker = await stack.context.db.transaction();
  await blocker.raw('lock table ?? in exclusive mode', [table]);
  const reply = call().catch((failure) => failure);
  const waiting = () =>
    blocker('pg_locks').whereRaw('relation = ?::regclass and not granted', [table]);
  await expect.poll(waiting, PATIENTLY).toHaveLength(1);
  return { reply, release: () => blocker.commit() };
}

const stallPush = (api, changes) => stallAt('push_receipts', () => push(api, changes));

describe('one process', () => {
  it('will not start without a setting, and names it', async () => {
    await expect(launch({ SMTP_HOST: '' })).rejects.toThrow('SMTP_HOST is not set.');
  });

  it('keeps nothing of a push that it is killed in, and takes the retry once', async () => {
    const [pilot, server] = await Promise.all([newPilot(), launch()]);
    const changes = Array.from({ length: 50 }, () => newFlight());
    const { reply, release } = await stallPush(apiAt(server, pilot), changes);

    await server.stop('SIGKILL');
    await release();

    expect(await reply).toMatchObject({ kind: 'offline' });
    expect((await pullAll(pilot.api)).live('flight')).toHaveLength(0);
    expect(outcomesOf(await push(pilot.api, changes))).toEqual(Array(50).fill('applied'));
    expect((await pullAll(pilot.api)).live('flight')).toHaveLength(50);
  });

  it('finishes a push before it stops on request', async () => {
    const [pilot, server] = await Promise.all([newPilot(), launch()]);
    const { reply, release } = await stallPush(apiAt(server, pilot), [newFlight()]);

    const stopped = server.stop();
    await expect.poll(server.output, PATIENTLY).toContain('stopping');
    await release();

    expect(outcomesOf(await reply)).toEqual(['applied']);
    await stopped;
    expect(server.exitCode()).toBe(0);
  });

  it('outlives the loss of its database connections', async () => {
    const database = await createScratchDatabase();
    onTestFinished(database.drop);
    const { url } = await launch({ DATABASE_URL: database.url });
    const statusOf = async (path) => (await fetch(url + path)).status;

    await database.drop();
    const checks = ['/health', '/health/ready', '/health/live'];
    expect(await Promise.all(checks.map(statusOf))).toEqual([503, 503, 200]);
    await createDatabaseIfMissing(database.url);
    await expect.poll(() => statusOf('/health/ready'), PATIENTLY).toBe(200);
  });

  it('finishes a PDF, and ends its job process, before it stops on request', async () => {
    const [pilot, server] = await Promise.all([newPilot(), launch()]);
    const { reply, release } = await stallAt('reports', () =>
      apiAt(server, pilot).reports.generate({
        type: 'summary',
        from: '2025-01-01',
        to: '2025-01-31',
      }),
    );

    const stopped = server.stop();
    await expect.poll(server.output, PATIENTLY).toContain('stopping');
    await release();

    expect(await reply).toMatchObject({ url: expect.any(String) });
    await stopped;
    expect(server.exitCode()).toBe(0);
  });

  it('logs no note, address, code or token, even when a write fails', async () => {
    const [pilot, server] = await Promise.all([newPilot(), launch()]);
    const api = apiAt(server, pilot);
    await api.account.requestCode(pilot.email);
    const code = stack.inbox.codeFor(pilot.email);
    const { token } = await api.account.verifyCode(pilot.email, code);
    await fetch(`${server.url}/${pilot.email}?token=${token}`);
    await stack.context.db.raw(
      `alter table flights add constraint made_to_fail check (mission <> 'Fail')`,
    );
    const failing = push(api, [newFlight({ mission: 'Fail', notes: 'Private remark' })]);
    await expect(failing).rejects.toThrow('Something went wrong on the server. Try again.');
    await server.stop();

    expect(server.output()).toContain('made_to_fail');
    for (const secret of ['Private remark', pilot.email, pilot.token, token, `"${code}`]) {
      expect(server.output()).not.toContain(secret);
    }
  });
});

describe('two processes on one database', () => {
  it('both start on an empty one', async () => {
    const database = await createScratchDatabase();
    onTestFinished(database.drop);
    const servers = await Promise.all([1, 2].map(() => launch({ DATABASE_URL: database.url })));
    for (const { url } of servers) expect((await fetch(`${url}/health/ready`)).status).toBe(200);
  });

  it('lose no record between concurrent pushes and pulls, and share their limits', async () => {
    const [pilot, ...servers] = await Promise.all([newPilot(), launch(), launch()]);
    const either = (turn) => apiAt(servers[turn % 2], pilot);

    const device = follower({ limit: 5 });
    let writing = true;
    const writers = Array.from({ length: 6 }, async (_, writer) => {
      for (let turn = 0; turn < 15; turn++) await push(either(writer + turn), [newFlight()]);
    });
    const written = Promise.all(writers).finally(() => (writing = false));
    for (let turn = 0; writing; turn++) await device.pullPage(either(turn));
    await written;
    expect((await device.catchUp(either(0))).live('flight')).toHaveLength(90);

    const asks = Array.from({ length: 12 }, (_, turn) =>
      either(turn).account.requestCode(pilot.email),
    );
    const answers = await Promise.allSettled(asks);
    expect(answers.filter(({ status }) => status === 'fulfilled')).toHaveLength(5 + 1);
  });
});
