import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { enlist, foundUnit } from '@rotorbook/dev/sample/enlist';
import { startStack } from '@rotorbook/dev/stack';
import {
  aviatorDetailSchema,
  boardSchema,
  rosterSchema,
  shiftDays,
  unitHoursSchema,
  unitPlanSchema,
  unitsOverviewSchema,
} from '@rotorbook/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';

const TODAY = '2026-01-15';

let stack;
beforeAll(async () => {
  stack = await startStack({ now: () => new Date(`${TODAY}T15:00:00Z`) });
});
afterAll(() => stack.stop());

const aircraft = anAircraft();
const tag = aTag({ name: 'SECRET tag' });
const flight = aFlight({
  date: '2026-01-09',
  aircraftId: aircraft.id,
  tailNumber: 'SECRET1',
  mission: 'SECRET mission',
  dutyPosition: 'SECRET duty',
  notes: 'SECRET note',
  tagIds: [tag.id],
});
const adjustments = [{ periodStart: '2025-10-01', minTenths: 0, reason: 'SECRET reason' }];
const logbook = aLogbook({
  profile: { displayName: 'Dana Okafor', rank: 'CW2', birthMonth: 3 },
  aircraft: [aircraft],
  tags: [tag],
  flights: [flight],
  requirements: [aRequirement(), aRequirement({ kind: 'semiannual_min', adjustments })],
});

/** Every answer, or refusal, that the reading calls give. */
async function everythingSeen({ api: { units } }, unitId, userId, on) {
  const calls = [
    units.list(),
    units.overview(on),
    units.roster(unitId, on),
    units.aviator(unitId, userId, on),
    units.board(unitId, { on }),
    units.board(null, { on }),
    units.plan(unitId, on),
    units.hours(unitId),
    units.hours(unitId, { userId }),
    units.members(unitId),
    units.successors(unitId),
  ];
  return JSON.stringify(
    await Promise.all(calls.map((call) => call.catch(({ message }) => message))),
  );
}

it('shows a manager status and totals, and nothing of a note, a tail or a single flight', async () => {
  const unit = await foundUnit(stack);
  const pilot = await enlist(unit, await stack.createPilot({ logbook }));
  const seen = await everythingSeen(unit.manager, unit.unitId, pilot.id);

  expect(seen).toContain('CW2 Dana Okafor');
  expect(seen).toContain('54 days left');
  for (const secret of ['SECRET', flight.id, flight.date, '9 Jan'])
    expect(seen).not.toContain(secret);
});

it('gives no way to tell apart, on any day, logbooks that differ only in single flights', async () => {
  const unit = await foundUnit(stack);
  const requirements = [
    aRequirement({ accumulate: true, minTenths: 90, windowDays: 20 }),
    aRequirement({ kind: 'semiannual_min' }),
  ];
  for (const flown of [{ '2026-01-02': 10, '2026-01-05': 30 }, { '2026-01-12': 40 }]) {
    const flights = Object.entries(flown).map(([date, day]) =>
      aFlight({ date, aircraftId: aircraft.id, tenths: { day } }),
    );
    await enlist(unit, await stack.createPilot({ logbook: { ...logbook, requirements, flights } }));
  }

  for (let ahead = 0; ahead <= 30; ahead++) {
    const { aviators, recentTenths } = await unit.manager.api.units.roster(
      unit.unitId,
      shiftDays(TODAY, ahead),
    );
    const [one, other] = aviators.map(({ userId, ...shared }) => shared);
    expect(one).toEqual(other);
    expect(recentTenths).toBe(80);
  }
});

it('shares no civil flying, and no rule that counts it', async () => {
  const unit = await foundUnit(stack);
  const cessna = anAircraft({ designation: 'C172' });
  const civil = {
    ...logbook,
    aircraft: [aircraft, cessna],
    flights: [aFlight({ date: '2026-01-10', aircraftId: cessna.id, tenths: { day: 77 } }), flight],
    requirements: [
      aRequirement(),
      aRequirement({ name: 'SECRET', countsCivil: true }),
      aRequirement({ name: 'SECRET', aircraftIds: [cessna.id] }),
    ],
  };
  const pilot = await enlist(unit, await stack.createPilot({ logbook: civil }));
  const seen = await everythingSeen(unit.manager, unit.unitId, pilot.id);
  expect(seen).toContain('"recentTenths":15');
  expect(seen).not.toMatch(/SECRET|C172|[:,[](77|92)[,}\]]/);
});

