import { buffer } from 'node:stream/consumers';

import { palettes } from '@rotorbook/theme';

import { BatchedDocument } from './batchedDocument';
import { fontOf, printable, type Face } from './fonts';

export const INK = palettes.light;

/** The part of a US Letter page that content flows through, in points. */
const AREAS = {
  portrait: { left: 36, width: 540, right: 576, top: 64, bottom: 738 },
  landscape: { left: 36, width: 720, right: 756, top: 64, bottom: 558 },
};

export const PAGE = AREAS.portrait;

type Layout = keyof typeof AREAS;

export type TextStyle = {
  size: number;
  face?: Face;
  color?: string;
  /** Which part of the text stands at `x`. */
  align?: 'left' | 'centre' | 'right';
};

const SMALLEST_TYPE = 4.5;

type Drawing = (doc: BatchedDocument) => void;

/**
 * A PDF laid out from the top down. Nothing is drawn until `finish`, when the number of pages is
 * known: PDFKit's own page buffering takes hundreds of megabytes for a long career.
 */
export class Paper {
  readonly area: (typeof AREAS)[Layout];
  /** Where the next block starts on the current page. */
  y: number;
  private readonly layout: Layout;
  private page: Drawing[] = [];
  private readonly pages = [this.page];
  /** Saves setting the colour again for each cell of a row. */
  private textColor: string | null = null;
  /** Widths at size 1. A long log measures the same few hundred figures on every page. */
  private readonly widths: Record<Face, Map<string, number>> = {
    regular: new Map(),
    bold: new Map(),
  };
  private readonly doc: BatchedDocument;

  constructor(info: PDFKit.DocumentInfo, layout: Layout = 'portrait') {
    this.layout = layout;
    this.area = AREAS[layout];
    this.y = this.area.top;
    this.doc = new BatchedDocument({
      autoFirstPage: false,
      displayTitle: true,
      lang: 'en-US',
      info,
    });
    for (const face of ['regular', 'bold'] as const) {
      // PDFKit takes an opened font, though its typings list only paths and bytes.
      this.doc.registerFont(face, fontOf(face) as unknown as Buffer);
    }
  }

  draw(drawing: Drawing): void {
    this.page.push(drawing);
    this.textColor = null;
  }

  /** One line, with its top at `y`. */
  write(text: string, x: number, y: number, style: TextStyle): void {
    const { size, face = 'regular', color = INK.text, align = 'left' } = style;
    const line = printable(text);
    const left = align === 'left' ? x : x - this.widthOf(line, style) / (align === 'right' ? 1 : 2);
    if (color !== this.textColor) this.page.push((doc) => doc.fillColor(color));
    this.textColor = color;
    this.page.push((doc) => doc.placeLine(line, face, size, left, y));
  }

  widthOf(text: string, { face = 'regular', size }: TextStyle): number {
    const known = this.widths[face];
    let width = known.get(text);
    if (width === undefined) known.set(text, (width = this.doc.font(face, 1).widthOfString(text)));
    return width * size;
  }

  /** The style in smaller type, if that keeps every word of the text whole and legible. */
  shrunkToFit(text: string, width: number, style: TextStyle): TextStyle {
    if (this.widthOf(printable(text), style) <= width) return style;
    const words = printable(text).split(/ |(?<=\w{3}[-/])/);
    const widest = Math.max(...words.map((word) => this.widthOf(word, style)));
    const size = Math.floor((style.size * width * 20) / widest) / 20;
    return size < style.size && size >= SMALLEST_TYPE ? { ...style, size } : style;
  }

  /** A word that is wider than a line breaks after its hyphens and slashes, or else anywhere. */
  private piecesOf(word: string, width: number, style: TextStyle): string[] {
    const fits = (piece: string) => this.widthOf(piece.trimEnd(), style) <= width;
    if (fits(word)) return [word];
    return word.split(/(?<=[-/])/).flatMap((part) => (fits(part) ? part : [...part]));
  }

  /** Breaks text into lines at its spaces. */
  wrap(text: string, width: number, style: TextStyle): string[] {
    const whole = printable(text).trim();
    if (this.widthOf(whole, style) <= width) return [whole];
    const lines: string[] = [];
    let line = '';
    let used = 0;
    for (const word of whole.split(/(?<= )/)) {
      for (const piece of this.piecesOf(word, width, style)) {
        if (line !== '' && used + this.widthOf(piece.trimEnd(), style) > width) {
          lines.push(line.trimEnd());
          [line, used] = ['', 0];
        }
        line += piece;
        used += this.widthOf(piece, style);
      }
    }
    return [...lines, line];
  }

  horizontalLine(x: number, y: number, width: number, color = INK.hairline, weight = 0.5): void {
    this.draw((doc) => doc.rect(x, y - weight / 2, width, weight).fill(color));
  }

  fits(height: number): boolean {
    return this.y + height <= this.area.bottom;
  }

  private openPage(page: Drawing[]): void {
    this.page = page;
    this.textColor = null;
  }

  turnPage(): void {
    this.openPage([]);
    this.pages.push(this.page);
    this.y = this.area.top;
  }

  /** Turns the page unless a block of this height fits on it. */
  reserve(height: number): void {
    if (!this.fits(height)) this.turnPage();
  }

  /** `stamp` adds to each page in turn, counting from 1. */
  finish(stamp: (page: number, count: number) => void): Promise<Buffer> {
    this.pages.forEach((page, index) => {
      this.openPage(page);
      stamp(index + 1, this.pages.length);
      this.doc.addPage({ size: 'LETTER', layout: this.layout, margin: 0 });
      for (const drawing of page.splice(0)) drawing(this.doc);
      this.doc.endPage();
    });
    this.doc.end();
    return buffer(this.doc);
  }
}
