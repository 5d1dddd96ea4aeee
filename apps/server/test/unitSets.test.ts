import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { enlist, foundUnit } from '@rotorbook/dev/sample/enlist';
import { startStack } from '@rotorbook/dev/stack';
import { SET_CHANGES } from '@rotorbook/server/modules/units/sets/sets.service';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { edit, outcomesOf, pullAll, push } from './support/syncCalls';

// Born in March: the period runs from 1 October to 31 March.
const TODAY = '2026-01-15';
let clock = Date.parse(`${TODAY}T15:00:00Z`);
let stack;
beforeAll(async () => {
  stack = await startStack({ now: () => new Date(clock++) });
});
afterAll(() => stack.stop());

const currency = {
  kind: 'currency',
  name: 'Aircraft currency',
  aircraft: ['uh60m'],
  category: 'total',
  windowDays: 60,
};
const hours = {
  kind: 'semiannual_min',
  name: 'Aircraft hours',
  category: 'aircraft',
  minTenths: 480,
};
const physical = { kind: 'readiness_item', name: 'Flight physical', repeatMonths: 12 };
const slopes = {
  kind: 'semiannual_min',
  name: 'Slopes',
  category: 'tag',
  tag: 'Slopes',
  measure: 'iterations',
  minCount: 2,
  modes: ['D'],
};

async function issue(requirements, own = []) {
  const unit = await foundUnit(stack);
  const { unitId } = unit;
  const { units } = unit.manager.api;
  const aircraft = anAircraft({ designation: 'UH 60M' });
  const flights = [aFlight({ date: '2026-01-09', aircraftId: aircraft.id })];
  const logbook = aLogbook({
    profile: { birthMonth: 3 },
    aircraft: [aircraft],
    flights,
    requirements: own,
  });
  const pilot = await enlist(unit, await stack.createPilot({ logbook }));
  const { id: setId } = await units.createSet(unitId, { name: 'FAC 1', requirements });
  await units.assignSet(unitId, setId, [pilot.id]);
  return {
    unit,
    unitId,
    units,
    setId,
    pilot,
    accept: (body) => pilot.api.units.acceptSet(unitId, setId, body),
    row: async () => (await units.roster(unitId)).aviators[0],
    held: async () => (await pullAll(pilot.api)).live('requirement'),
    standing: async () => (await pilot.api.units.list()).memberships[0].sets[0],
  };
}

const badges = ({ items }) => Object.fromEntries(items.map(({ title, badge }) => [title, badge]));

it('judges a set only once it is accepted, and then on the models and tags that it names', async () => {
  const own = aRequirement({ name: 'Any flight' });
  const { unit, unitId, units, accept, row, held } = await issue([currency, slopes], [own]);
  expect(await row()).toMatchObject({
    status: 'grey',
    items: [{ title: 'FAC 1', badge: 'Not accepted' }, { status: 'green' }],
  });
  expect((await units.members(unitId)).members.flatMap(({ sets }) => sets)).toMatchObject([
    { standing: 'not_accepted' },
  ]);

  await Promise.all([accept(), accept()]);
  expect(await held()).toHaveLength(3);
  const plain = await fetch(`${stack.url}/units/${unitId}/roster`, {
    headers: { authorization: `Bearer ${unit.manager.token}` },
  });
  expect(badges((await plain.json()).aviators[0])).toEqual({
    'Any flight': '54 days left',
    'UH-60M currency': '54 days left',
    'Slopes (D)': 'Behind pace',
  });
});

it('goes with an invitation, and can be read but not accepted before joining', async () => {
  const { unitId, units, setId } = await issue([currency]);
  const { api, email } = await stack.createPilot();
  await expect(api.units.ownSet(unitId, setId)).rejects.toMatchObject({ code: 'no_such_set' });
  await units.inviteList(unitId, { addresses: email, setId });
  expect((await api.units.ownSet(unitId, setId)).requirements).toMatchObject([
    { aircraft: ['UH-60M'] },
  ]);
  await expect(api.units.acceptSet(unitId, setId)).rejects.toMatchObject({ code: 'not_a_member' });

  await api.units.accept(unitId, 'aviator');
  await api.units.acceptSet(unitId, setId);
  expect((await pullAll(api)).live('aircraft')).toMatchObject([{ designation: 'UH-60M' }]);
});

