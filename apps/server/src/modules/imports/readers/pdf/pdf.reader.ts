import { formatCount, IMPORT_LIMITS, type ImportSource } from '@rotorbook/domain';
import { getDocument, VerbosityLevel, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { UnreadableFile } from '../unreadable';
import { filledBlocks } from './filledForm.reader';
import { formEntries, type FormPage } from './formEntries';
import { wordInBox, wordsOf } from './pageWords';
import { checkPdf, PDF_DAMAGED } from './pdfChecks';
import { printedBlocks } from './printedForm.reader';

type Annotation = {
  subtype: string;
  rect: [left: number, bottom: number, right: number, top: number];
  fieldName?: string;
  fieldValue?: string | string[] | null;
  contentsObj?: { str: string };
};

/** Fields, which pdf.js fills from XFA data too, and text boxes typed over the page. */
function fieldsOf(annotations: readonly Annotation[]) {
  return annotations.map(({ subtype, rect, fieldName = '', fieldValue, contentsObj }) => ({
    name: fieldName,
    value: [subtype === 'FreeText' ? contentsObj?.str : fieldValue].flat().join(' ').trim(),
    rect,
  }));
}

/** By field names where the page has the form's own, and otherwise by where things stand. */
async function readPage(page: PDFPageProxy, isLocked: boolean): Promise<FormPage> {
  const number = page.pageNumber;
  const fields = fieldsOf(await page.getAnnotations());
  const { blocks: named, lacksBoxes } = filledBlocks(fields);
  // A locked file's streams could not be checked, and pdf.js drops the fields of a damaged one.
  if (isLocked && lacksBoxes) throw new UnreadableFile(PDF_DAMAGED);
  if (named.some((block) => block.crew.some((line) => line.name)))
    return { number, hasText: true, blocks: named };

  const { items } = await page.getTextContent();
  const typed = fields
    .filter((field) => field.value)
    .map(({ value, rect }) => wordInBox(value, rect));
  const words = [...wordsOf(items.filter((item) => 'str' in item)), ...typed];
  const placed = printedBlocks(words);
  return {
    number,
    hasText: words.length + named.length > 0,
    blocks: placed.length > 0 ? placed : named,
  };
}

export async function readPdf(name: string, bytes: Buffer): Promise<ImportSource[]> {
  const { isLocked } = checkPdf(bytes);
  const loading = getDocument({
    data: new Uint8Array(bytes),
    verbosity: VerbosityLevel.ERRORS,
    isEvalSupported: false,
  });
  try {
    const document = await loading.promise;
    if (document.numPages > IMPORT_LIMITS.pages) {
      throw new UnreadableFile(
        `A PDF can have up to ${formatCount(IMPORT_LIMITS.pages)} pages. Split it and import each part.`,
      );
    }
    const pages: FormPage[] = [];
    for (let number = 1; number <= document.numPages; number++) {
      pages.push(await readPage(await document.getPage(number), isLocked));
    }
    return [{ name, kind: 'form', entries: formEntries(pages) }];
  } catch (error) {
    if (!(error instanceof Error) || error.name !== 'PasswordException') throw error;
    throw new UnreadableFile(
      'This PDF needs a password. Open it, print it to a new PDF, and pick that one.',
    );
  } finally {
    await loading.destroy();
  }
}
