import { importConfirmationSchema, importPreviewSchema } from '@rotorbook/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { previewOf, sample, workbookOf } from './support';

const workbook = workbookOf({
  Log: [
    ['Date', 'Aircraft', 'Duty', 'Day'],
    [{ date: 45933 }, 'UH-60M', 'PI', 1.5],
  ],
});

const edit = fc.record({
  at: fc.integer({ min: 0, max: 1000 }),
  removed: fc.constantFrom(0, 1, 1, 1, 30, Infinity),
  added: fc.oneof(
    fc.uint8Array({ maxLength: 2 }),
    fc.constantFrom('"', ',', ';', '\n', '\0', '9999999999999999999999'),
  ),
});

function mutated(bytes, { at, removed, added }) {
  const start = Math.floor((bytes.length * at) / 1000);
  return Buffer.concat([
    bytes.subarray(0, start),
    Buffer.from(added),
    bytes.subarray(start + removed),
  ]);
}

test.each([
  ['form-table.csv', 200],
  ['cafrs-detailed.csv', 200],
  ['cafrs-short.csv', 200],
  ['spreadsheet.csv', 200],
  ['form-printed.pdf', 60],
  ['form-xfa-data.pdf', 15],
  ['a workbook', 200],
])(
  'mutations of %s give a preview that can be confirmed, or a refusal in words',
  async (name, numRuns) => {
    const original = name === 'a workbook' ? Buffer.from(workbook) : sample(name);
    const property = fc.asyncProperty(
      fc.array(edit, { minLength: 1, maxLength: 3 }),
      async (edits) => {
        const preview = await previewOf(edits.reduce(mutated, original), 'REYES M');
        if (preview.refusal) return void expect(preview.refusal).toMatch(/^[A-Z].{15,}\.$/);
        const flights = importPreviewSchema.parse(preview).rows.flatMap((row) => row.flight ?? []);
        expect(
          importConfirmationSchema.safeParse({
            batchId: crypto.randomUUID(),
            filename: name,
            flights,
          }).error,
        ).toBeUndefined();
      },
    );
    await fc.assert(property, { seed: 240812, numRuns, endOnFailure: true });
  },
);