it('applies a new figure at once, and holds a new rule for acceptance', async () => {
  const { unitId, units, setId, accept, row, standing, pilot } = await issue([currency]);
  await accept();
  await units.changeSet(unitId, setId, { requirements: [{ ...currency, windowDays: 30 }, hours] });
  await stack.context.jobs.runDue();
  expect(badges(await row())).toEqual({
    'UH-60M currency': '24 days left',
    'FAC 1': 'Not accepted',
  });
  expect(await standing()).toMatchObject({
    standing: 'changed',
    news: [expect.stringContaining('every 30 days')],
  });
  expect(stack.inbox.mails).toContainEqual(
    expect.objectContaining({ to: pilot.email, subject: 'A Company has changed FAC 1' }),
  );

  await accept({ version: 1 });
  expect((await standing()).standing).toBe('changed');
  await accept({ version: 2 });
  expect(Object.keys(badges(await row()))).toEqual(['UH-60M currency', 'Aircraft hours']);
  await expect(units.changeSet(unitId, setId, { name: 'Stale', basedOn: 1 })).rejects.toMatchObject(
    { code: 'set_changed' },
  );
});

it('shows no green by an old figure while a change is on its way to the logbook', async () => {
  const { unitId, units, setId, accept } = await issue([currency]);
  const shown = async () => {
    const [{ status, cells }] = (await units.board(unitId)).aviators;
    return [status, ...cells.map(({ label }) => label)];
  };
  await accept();
  expect(await shown()).toEqual(['green', 'Good']);

  const { db, jobs } = stack.context;
  const add = vi.spyOn(jobs, 'add').mockResolvedValue();
  await units.changeSet(unitId, setId, {
    requirements: [{ ...currency, windowDays: 5, warnDays: 1 }],
  });
  const heldBack = [...add.mock.calls];
  add.mockRestore();
  expect(await shown()).toEqual(['grey', 'Updating']);

  for (const [, name, items] of heldBack) await jobs.add(db, name, items);
  await jobs.runDue();
  expect(await shown()).toEqual(['red', 'Expired']);
});

it('keeps a missed period red when the rule that missed it is retired', async () => {
  const own = aRequirement({ ...hours, createdOn: '2025-04-01' });
  const { accept, row } = await issue([currency, hours], [own]);
  await accept({ retire: [own.id] });
  expect((await row()).items).toMatchObject([{ label: 'Missed' }, { label: 'Good' }]);
});

it('gives a due date that is added later only to those who have none', async () => {
  const own = aRequirement({ kind: 'readiness_item', dueDate: '2026-05-31' });
  const exam = { ...physical, name: 'Exam' };
  const { unitId, units, setId, accept, held } = await issue([physical, exam], [own]);
  await accept({ retire: [own.id] });
  const requirements = [physical, exam].map((each) => ({ ...each, dueDate: '2026-09-30' }));
  await units.changeSet(unitId, setId, { requirements });
  await stack.context.jobs.runDue();
  expect((await held()).map(({ dueDate }) => dueDate).sort()).toEqual(['2026-05-31', '2026-09-30']);
});

it('refuses a manager’s 201st set change in an hour', async () => {
  const { unit, unitId, units, setId, pilot } = await issue([currency]);
  for (let made = 2; made < 199; made++)
    await stack.context.limiter.take(SET_CHANGES, unit.manager.id);
  await units.changeSet(unitId, setId, { name: 'FAC 2' });
  for (const change of [
    () => units.createSet(unitId, { name: 'FAC 3' }),
    () => units.changeSet(unitId, setId, { name: 'FAC 3' }),
    () => units.assignSet(unitId, setId, [pilot.id]),
    () => units.deleteSet(unitId, setId),
  ]) {
    await expect(change()).rejects.toThrow('200 times an hour');
  }
  expect((await units.sets(unitId)).sets).toMatchObject([{ name: 'FAC 2' }]);
});

it('keeps a rule as it was accepted until a change to what it counts is accepted too', async () => {
  const { unitId, units, setId, accept, held } = await issue([currency]);
  await accept();
  const [stored] = (await units.sets(unitId)).sets[0].requirements;
  await units.changeSet(unitId, setId, { requirements: [{ ...stored, category: 'nvg' }] });
  await stack.context.jobs.runDue();
  expect(await held()).toMatchObject([{ category: 'total' }]);
  await accept();
  expect(await held()).toMatchObject([{ category: 'nvg' }]);
});

it('retires a matching rule of the aviator’s, whose dates stay theirs to change', async () => {
  const own = aRequirement({ kind: 'readiness_item', dueDate: '2026-05-31' });
  const { pilot, accept, held } = await issue([physical], [own]);
  await accept({ retire: [own.id] });
  const [issued, ...others] = await held();
  expect([issued, ...others]).toMatchObject([
    { dueDate: '2026-05-31', issuedBy: { unitName: 'A Company' } },
  ]);

  const changes = [{ warnDays: 1 }, { deleted: true }, { dueDate: '2027-05-31' }];
  const pushed = await push(
    pilot.api,
    changes.map((fields) => edit('requirement', { id: issued.id }, fields)),
  );
  expect(outcomesOf(pushed).map((outcome) => outcome === 'applied')).toEqual([false, false, true]);
});

