import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';

import { expectAccessible } from './support/accessibility';
import { button, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { onServer } from './support/flights';
import { download, pick } from './support/imports';

test('a pilot exports everything, and another account imports it whole', async ({
  page,
  stack,
}) => {
  const [aircraft, tag] = [anAircraft(), aTag()];
  const logbook = aLogbook({
    profile: { displayName: 'Maria Reyes', birthMonth: 3 },
    aircraft: [aircraft],
    tags: [tag],
    requirements: [aRequirement({ name: 'UH-60M currency', aircraftIds: [aircraft.id] })],
    flights: [aFlight({ aircraftId: aircraft.id, tagIds: [tag.id], dutyPosition: 'PC' })],
  });
  const exportAs = async (name) => {
    await page.getByRole('button', { name: 'Export flights' }).click();
    await expectAccessible(page);
    return download(page, name);
  };

  await openApp(page, await stack.createPilot({ logbook }), 'profile');
  const civil = await exportAs('Civil logbook CSV');
  expect(String(civil.buffer)).toContain('Date,Tail Number,Model,Total Flight Time');
  const everything = await exportAs('Export everything');

  const heir = await stack.createPilot();
  await openApp(page, heir, 'import');
  await pick(page, everything);
  await expect(page.getByRole('switch', { name: 'Restore the rest too' })).toContainText(
    'Adds 1 aircraft, 1 tag, 1 requirement and your profile',
  );
  await button(page, 'Import 1 flight').click();
  await onServer(stack, heir).toMatchObject({
    profile: logbook.profile,
    requirements: [{ name: 'UH-60M currency', aircraftIds: [aircraft.id] }],
    flights: [{ aircraftId: aircraft.id, tagIds: [tag.id] }],
  });
});
