import { aRequirement } from '@rotorbook/dev/sample/builders';
import { expect, test } from 'vitest';

import { adjustIssued, reviseRequirement } from '../..';

test('a manager’s proration by months follows a later change to the figure', () => {
  const calendar = { today: '2026-01-15', birthMonth: 3 };
  const held = aRequirement({ kind: 'semiannual_min', minTenths: 48, createdOn: calendar.today });
  const { adjustments } = adjustIssued(
    held,
    { period: 'open', months: 4, reason: 'At a course' },
    { aircraft: [], tags: [], birthMonth: 3 },
    calendar.today,
  );
  const corrected = reviseRequirement({ ...held, adjustments }, { minTenths: 480 }, calendar);
  expect(corrected.adjustments).toMatchObject([{ minTenths: 320 }]);
});