it('lets a manager prorate, waive and restore a minimum for one aviator', async () => {
  const own = aRequirement({ kind: 'semiannual_min', name: 'Mine' });
  const { unitId, units, pilot, accept, row, standing } = await issue([hours], [own]);
  await accept();
  const item = async () => (await row()).items.find(({ title }) => title === 'Aircraft hours');
  const { id } = await item();
  const adjust = (fields) =>
    units.adjust(unitId, pilot.id, {
      requirementIds: [id],
      period: 'open',
      reason: 'At a course',
      ...fields,
    });

  await adjust({ months: 4 });
  expect((await item()).period.minTenths).toBe(320);
  expect((await standing()).news).toEqual([
    'Aircraft hours, 1 Oct 2025 – 31 Mar 2026: 32.0 h required (At a course).',
  ]);
  await adjust({ minTenths: 0 });
  expect(await item()).toMatchObject({ status: 'green', badge: 'Not required' });
  await adjust({ minTenths: null });
  expect((await item()).period.minTenths).toBe(480);

  await expect(adjust({ minTenths: 0, reason: ' ' })).rejects.toThrow('Give a reason');
  await expect(adjust({ minTenths: 0, requirementIds: [own.id] })).rejects.toMatchObject({
    code: 'not_issued',
  });
});

it.each([
  ['leaves and keeps them', ({ pilot, unitId }) => pilot.api.units.leave(unitId, {}), 1],
  [
    'leaves without them',
    ({ pilot, unitId }) => pilot.api.units.leave(unitId, { keepRequirements: false }),
    0,
  ],
  ['loses the unit', ({ units, unitId }) => units.dissolve(unitId), 1],
  ['loses its only manager', ({ unit }) => unit.manager.api.account.remove(), 1],
  [
    'has the set withdrawn',
    ({ units, unitId, setId, pilot }) => units.withdrawSet(unitId, setId, [pilot.id]),
    0,
  ],
])('locks no rule of an aviator who %s', async (_, end, kept) => {
  const issued = await issue([currency]);
  await issued.accept();
  await end(issued);
  await stack.context.jobs.runDue();
  expect(await issued.held()).toMatchObject(Array(kept).fill({ issuedBy: null, windowDays: 60 }));
});

it.each([true, false])(
  'lets an aviator leave with a twin of an issued rule and its tag deleted, keeping: %s',
  async (keepRequirements) => {
    const { pilot, unitId, accept, held } = await issue(
      [hours, slopes, physical],
      [aRequirement({ ...hours, minTenths: 700 })],
    );
    await accept();
    const [tag] = (await pullAll(pilot.api)).live('tag');
    expect(
      outcomesOf(await push(pilot.api, [edit('tag', { id: tag.id }, { deleted: true })])),
    ).toEqual(['applied']);
    await pilot.api.units.leave(unitId, { keepRequirements });
    expect((await held()).filter(({ issuedBy }) => issuedBy)).toEqual([]);
    expect(await held()).toContainEqual(
      expect.objectContaining({ name: 'Aircraft hours', minTenths: 700 }),
    );
  },
);

it.each([
  [[{ ...currency, aircraft: ['C172'] }], 'Civil flying is not shared'],
  [[{ ...hours, minTenths: null }], 'Aircraft hours: Enter the hours required'],
  [[currency, currency], 'The set already has UH-60M currency'],
])('refuses a set that cannot be judged', async (requirements, message) => {
  const { manager, unitId } = await foundUnit(stack);
  await expect(manager.api.units.createSet(unitId, { name: 'Bad', requirements })).rejects.toThrow(
    message,
  );
});

it('lets nobody but its managers touch a unit’s sets, labels and reminders', async () => {
  const { unitId, setId, pilot } = await issue([currency]);
  const other = await foundUnit(stack, 'B Company');
  for (const { units } of [pilot.api, other.manager.api]) {
    for (const call of [
      () => units.sets(unitId),
      () => units.createSet(unitId, { name: 'Mine' }),
      () => units.changeSet(unitId, setId, { name: 'Mine' }),
      () => units.deleteSet(unitId, setId),
      () => units.assignSet(unitId, setId, [pilot.id]),
      () =>
        units.adjust(unitId, pilot.id, {
          requirementIds: [setId],
          period: 'open',
          minTenths: null,
        }),
      () => units.relabel(unitId, { userIds: [pilot.id] }),
      () => units.remind(unitId, [pilot.id]),
      () => units.chooseDigest(unitId, { enabled: true }),
      () => units.brief(unitId),
    ])
      await expect(call()).rejects.toMatchObject({ code: 'no_such_unit' });
  }
  const { units } = other.manager.api;
  await expect(units.createSet(other.unitId, { id: setId, name: 'Mine' })).rejects.toMatchObject({
    code: 'id_taken',
  });
  const { id } = await units.createSet(other.unitId, { name: 'Theirs' });
  await expect(units.assignSet(other.unitId, id, [pilot.id])).rejects.toMatchObject({
    code: 'no_such_aviator',
  });
});
