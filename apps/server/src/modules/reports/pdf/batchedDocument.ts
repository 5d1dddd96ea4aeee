import PDFDocument from 'pdfkit';

import type { Face } from './fonts';

const rounded = (points: number) => Math.round(points * 100) / 100;

/** PDFKit, spared the two things that it is slow at in a table of 60,000 cells. */
export class BatchedDocument extends PDFDocument {
  private operators: string[] = [];
  private readonly facesOnPage = new Set<Face>();
  /** The operators that draw a line of text at the page's corner, by face, size and text. */
  private readonly setLines: Record<Face, Map<number, Map<string, string>>> = {
    regular: new Map(),
    bold: new Map(),
  };

  /** Holds a page's operators until its end. PDFKit makes a buffer for each that it is given apart. */
  override addContent(operator: string): this {
    this.operators.push(operator);
    return this;
  }

  /** Sets a text once, and moves it to each place where it stands. */
  placeLine(text: string, face: Face, size: number, x: number, y: number): void {
    const known = this.setLines[face].get(size) ?? new Map<string, string>();
    // Setting text in a face is also what lists that face among the page's fonts.
    let line = this.facesOnPage.has(face) ? known.get(text) : undefined;
    if (line === undefined) {
      const start = this.operators.length;
      this.font(face, size).text(text, 0, 0, { lineBreak: false });
      line = this.operators.splice(start).join(' ');
      this.setLines[face].set(size, known.set(text, line));
      this.facesOnPage.add(face);
    }
    this.addContent(`q 1 0 0 1 ${rounded(x)} ${rounded(y)} cm ${line} Q`);
  }

  endPage(): void {
    super.addContent(Buffer.from(this.operators.splice(0).join('\n'), 'latin1'));
    this.facesOnPage.clear();
  }
}
