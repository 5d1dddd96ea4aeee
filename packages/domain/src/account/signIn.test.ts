import { expect, test } from 'vitest';

import { describeResend, linkKeyIn, readSignInLink, readTypedCode, signInLinkParameters } from '..';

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

const link = { email: "o'neil+army@unit.test", key: 'd3'.repeat(32) };
const url = `https://rotorbook.test/app/sign-in#${signInLinkParameters(link)}`;

test('a sign-in link is read back, also after a router has decoded it', () => {
  expect([url, decodeURIComponent(url)].map(readSignInLink)).toEqual([link, link]);
});

test.each([url.slice(0, -1), url.replace('%40', '%E0'), 'https://rotorbook.test/app/'])(
  '%s is no sign-in link',
  (broken) => expect(readSignInLink(broken)).toBeNull(),
);

test('a key is found in a link that a mail filter has wrapped', () => {
  const wrapped = `https://filter.test/?url=${encodeURIComponent(url)}&data=05`;
  expect(linkKeyIn(wrapped)).toBe(link.key);
});
