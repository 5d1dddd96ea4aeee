import { enlist, foundUnit } from '@rotorbook/dev/sample/enlist';
import { startStack } from '@rotorbook/dev/stack';
import { lastManagerWarning } from '@rotorbook/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let stack;
beforeAll(async () => {
  stack = await startStack();
});
afterAll(() => stack.stop());

const membersOf = async ({ manager, unitId }) => (await manager.api.units.members(unitId)).members;
const membershipsOf = async (pilot) => (await pilot.api.units.list()).memberships;
const joiner = async (unit, role) => enlist(unit, await stack.createPilot(), role);
const lapse = (pilot) => stack.context.db('entitlements').where({ user_id: pilot.id }).delete();

it('runs from creation to leaving with the plainest requests', async () => {
  const [manager, pilot] = [await stack.createPilot(), await stack.createPilot()];
  const post = ({ token }, path, body) =>
    fetch(stack.url + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });

  const { id } = await (await post(manager, '/units', { name: ' B\nCompany ' })).json();
  expect(
    (await post(manager, `/units/${id}/invitations`, { email: pilot.email.toUpperCase() })).status,
  ).toBe(204);
  expect((await post(pilot, `/units/${id}/accept`)).status).toBe(204);
  expect(await membershipsOf(pilot)).toMatchObject([
    { unitName: 'B Company', role: 'aviator', status: 'active' },
  ]);
  expect((await manager.api.units.roster(id)).aviators).toMatchObject([
    { userId: pilot.id, status: 'grey' },
  ]);

  expect((await post(pilot, `/units/${id}/leave`)).status).toBe(204);
  expect((await manager.api.units.roster(id)).aviators).toEqual([]);
  expect((await post(pilot, `/units/${id}/accept`)).status).toBe(404);
});

describe('invitations', () => {
  it('mail someone who has no account, say what is shared, and wait for their first sign-in', async () => {
    const { manager, unitId } = await foundUnit(stack);
    await manager.api.units.invite(unitId, 'newcomer@rotorbook.test', 'aviator');

    const [mail] = stack.inbox.mails;
    expect(mail).toMatchObject({
      to: 'newcomer@rotorbook.test',
      subject: 'Invitation to join A Company on Rotorbook',
    });
    expect(mail.text).toContain(manager.email);
    expect(mail.text).toContain('totals can show when and how long you flew');
    expect(await membershipsOf(await stack.createPilot({ email: mail.to }))).toMatchObject([
      { unitId, status: 'invited' },
    ]);
  });

  it('name each address that did not go, and send the rest', async () => {
    const unit = await foundUnit(stack);
    const member = await joiner(unit);
    stack.inbox.faults.unknownAddresses.add('bounces@rotorbook.test');

    const addresses = `one@rotorbook.test, two@rotorbook, ${member.email}; bounces@rotorbook.test\nThree <three@rotorbook.test>`;
    const report = await unit.manager.api.units.inviteList(unit.unitId, { addresses });

    expect(report).toEqual({
      sent: ['one@rotorbook.test', 'three@rotorbook.test'],
      waiting: [],
      notSent: [
        { address: 'two@rotorbook', reason: 'This is not an e-mail address.' },
        { address: member.email, reason: 'This person is already in the unit.' },
        { address: 'bounces@rotorbook.test', reason: 'The mail server refused this address.' },
      ],
    });
    const open = (await membersOf(unit)).filter(({ status }) => status === 'invited');
    expect(Object.fromEntries(open.map((each) => [each.email, each.mailStatus]))).toEqual({
      'one@rotorbook.test': 'sent',
      'three@rotorbook.test': 'sent',
      'bounces@rotorbook.test': 'failed',
    });
  });

  it('reach one address five times a day, across all of a manager’s units', async () => {
    const { manager, unitId } = await foundUnit(stack);
    const other = await foundUnit(stack, 'B Company', manager);
    for (let sent = 0; sent < 5; sent++)
      await manager.api.units.invite(unitId, 'busy@rotorbook.test');

    await expect(
      manager.api.units.invite(other.unitId, 'busy@rotorbook.test'),
    ).rejects.toMatchObject({ code: 'too_many_requests' });
    expect(stack.inbox.mails.filter(({ to }) => to === 'busy@rotorbook.test')).toHaveLength(5);
  });

  it('stop at 500 a day from one manager', async () => {
    const { manager, unitId } = await foundUnit(stack);
    await stack.context.limiter.take(
      { name: 'invitations', points: 500, seconds: 3600 },
      manager.id,
      499,
    );

    const report = await manager.api.units.inviteList(unitId, {
      addresses: 'a@rotorbook.test b@rotorbook.test',
    });
    expect(report.sent).toHaveLength(1);
    expect(report.notSent[0].reason).toContain('500 invitations a day');
  });

  it('cannot be accepted once withdrawn or declined, or by anyone else', async () => {
    const unit = await foundUnit(stack);
    const [withdrawn, declining, stranger] = await Promise.all(
      [1, 2, 3].map(() => stack.createPilot()),
    );
    await unit.manager.api.units.inviteList(unit.unitId, {
      addresses: `${withdrawn.email} ${declining.email}`,
    });
    const { id } = (await membersOf(unit)).find(({ email }) => email === withdrawn.email);

    await unit.manager.api.units.removeMember(unit.unitId, id);
    await declining.api.units.leave(unit.unitId, {});
    for (const { api } of [withdrawn, declining, stranger]) {
      await expect(api.units.accept(unit.unitId)).rejects.toMatchObject({
        code: 'no_such_invitation',
      });
    }
  });

  it('are answered role by role, so that agreeing to manage shares nothing', async () => {
    const unit = await foundUnit(stack);
    const pilot = await stack.createPilot();
    await unit.manager.api.units.invite(unit.unitId, pilot.email, 'aviator');
    await enlist(unit, pilot, 'manager');

    expect((await pilot.api.units.roster(unit.unitId)).aviators).toEqual([]);
  });
});

