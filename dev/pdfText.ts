import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each page of a PDF as its lines of text, read from the top down and from left to right. */
export async function pdfPages(bytes: Uint8Array): Promise<string[][]> {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages: string[][] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const words = items
      .flatMap((item) => ('str' in item && item.str.trim() ? item : []))
      .map(({ str, transform }) => ({ str, x: transform[4], y: Math.round(transform[5]) }))
      .sort((a, b) => b.y - a.y || a.x - b.x);
    const lines = new Map<number, string[]>();
    for (const { str, y } of words) lines.set(y, [...(lines.get(y) ?? []), str]);
    pages.push([...lines.values()].map((line) => line.join(' ')));
  }
  await pdf.destroy();
  return pages;
}
