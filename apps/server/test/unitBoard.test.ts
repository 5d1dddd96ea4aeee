import { pdfPages } from '@rotorbook/dev/pdfText';
import { aFlight, aLogbook } from '@rotorbook/dev/sample/builders';
import { enlist, foundUnit } from '@rotorbook/dev/sample/enlist';
import { seedBattalion } from '@rotorbook/dev/sample/unitBattalion';
import { startStack } from '@rotorbook/dev/stack';
import {
  assessLogbook,
  formatDay,
  formatHours,
  groupFlying,
  sumOfTenths,
  whatToFlyNext,
} from '@rotorbook/domain';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { edit, pullAll, push } from './support/syncCalls';

// A Thursday.
const TODAY = '2026-01-15';
let now = new Date(`${TODAY}T12:00:00Z`);
let stack, manager, units, unitId, aviators;
beforeAll(async () => {
  stack = await startStack({ now: () => now });
  ({ manager, unitId, aviators } = await seedBattalion(stack, TODAY, { size: 37 }));
  await stack.context.db('users').update({ time_zone: 'UTC' });
  ({ units } = manager.api);
}, 120_000);
afterAll(() => stack.stop());

/** The logbook as the aviator's own device puts it together. */
async function onDevice({ api }) {
  const { live } = await pullAll(api);
  const [profile] = live('profile');
  const names = { aircraft: live('aircraft'), tags: live('tag') };
  const records = { requirements: live('requirement'), flights: live('flight') };
  return aLogbook({ profile, ...names, ...records });
}

const mailsTo = ({ email }, subject) =>
  stack.inbox.mails.filter((mail) => mail.to === email && mail.subject.includes(subject));

it('agrees in each cell with that aviator’s own device, today and on a later day', async () => {
  for (const day of [TODAY, '2026-04-20']) {
    const board = await units.board(unitId, { on: day });
    expect(board.aviators).toHaveLength(37);
    for (const { userId, cells, status, sets } of board.aviators) {
      const shown = new Map(cells.map((cell) => [board.columns[cell.column].title, cell]));
      if (sets[0].standing !== 'accepted') {
        expect(shown.get('UH-60M currency')).toMatchObject({
          status: 'grey',
          label: 'Not accepted',
        });
        expect(status).not.toBe('green');
        continue;
      }
      const own = assessLogbook(await onDevice(aviators.find(({ id }) => id === userId)), day);
      expect([status, shown.size]).toEqual([own.status, own.lines.length]);
      for (const line of own.lines)
        expect(shown.get(line.title)).toMatchObject({ status: line.status, label: line.label });
      for (const { title, period, missedPeriod, expiresOn } of own.items.filter((item) =>
        shown.has(item.title),
      )) {
        const owed = (missedPeriod ?? period)?.remainingTenths;
        if (owed)
          expect(shown.get(title).figure).toBe(
            `${formatHours(owed)} h ${missedPeriod ? 'short' : 'owed'}`,
          );
        else expect(shown.get(title).figure).toBe(period ? 'Met' : formatDay(expiresOn));
      }
    }
  }
});

it('says who must fly what as each pilot’s own plan does', async () => {
  const through = '2026-03-31';
  const plan = await units.plan(unitId, through);
  let total = 0;
  for (const pilot of aviators) {
    const logbook = await onDevice(pilot);
    const own = whatToFlyNext(assessLogbook(logbook, TODAY), logbook, through);
    const { flying } = plan.aviators.find(({ userId }) => userId === pilot.id);
    expect(flying).toMatchObject(own.flying.map(({ mode, tenths }) => ({ mode, tenths })));
    total += own.tenths;
  }
  const groups = groupFlying(plan.aviators);
  expect(groups).toContainEqual(expect.objectContaining({ aircraft: 'UH-60M', condition: 'NVG' }));
  expect(sumOfTenths(groups.map(({ tenths }) => tenths))).toBe(total);
});

it('prints a brief with the counts, 35 aviators a page and the next 90 days', async () => {
  const pages = await pdfPages(await units.brief(unitId));
  expect(pages[0].join('\n')).toMatch(/2nd Assault Battalion[^]*\n37 [^]*UH-60M NVG currency/);
  const rowsOnBoard = (some) =>
    some
      .filter((lines) => lines.some((line) => line.startsWith('Board')))
      .map((lines) => lines.filter((line) => /^(CW\d|WO1|1LT|CPT) /.test(line)).length);
  expect(rowsOnBoard(pages)).toEqual([35, 2]);
  expect(pages.flat()).toEqual(
    expect.arrayContaining([
      'Due in the next 30 days',
      'Due in 31 to 60 days',
      'Due in 61 to 90 days',
    ]),
  );
  expect(rowsOnBoard(await pdfPages(await units.brief(unitId, { labels: 'company:hhc' })))).toEqual(
    [5],
  );
});