it('answers a stale Withdraw or Decline with "Already accepted", and keeps the member', async () => {
  const unit = await foundUnit(stack);
  const pilot = await joiner(unit);
  const { id } = (await membersOf(unit)).find(({ email }) => email === pilot.email);
  await expect(unit.manager.api.units.withdrawInvitation(unit.unitId, id)).rejects.toThrow(
    'Already accepted',
  );
  await expect(pilot.api.units.decline(unit.unitId, 'aviator')).rejects.toThrow('Already accepted');
  expect(await membershipsOf(pilot)).toMatchObject([{ status: 'active' }]);
});

it('makes one unit of a request that is sent twice', async () => {
  const [manager, other] = [await stack.createPilot(), await stack.createPilot()];
  const unit = { id: crypto.randomUUID(), name: 'D Troop' };
  await Promise.all([manager.api.units.create(unit), manager.api.units.create(unit)]);
  await expect(other.api.units.create({ ...unit, name: 'Mine' })).rejects.toMatchObject({
    code: 'no_such_unit',
  });
  expect(await membershipsOf(manager)).toMatchObject([{ unitName: 'D Troop' }]);
});

it('tells whoever is made a manager, removed from both roles or handed the unit', async () => {
  const unit = await foundUnit(stack);
  const { units } = unit.manager.api;
  const [deputy, heir] = [await joiner(unit), await joiner(unit)];
  const lastMailTo = async ({ email }) => {
    await stack.context.jobs.runDue();
    return stack.inbox.mails.find(({ to }) => to === email).text;
  };
  const { id } = (await membersOf(unit)).find(({ email }) => email === deputy.email);
  await units.makeManager(unit.unitId, id);
  expect(await lastMailTo(deputy)).toContain('has made you a manager of A Company');
  await units.removeMember(unit.unitId, id, true);
  expect(await lastMailTo(deputy)).toContain('as an aviator and a manager');
  expect(await membershipsOf(deputy)).toEqual([]);

  await lapse(heir);
  const { successors } = await units.successors(unit.unitId);
  expect(successors).toMatchObject([{ lapsed: true }]);
  await units.leave(unit.unitId, { successorId: successors[0].id });
  expect(await lastMailTo(heir)).toContain('has handed A Company over to you');
});

it('lets an aviator with no subscription leave', async () => {
  const unit = await foundUnit(stack);
  const pilot = await joiner(unit);
  await lapse(pilot);

  await pilot.api.units.leave(unit.unitId, { role: 'aviator' });
  expect(await membershipsOf(pilot)).toEqual([]);
});

describe('a last manager', () => {
  it('leaves only by handing over, which needs no subscription', async () => {
    const unit = await foundUnit(stack);
    const { manager, unitId } = unit;
    const heir = await joiner(unit);
    await manager.api.units.invite(unitId, 'undecided@rotorbook.test', 'manager');
    const undecided = (await membersOf(unit)).find(({ status }) => status === 'invited');
    await lapse(manager);

    await expect(manager.api.units.roster(unitId)).rejects.toMatchObject({ kind: 'no_access' });
    await expect(manager.api.units.leave(unitId, {})).rejects.toMatchObject({
      code: 'last_manager',
    });
    await expect(
      manager.api.units.leave(unitId, { successorId: undecided.id }),
    ).rejects.toMatchObject({ code: 'no_such_member' });

    const { successors } = await manager.api.units.successors(unitId);
    await manager.api.units.leave(unitId, { successorId: successors[0].id });
    expect(await membershipsOf(manager)).toEqual([]);
    expect((await heir.api.units.roster(unitId)).aviators).toMatchObject([{ userId: heir.id }]);
  });

  it('is whichever of two stays when both leave at once', async () => {
    const unit = await foundUnit(stack);
    const second = await joiner(unit, 'manager');
    const pilot = await joiner(unit);

    await Promise.allSettled(
      [unit.manager, second].map(({ api }) => api.units.leave(unit.unitId, {})),
    );
    expect((await membershipsOf(pilot))[0].managers).toHaveLength(1);
  });

  it('is warned that deleting their account dissolves the units that nobody else manages', async () => {
    const alone = await foundUnit(stack, 'Alone');
    const shared = await foundUnit(stack, 'Shared', alone.manager);
    await joiner(shared, 'manager');
    const pilot = await enlist(shared, await joiner(alone));

    expect(lastManagerWarning(await membershipsOf(alone.manager))).toContain(
      'only manager of Alone.',
    );
    await alone.manager.api.account.remove();
    expect(await membershipsOf(pilot)).toMatchObject([{ unitName: 'Shared' }]);
    expect(await stack.context.db('unit_members').where({ email: alone.manager.email })).toEqual(
      [],
    );
  });
});
