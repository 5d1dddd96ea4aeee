import { shareAsync } from 'expo-sharing';

import { deliverFile } from '@/services/downloads';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const deliver = (text) =>
  deliverFile({ filename: 'summary.pdf', type: 'pdf', content: new TextEncoder().encode(text) });

test('a PDF is shared only if it arrived to its end', async () => {
  await expect(deliver('%PDF-1.3\n1 0 obj')).rejects.toMatchObject({ kind: 'offline' });
  expect(shareAsync).not.toHaveBeenCalled();

  await expect(deliver('%PDF-1.3\nstartxref\n9\n%%EOF\n')).resolves.toBe('offered');
});
