import { aLogbook } from '@rotorbook/dev/sample/builders';
import { enlist, foundUnit } from '@rotorbook/dev/sample/enlist';
import { firstLineSet } from '@rotorbook/dev/sample/unitSets';

import { answer, button } from './support/app';
import { DESK, openConsole } from './support/console';
import { expect, test } from './support/fixtures';
import { storedText } from './support/storage';

test.use(DESK);

const expectNoDraft = (page) => expect.poll(() => storedText(page)).not.toContain('draft/');

test('a new set outlasts a reload, and so does a task list or requirement open in it', async ({
  page,
  stack,
}) => {
  const { manager, unitId } = await foundUnit(stack);
  const taskList = page.getByLabel('Task list', { exact: true });
  await openConsole(page, stack, manager, `units/${unitId}/requirements`);
  await button(page, 'Build a set').click();
  await page.getByLabel('Set name').fill('FAC 1');
  await answer(page, 'Paste a task list');
  await taskList.fill('1062 Slope operations: 2 D');
  await answer(page, 'Add 1 task');
  await answer(page, 'Paste a task list');
  await expect(taskList).toHaveValue('');
  await taskList.fill('1064 Roll-on landing: 1 NG');

  await page.reload();
  await button(page, 'Build a set').click();
  await answer(page, 'Cancel');
  await answer(page, 'Keep editing');
  await answer(page, 'Paste a task list');
  await answer(page, 'Add 1 task');

  const addHours = async () => {
    await answer(page, 'Add a requirement');
    await page.getByRole('button', { name: /^Aircraft hours/ }).click();
  };
  await addHours();
  await page.getByLabel('Hours required').fill('48');
  await page.reload();
  await button(page, 'Build a set').click();
  await addHours();
  await answer(page, 'Done');
  await answer(page, 'Save set');

  await expectNoDraft(page);
  expect((await manager.api.units.sets(unitId)).sets).toMatchObject([
    { name: 'FAC 1', requirements: [{ minCount: 2 }, { minCount: 1 }, { minTenths: 480 }] },
  ]);
});

test('an invitation keeps its addresses, role and set through a reload and a sign-out', async ({
  page,
  stack,
}) => {
  const { manager, unitId } = await foundUnit(stack);
  const { id: setId } = await manager.api.units.createSet(unitId, firstLineSet(['Slopes']));
  const invite = button(page, 'Invite').first();
  await openConsole(page, stack, manager, `units/${unitId}/members`);
  await invite.click();
  await page.getByLabel('E-mail addresses').fill('dana@rotorbook.test');
  await page.getByLabel('Requirement set').selectOption(setId);

  await page.reload();
  await invite.click();
  await expect(page.getByLabel('Requirement set')).toHaveValue(setId);
  await page.getByText('As managers').click();

  await page.goto(`${stack.url}/console/account`);
  await button(page, 'Sign out').click();
  await expect.poll(() => stack.context.db('sessions').where({ user_id: manager.id })).toEqual([]);
  const returned = await stack.createPilot({ email: manager.email });
  await openConsole(page, stack, returned, `units/${unitId}/members`);
  await invite.click();
  await answer(page, 'Send invitations');
  await answer(page, 'Done');

  await expectNoDraft(page);
  expect((await returned.api.units.members(unitId)).members).toContainEqual(
    expect.objectContaining({ email: 'dana@rotorbook.test', role: 'manager' }),
  );
});

test('an adjustment keeps its figure and reason until it is discarded', async ({ page, stack }) => {
  const unit = await foundUnit(stack);
  const { manager, unitId } = unit;
  const logbook = aLogbook({ profile: { birthMonth: 3 } });
  const aviator = await enlist(unit, await stack.createPilot({ logbook }));
  const { id: setId } = await manager.api.units.createSet(unitId, firstLineSet(['Slopes']));
  await manager.api.units.assignSet(unitId, setId, [aviator.id]);
  await aviator.api.units.acceptSet(unitId, setId, {});
  const adjust = page.getByRole('button', { name: /^Prorate or waive/ }).first();
  await openConsole(page, stack, manager, `units/${unitId}/aviators/${aviator.id}`);
  await adjust.click();
  await page.getByLabel('Change').selectOption('Set another figure');
  await page.getByLabel('Hours required').fill('4.5');
  await page.getByLabel('Reason').fill('At a course');

  await page.reload();
  await adjust.click();
  await expect(page.getByLabel('Hours required')).toHaveValue('4.5');
  await expect(page.getByLabel('Reason')).toHaveValue('At a course');
  await answer(page, 'Cancel');
  await answer(page, 'Discard');
  await expectNoDraft(page);
});