it('gives an aviator one company, in the spelling that the others have', async () => {
  const [{ id }] = aviators;
  await units.relabel(unitId, {
    userIds: [id],
    add: [
      { kind: 'company', name: 'b co' },
      { kind: 'qualification', name: 'ip' },
    ],
    remove: [{ kind: 'level', name: 'RL 1' }],
  });
  const { labels } = (await units.board(unitId)).aviators.find(({ userId }) => userId === id);
  expect(labels.map(({ name }) => name)).toEqual(['B Co', 'FAC 1', 'IP']);
});

it('shows all units on one board, and another unit’s set as the aviator’s own', async () => {
  const other = await foundUnit(stack, 'Det 1', manager);
  await enlist(other, aviators[1]);
  await enlist(other, await stack.createPilot());
  expect((await units.board(null)).aviators).toHaveLength(38);
  const seen = [await units.board(other.unitId), await units.aviator(other.unitId, aviators[1].id)];
  expect(seen[0].columns.some(({ issued }) => issued)).toBe(false);
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`FAC 1|Battalion|${unitId}`));
});

it('judges a logbook again only when it or the day has changed', async () => {
  const [pilot] = aviators;
  const run = vi.spyOn(stack.context.workers, 'run');
  const read = async () => {
    run.mockClear();
    const { items } = (await units.roster(unitId)).aviators.find(
      ({ userId }) => userId === pilot.id,
    );
    const judged = run.mock.calls.flatMap(([job, keys]) =>
      job === 'unitJudgements' ? keys : [],
    ).length;
    return { judged, daysLeft: items.find(({ title }) => title === 'UH-60M currency').daysLeft };
  };
  const { daysLeft } = await read();
  expect(daysLeft).toBeLessThan(60);
  expect(await read()).toEqual({ judged: 0, daysLeft });

  const { aircraftId } = (await onDevice(pilot)).flights[0];
  await push(pilot.api, [edit('flight', aFlight({ date: TODAY, aircraftId }))]);
  expect(await read()).toEqual({ judged: 1, daysLeft: 60 });

  now = new Date('2026-01-16T00:01:00Z');
  expect(await read()).toEqual({ judged: 37, daysLeft: 59 });
  now = new Date('2026-01-17T00:01:00Z');
  await stack.runJobs();
  expect(await read()).toEqual({ judged: 0, daysLeft: 58 });
  run.mockRestore();
});

it('reminds each chosen aviator at most once a day', async () => {
  const [waiting, other] = [aviators[3], aviators[4]];
  const twice = await Promise.all([
    units.remind(unitId, [waiting.id]),
    units.remind(unitId, [waiting.id]),
  ]);
  expect(twice.flatMap(({ sent }) => sent)).toHaveLength(1);
  expect(await units.remind(unitId, [waiting.id, other.id])).toMatchObject({
    sent: { length: 1 },
    alreadyReminded: { length: 1 },
  });
  await stack.context.jobs.runDue();
  expect(mailsTo(waiting, 'A reminder')).toMatchObject([
    { text: expect.stringContaining('UH-60M FAC 1 with NVG (not accepted)') },
  ]);

  now = new Date(now.getTime() + 24 * 3600_000);
  expect((await units.remind(unitId, [waiting.id])).sent).toHaveLength(1);
});

it('sends a digest on the manager’s Monday morning, once, until they unsubscribe', async () => {
  const digestsAt = async (instant) => {
    now = new Date(instant);
    await stack.runJobs();
    return mailsTo(manager, 'Weekly digest');
  };
  await expect(units.chooseDigest(unitId, { enabled: true, timeZone: 'Mars' })).rejects.toThrow(
    'time zone',
  );
  await units.chooseDigest(unitId, { enabled: true, timeZone: 'America/Chicago' });
  expect(await digestsAt('2026-01-19T11:59:00Z')).toHaveLength(0);
  const [digest] = await digestsAt('2026-01-19T12:00:00Z');
  expect(digest.text).toMatch(/has 37 aviators[^]*Sets not accepted/);
  expect(await digestsAt('2026-01-19T12:05:00Z')).toHaveLength(1);

  expect(
    (await fetch(/http\S+unsubscribe\S+/.exec(digest.text)[0], { method: 'POST' })).status,
  ).toBe(200);
  expect(await digestsAt('2026-01-26T12:00:00Z')).toHaveLength(1);
});
