import { formatCount, IMPORT_LIMITS, type ImportEntry } from '@rotorbook/domain';
import { getDocument, VerbosityLevel, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { filledBlocks, type FormField } from './filledForm.reader';
import { formEntries, type FormPage } from './formEntries';
import { wordsOf } from './pageWords';
import { printedBlocks } from './printedForm.reader';
import { UnreadableFile } from './unreadable';

type Annotation = { fieldName?: string; fieldValue?: string | string[] | null };

/** pdf.js fills these from XFA data too. A list box gives an array. */
function fieldsOf(annotations: readonly Annotation[]): FormField[] {
  return annotations.map(({ fieldName = '', fieldValue }) => ({
    name: fieldName,
    value: [fieldValue].flat().join(' ').trim(),
  }));
}

async function readPage(page: PDFPageProxy): Promise<FormPage> {
  const number = page.pageNumber;
  const fields = fieldsOf(await page.getAnnotations());
  const filled = filledBlocks(fields);
  if (filled.length > 0 && fields.some((field) => field.value))
    return { number, hasText: true, blocks: filled };

  const words = wordsOf((await page.getTextContent()).items.filter((item) => 'str' in item));
  const printed = printedBlocks(words);
  return {
    number,
    hasText: words.length + filled.length > 0,
    blocks: printed.length > 0 ? printed : filled,
  };
}

export async function readPdf(bytes: Buffer): Promise<ImportEntry[]> {
  // pdf.js would read what is left of a cut-off file as if it were all.
  if (bytes.lastIndexOf('%%EOF') <= bytes.lastIndexOf(' obj')) {
    throw new UnreadableFile('This PDF is cut off before its end. Download or save it again.');
  }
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
      pages.push(await readPage(await document.getPage(number)));
    }
    return formEntries(pages);
  } catch (error) {
    if (!(error instanceof Error) || error.name !== 'PasswordException') throw error;
    throw new UnreadableFile(
      'This PDF needs a password. Open it, print it to a new PDF, and pick that one.',
    );
  } finally {
    await loading.destroy();
  }
}
