import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createDeflate, deflateSync } from 'node:zlib';

import { PDFDocument, PDFName } from 'pdf-lib';

/** A few kilobytes whose one page unpacks to a gigabyte. */
export async function twiceDeflatedPdf(): Promise<File> {
  const spaces = Array<Buffer>(1024).fill(Buffer.alloc(2 ** 20, ' '));
  const packed = deflateSync(await buffer(Readable.from(spaces).pipe(createDeflate({ level: 1 }))));
  const pdf = await PDFDocument.create();
  const stream = pdf.context.stream(packed, { Filter: ['FlateDecode', 'FlateDecode'] });
  pdf.addPage().node.set(PDFName.of('Contents'), pdf.context.register(stream));
  return new File([Buffer.from(await pdf.save())], 'form.pdf');
}
