import { expect, test } from 'vitest';

import { describeResend, readTypedCode } from '..';

test.each([
  ['012345', '012345', true],
  [' 012 345\n', '012345', true],
  ['14:05 012345 is your Rotorbook code', '012345', true],
  ['0123456', '012345', true],
  ['012', '012', false],
])('%j is read as the code %s', (text, code, isWhole) => {
  expect(readTypedCode(text)).toEqual({ code, isWhole });
});

test.each([
  [-800, 'Resend in 30 s', true],
  [29_000, 'Resend in 1 s', true],
  [30_000, 'Resend code', false],
  [600_000, 'Resend code', false],
])('%i ms after a code was sent, the link reads %s', (gone, label, waiting) => {
  expect(describeResend(5000, 5000 + gone)).toEqual({ label, waiting });
});
