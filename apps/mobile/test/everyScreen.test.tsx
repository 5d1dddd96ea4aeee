import { readdirSync } from 'node:fs';

import { generateCareer } from '@rotorbook/dev/sample/career';
import { withTaskList } from '@rotorbook/dev/sample/taskList';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openTab } from '@/shell/openTab';

import { renderApp, settle } from './support/renderApp';

const today = '2026-06-15';
const career = withTaskList(generateCareer({ seed: 1, flights: 30, today }), today);
const ids = { flight: career.flights[0].id, requirement: career.requirements[0].id };

const files = readdirSync(`${__dirname}/../app/(pilot)`, { recursive: true }).filter((file) =>
  /(?<!_layout)\.tsx$/.test(file),
);

const addressOf = (file) =>
  `/${file}`
    .replace(/\(tabs\)\/|(index)?\.tsx$/g, '')
    .replace('[id]', ids[file.split('/')[0]] ?? 'new')
    .replace('[start]', 'aircraft_currency');

const addresses = [
  ...files.map(addressOf),
  '/?select=on',
  ...['employers', '8710', 'atp'].map((part) => `/reports?view=civil&part=${part}`),
];

/** What a browser draws and a phone throws on: words outside a Text, and the browser's own tags. */
function webOnlyParts(node, inText = false) {
  if (typeof node === 'string') return inText ? [] : [node];
  const tag = typeof node.type === 'string' ? node.type : undefined;
  if (tag && /^[a-z]/.test(tag)) return [`<${tag}>`];
  return node.children.flatMap((child) => webOnlyParts(child, tag ? tag === 'Text' : inText));
}

test.each([
  ['an empty logbook', undefined],
  ['a career', career],
])('every screen of %s is made of parts that a phone has', async (_, logbook) => {
  jest.useFakeTimers({ now: new Date(2026, 5, 15, 12) });
  await renderApp({ logbook });
  for (const address of addresses) {
    act(() => router.navigate(address));
    await settle();
    const broken = screen.queryByText(/^(Something went wrong|Page not found)$/) !== null;
    expect([address, broken, webOnlyParts(screen.UNSAFE_root)]).toEqual([address, false, []]);
    act(() => openTab('/'));
  }
});