it('neither names nor totals an aircraft that may be civil, and shows no green beside it', async () => {
  const unit = await foundUnit(stack);
  const unmarked = anAircraft({ designation: 'SECRET', civil: null });
  const flights = [
    aFlight({ date: '2026-01-10', aircraftId: unmarked.id, tenths: { day: 77 } }),
    flight,
  ];
  const pilot = await enlist(
    unit,
    await stack.createPilot({ logbook: { ...logbook, aircraft: [aircraft, unmarked], flights } }),
  );
  expect(await everythingSeen(unit.manager, unit.unitId, pilot.id)).not.toMatch(
    /SECRET|[:,[](77|92)[,}\]]/i,
  );
  const [{ status, items }] = (await unit.manager.api.units.roster(unit.unitId)).aviators;
  expect([status, items[0].title]).toEqual(['grey', 'Unmarked aircraft']);
});

it('sends no field that a view’s schema does not name', async () => {
  const unit = await foundUnit(stack);
  const { unitId } = unit;
  const { units } = unit.manager.api;
  const pilot = await enlist(unit, await stack.createPilot({ logbook }));
  for (const [schema, answer] of [
    [rosterSchema, await units.roster(unitId)],
    [boardSchema, await units.board(unitId)],
    [unitPlanSchema, await units.plan(unitId, '2026-06-01')],
    [aviatorDetailSchema, await units.aviator(unitId, pilot.id)],
    [unitHoursSchema, await units.hours(unitId)],
    [unitsOverviewSchema, await units.overview()],
  ]) {
    expect(answer).toEqual(schema.parse(answer));
  }
});

it('refuses to judge a past day', async () => {
  const unit = await foundUnit(stack);
  const pilot = await enlist(unit, await stack.createPilot({ logbook }));
  const seen = JSON.parse(await everythingSeen(unit.manager, unit.unitId, pilot.id, '2026-01-14'));

  expect(seen.slice(1, 7)).toEqual(Array(6).fill('Choose today or a later day'));
});

it('shows nothing of someone who is only invited, has left or was removed', async () => {
  const unit = await foundUnit(stack);
  const { manager, unitId } = unit;
  const [invited, departed, removed] = await Promise.all(
    [1, 2, 3].map(() => stack.createPilot({ logbook })),
  );
  await manager.api.units.invite(unitId, invited.email);
  await enlist(unit, departed);
  await enlist(unit, removed);

  await departed.api.units.leave(unitId, {});
  await manager.api.units.invite(unitId, departed.email);
  const { members } = await manager.api.units.members(unitId);
  await manager.api.units.removeMember(
    unitId,
    members.find(({ email }) => email === removed.email).id,
  );

  for (const { id } of [invited, departed, removed]) {
    expect(await everythingSeen(manager, unitId, id)).not.toMatch(
      new RegExp(`Okafor|UH-60M|${id}`),
    );
  }
});

it('lets no plain member, invited or departed manager, or other unit’s manager see or change anything', async () => {
  const unit = await foundUnit(stack);
  const { manager, unitId } = unit;
  const pilot = await enlist(unit, await stack.createPilot({ logbook }));
  const member = await enlist(unit, await stack.createPilot());
  const departed = await enlist(unit, await stack.createPilot(), 'manager');
  await departed.api.units.leave(unitId, {});
  const invited = await stack.createPilot();
  await manager.api.units.invite(unitId, invited.email, 'manager');
  const other = await foundUnit(stack, 'B Company');
  const { members } = await manager.api.units.members(unitId);
  const memberId = members.find(({ email }) => email === member.email).id;
  const before = await everythingSeen(manager, unitId, pilot.id);

  for (const outsider of [member, departed, invited, other.manager]) {
    expect(await everythingSeen(outsider, unitId, pilot.id)).not.toMatch(
      new RegExp(`Okafor|UH-60M|${pilot.email}`),
    );
    const { units } = outsider.api;
    for (const change of [
      () => units.rename(unitId, { name: 'Mine' }),
      () => units.invite(unitId, outsider.email, 'manager'),
      () => units.inviteList(unitId, { addresses: outsider.email }),
      () => units.makeManager(unitId, memberId),
      () => units.leave(unitId, { successorId: memberId }),
      () => units.removeMember(unitId, memberId),
      () => units.dissolve(unitId),
    ]) {
      await expect(change()).rejects.toMatchObject({ code: 'no_such_unit' });
    }
  }

  expect(await everythingSeen(other.manager, other.unitId, pilot.id)).not.toMatch(/Okafor|UH-60M/);
  await other.manager.api.units.removeMember(other.unitId, memberId);
  await expect(other.manager.api.units.makeManager(other.unitId, memberId)).rejects.toMatchObject({
    code: 'no_such_member',
  });
  expect(await everythingSeen(manager, unitId, pilot.id)).toBe(before);
});
