import { readFileSync } from 'node:fs';

import { aLogbook } from '@rotorbook/dev/sample/builders';
import { importChoicesSchema, previewImport } from '@rotorbook/domain';
import { strToU8, zipSync } from 'fflate';

import { jsonParts } from '../../src/modules/imports/json';
import { openFiles } from '../../src/modules/imports/preview.service';

export const sample = (name) => readFileSync(new URL(`cases/${name}`, import.meta.url));

const TODAY = '2027-01-07';

/** What a job makes of one file for an empty logbook: the preview, or `{refusal}`. */
export async function previewOf(content, crewMember, chosen = {}) {
  const choices = importChoicesSchema.parse(chosen);
  try {
    const opened = await openFiles({
      files: [{ name: 'file', bytes: Buffer.from(content) }],
      choices,
    });
    const preview = previewImport(opened, {
      crewMembers: crewMember ? [crewMember] : [],
      choices,
      logbook: aLogbook(),
      flights: [],
      revision: 0,
      today: TODAY,
      latestDay: TODAY,
      newId: () => crypto.randomUUID(),
    });
    return JSON.parse([...jsonParts(preview)].join(''));
  } catch (error) {
    if (error.name !== 'Refusal') throw error;
    return { refusal: error.message };
  }
}

/** The rows without what differs between two savings of one file. */
export async function flightsOf(content, crewMember) {
  const { rows, refusal } = await previewOf(content, crewMember);
  return (
    refusal ??
    rows.map(({ status, flight }) => ({
      status,
      ...flight,
      previewed: null,
      sortieId: Boolean(flight?.sortieId),
    }))
  );
}

const STYLES = { date: 1, time: 2, duration: 3, hhmm: 4, ddmmmyy: 5 };

function cellXml(cell, column, row) {
  const at = `${String.fromCharCode(65 + column)}${row + 1}`;
  if (cell === '') return '';
  if (typeof cell === 'string') return `<c r="${at}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${at}"><v>${cell}</v></c>`;
  if (cell.formula) return `<c r="${at}" t="str"><f>${cell.formula}</f><v></v></c>`;
  const [[style, days]] = Object.entries(cell);
  return `<c r="${at}" s="${STYLES[style]}"><v>${days}</v></c>`;
}

/** An xlsx file. A cell is text, a number, or a `{formula}` that gives no text, or a count of days under one of `STYLES`. */
export function workbookOf(sheets, { from1904 = false } = {}) {
  const each = (write) =>
    Object.keys(sheets)
      .map((name, index) => write(index + 1, name))
      .join('');
  const office = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    '[Content_Types].xml': '<Types/>',
    '_rels/.rels': `<Relationships><Relationship Id="w" Type="${office}/officeDocument" Target="xl/workbook.xml"/></Relationships>`,
    'xl/workbook.xml': `<workbook xmlns:r="${office}"><workbookPr date1904="${Number(from1904)}"/><sheets>${each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="r${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((id) => `<Relationship Id="r${id}" Type="${office}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}<Relationship Id="s" Type="${office}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="hhmm"/><numFmt numFmtId="165" formatCode="ddmmmyy"/></numFmts><cellXfs>${[0, 14, 20, 46, 164, 165].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`,
  };
  Object.values(sheets).forEach((rows, index) => {
    const xml = rows.map(
      (cells, row) =>
        `<row r="${row + 1}">${cells.map((cell, column) => cellXml(cell, column, row)).join('')}</row>`,
    );
    parts[`xl/worksheets/sheet${index + 1}.xml`] =
      `<worksheet><sheetData>${xml.join('')}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
