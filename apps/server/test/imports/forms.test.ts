import { deflateSync } from 'node:zlib';

import { formPdf } from '@rotorbook/dev/sample/forms';
import { degrees, PDFDocument } from 'pdf-lib';
import PdfKit from 'pdfkit';
import { describe, expect, test } from 'vitest';

import { flightsOf, previewOf, sample } from './support';

const NAMES = ['REYES M', "O'NEIL-SMITH J", 'DE LA CRUZ A', 'NOVAK P', 'WU L', 'MARSH E'];

/** Every box of every crew line is filled, each line with hours of its own. */
const fullForm = {
  date: '03 OCT 25',
  serial: '08-20123',
  flights: ['T', 'S', 'C'].map((mission, block) => ({
    mission,
    hoist: block === 1 ? '12' : '0',
    crew: NAMES.map((name, line) => [
      name,
      `PC D ${block + 1}.${line} L`,
      'PC NG 1.2 L',
      'MP NS 0.4 R',
      'MP W .5 R',
    ]),
  })),
};

const flightsOfLine = (line) =>
  ['Training', 'Service', 'Combat'].flatMap((mission, block) => {
    const shared = {
      date: '2025-10-03',
      aircraft: 'UH-60M',
      tailNumber: '0820123',
      mission,
      sortieId: true,
    };
    return [
      {
        ...shared,
        dutyPosition: 'PC',
        crewSeat: 'left',
        tenths: { day: block * 10 + 10 + line, night: 12, nvg: 12 },
      },
      {
        ...shared,
        dutyPosition: 'MP',
        crewSeat: 'right',
        // The sortie's other part has day time, so its weather is guessed to be by day.
        tenths: { day: 5, night: 4, nvs: 4, weather: 5 },
      },
    ];
  });

/** Prints each page again on new paper, at each of `places` in turn. */
async function reprinted(bytes, paper, ...places) {
  const pdf = await PDFDocument.create();
  const source = await PDFDocument.load(bytes);
  (await pdf.embedPages(source.getPages())).forEach((page, index) => {
    if (index % places.length === 0) pdf.addPage(paper);
    pdf
      .getPages()
      .at(-1)
      .drawPage(page, places[index % places.length]);
  });
  return pdf.save();
}

async function joined(...parts) {
  const pdf = await PDFDocument.create();
  for (const [bytes, pages = [0, 1]] of parts) {
    for (const page of await pdf.copyPages(await PDFDocument.load(bytes), pages)) pdf.addPage(page);
  }
  return pdf.save();
}

/** The filled form with its fields renamed, as tools that join PDFs do. */
async function renamed(rename) {
  const pdf = await PDFDocument.load(await formPdf([fullForm]));
  pdf
    .getForm()
    .getFields()
    .forEach((field, index) => field.acroField.setPartialName(rename(field.getName(), index)));
  return pdf.save({ updateFieldAppearances: false });
}

const scaled = (scale, x, y) => ({ xScale: scale, yScale: scale, x, y });
const printed = (style) => formPdf([fullForm], { printed: true, ...style });

test.each([
  ['filled in', () => formPdf([fullForm])],
  ['with the paths of its fields dropped', () => renamed((name) => name.split('.').at(-1))],
  ['with other names for its fields', () => renamed((_, index) => `Text${index}`)],
  ['printed', () => printed()],
  ['printed so large that boxes run together', () => printed({ fontSize: 11, alignment: 0.5 })],
  ['printed large and flush left', () => printed({ fontSize: 11 })],
  ['printed flush right', () => printed({ fontSize: 10, alignment: 1 })],
  ['shifted and shrunk', async () => reprinted(await printed(), [595, 842], scaled(0.82, 61, 97))],
  [
    'squeezed',
    async () => reprinted(await printed(), [612, 792], { xScale: 0.95, yScale: 0.8, x: -9, y: 20 }),
  ],
  [
    'turned',
    async () => reprinted(await printed(), [792, 612], { x: 792, y: 0, rotate: degrees(90) }),
  ],
  [
    'two to a sheet',
    async () => reprinted(await printed(), [792, 612], scaled(0.62, 5, 50), scaled(0.62, 400, 50)),
  ],
])('a full form, %s, gives each crew member their own flights', async (_, make) => {
  const bytes = await make();
  const { crewMembers, rows } = await previewOf(bytes, NAMES[0]);
  expect(crewMembers).toEqual(NAMES);
  expect(rows.map((row) => Boolean(row.hoist))).toEqual([false, false, true, true, false, false]);
  for (const line of [0, 2, 5])
    expect(await flightsOf(bytes, NAMES[line])).toMatchObject(flightsOfLine(line));
});

