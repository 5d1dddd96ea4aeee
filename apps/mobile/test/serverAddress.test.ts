import { Platform } from 'react-native';

import { serverAddress } from '@/services/serverAddress';

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'http://logbook.example.org', 'logbook.example.org'])(
  'a phone release refuses the address %j',
  (setting) => {
    expect(() => serverAddress(setting, true)).toThrow('https://');
  },
);

test('a phone release takes an HTTPS address', () => {
  expect(serverAddress('https://logbook.example.org/', true)).toBe('https://logbook.example.org');
});

test('development may use plain HTTP', () => {
  expect(serverAddress('http://localhost:4000', false)).toBe('http://localhost:4000');
});

test('a web release calls its own origin whatever is set', () => {
  jest.replaceProperty(Platform, 'OS', 'web');
  expect(serverAddress('http://localhost:4000', true)).toBe('');
});
