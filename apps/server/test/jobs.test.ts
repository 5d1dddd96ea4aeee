import { foundUnit } from '@rotorbook/dev/sample/enlist';
import { createScratchDatabase } from '@rotorbook/dev/scratchDatabase';
import { startStack } from '@rotorbook/dev/stack';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { everyRow } from './support/everyRow';

const HOUR_MS = 60 * 60_000;

let stack;
let aheadMs = 0;
beforeAll(async () => {
  stack = await startStack({ now: () => new Date(Date.now() + aheadMs) });
});
afterEach(() => void (stack.inbox.faults.down = false));
afterAll(() => stack.stop());

const aMail = (to) => ({ to, subject: 'Notice', text: 'Text' });
const mailsTo = (address) => stack.inbox.mails.filter(({ to }) => to === address);

describe('a job', () => {
  it('exists only if its transaction commits, and leaves nothing behind', async () => {
    const { db, jobs } = stack.context;
    const undone = await db.transaction();
    await jobs.add(undone, 'mail', [aMail('undone@rotorbook.test')]);
    await undone.rollback();
    await db.transaction((trx) => jobs.add(trx, 'mail', [aMail('done@rotorbook.test')]));

    await expect.poll(() => mailsTo('done@rotorbook.test'), { timeout: 20_000 }).toHaveLength(1);
    await stack.runJobs();
    expect(mailsTo('undone@rotorbook.test')).toEqual([]);
    expect(await everyRow(db)).not.toContain('done@rotorbook.test');
  });

  it('outlives its process, and is done once by the two that start next', async () => {
    const database = await createScratchDatabase();
    onTestFinished(database.drop);
    const addresses = Array.from({ length: 20 }, (_, index) => `p${10 + index}@rotorbook.test`);
    const first = await startStack({ databaseUrl: database.url });
    await first.context.jobs.stop();
    await first.context.jobs.add(first.context.db, 'mail', addresses.map(aMail));
    await first.stop();

    const next = await Promise.all(
      [1, 2].map(() => startStack({ databaseUrl: database.url, timers: true })),
    );
    const delivered = () => next.flatMap(({ inbox }) => inbox.mails.map(({ to }) => to)).sort();
    await expect.poll(delivered, { timeout: 30_000 }).toEqual(addresses);
    await Promise.all(next.map((each) => each.stop()));
    expect(delivered()).toEqual(addresses);
  });
});

describe('an invitation made while mail is down', () => {
  async function inviteInOutage(email, times = 1) {
    const { manager, unitId } = await foundUnit(stack);
    const { units } = manager.api;
    stack.inbox.faults.down = true;
    for (let time = 0; time < times; time++) {
      expect(await units.inviteList(unitId, { addresses: email })).toMatchObject({
        waiting: [email],
        notSent: [],
      });
    }
    const member = async () =>
      (await units.members(unitId)).members.find((each) => each.email === email);
    return {
      member,
      withdraw: async () => units.removeMember(unitId, (await member()).id),
      async spendAllowance() {
        stack.inbox.faults.down = false;
        for (let time = 0; time < 6; time++) await units.inviteList(unitId, { addresses: email });
      },
    };
  }

  it('goes once when mail is back, and counts once however often it was asked for', async () => {
    const { member, spendAllowance } = await inviteInOutage('patient@rotorbook.test', 7);
    await stack.runJobs();
    expect(await member()).toMatchObject({ status: 'invited', mailStatus: 'waiting' });

    stack.inbox.faults.down = false;
    await stack.runJobs();
    expect(mailsTo('patient@rotorbook.test')).toHaveLength(1);
    expect(await member()).toMatchObject({ mailStatus: 'sent' });

    await spendAllowance();
    expect(mailsTo('patient@rotorbook.test')).toHaveLength(5);
  });

  it('is given up after a day, with its allowance given back', async () => {
    const { member, spendAllowance } = await inviteInOutage('late@rotorbook.test');
    aheadMs += 25 * HOUR_MS;
    await stack.runJobs();
    aheadMs = 0;
    expect(await member()).toMatchObject({ status: 'invited', mailStatus: 'failed' });

    await spendAllowance();
    expect(mailsTo('late@rotorbook.test')).toHaveLength(5);
  });

  it('neither goes nor counts once it is withdrawn', async () => {
    const { withdraw, spendAllowance } = await inviteInOutage('withdrawn@rotorbook.test');
    await withdraw();
    stack.inbox.faults.down = false;
    await stack.runJobs();
    expect(mailsTo('withdrawn@rotorbook.test')).toEqual([]);

    await spendAllowance();
    expect(mailsTo('withdrawn@rotorbook.test')).toHaveLength(5);
  });
});