describe('many forms in one file', () => {
  const formOn = (day) => ({
    date: `${day} OCT 25`,
    serial: `13206${day}`,
    flights: [1, 2, 3].map((hours) => ({ crew: [['REYES M', `PC D ${hours}`]] })),
  });
  const daysOf = async (bytes) =>
    (await previewOf(bytes)).rows.map((row) => row.flight?.date.slice(-2) ?? row.reason);

  test('each keep their own date, filled or printed', async () => {
    const bytes = await joined(
      [await formPdf([formOn(11)])],
      [await formPdf([formOn(12)], { printed: true })],
      [await formPdf([formOn(13)])],
    );
    expect((await daysOf(bytes)).join()).toBe('11,11,11,12,12,12,13,13,13');
  });

  test('never lend a date to a back page whose front is missing or scanned', async () => {
    const [first, second] = [await formPdf([formOn(11)]), await formPdf([formOn(12)])];
    const [orphan, scan] = [
      expect.stringContaining('back of a form'),
      expect.stringContaining('scan'),
    ];
    expect(await daysOf(await joined([first], [second, [1]]))).toEqual(['11', '11', '11', orphan]);
    expect(
      await daysOf(await joined([first, [0]], [sample('form-scanned.pdf'), [0]], [second, [1]])),
    ).toEqual(['11', scan, orphan]);
  });

  test('warn when one of them is there twice', async () => {
    const { rows } = await previewOf(await formPdf([formOn(11), formOn(11)]));
    expect(rows[3].warnings).toEqual([
      expect.stringContaining('Page 1, flight 1 has the same date'),
    ]);
  });
});

async function memo(options) {
  const pdf = new PdfKit(options).text('NAME RANK PID of everyone on leave');
  pdf.end();
  return Buffer.concat(await pdf.toArray());
}

async function withOneByteChanged() {
  const bytes = Buffer.from(await printed());
  bytes[bytes.indexOf('endstream') - 200] ^= 1;
  return bytes;
}

async function oversizedPage(layers = 1) {
  const pdf = await PDFDocument.create();
  const Filter = Array(layers).fill('FlateDecode');
  const packed = Filter.reduce(
    (bytes) => deflateSync(bytes, { level: 1 }),
    Buffer.alloc(101 * 2 ** 20),
  );
  pdf.addPage().node.addContentStream(pdf.context.register(pdf.context.stream(packed, { Filter })));
  return pdf.save();
}

test.each([0, 0x55])(
  'a locked form with 4 KB of it overwritten by %i is never read short',
  async (byte) => {
    const whole = await flightsOf(sample('form-locked.pdf'), 'REYES M');
    for (const share of [0.3, 0.5, 0.7]) {
      const bytes = sample('form-locked.pdf');
      const start = Math.floor(bytes.length * share);
      expect([whole, expect.stringContaining('damaged')]).toContainEqual(
        await flightsOf(bytes.fill(byte, start, start + 4096), 'REYES M'),
      );
    }
  },
);

async function blankPages(count) {
  const pdf = await PDFDocument.create();
  for (let page = 0; page < count; page++) pdf.addPage();
  return pdf.save();
}

test.each([
  ['a password', () => memo({ userPassword: 'secret' }), 'password'],
  ['some other PDF', () => memo(), 'not a DA Form 2408-12'],
  ['a blank form', () => formPdf([{ date: '', serial: '', model: '', flights: [] }]), 'blank'],
  ['a blank form, printed', () => formPdf([{ date: '', flights: [] }], { printed: true }), 'blank'],
  [
    'a form with only LAST ENTRY',
    () => formPdf([{ date: '', flights: [{ crew: [['LAST ENTRY']] }] }]),
    'blank',
  ],
  ['a cut-off file', () => sample('form-filled.pdf').subarray(0, 300_000), 'cut off'],
  ['a damaged page', withOneByteChanged, 'damaged'],
  ['a page that unpacks past the cap', oversizedPage, 'more than 100 MB'],
  ['one that is packed twice over', () => oversizedPage(2), 'more than 100 MB'],
  ['1,001 pages', () => blankPages(1001), '1,000 pages'],
])('%s is refused with its cause', async (_, make, cause) => {
  expect(await flightsOf(await make())).toContain(cause);
});
