import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font, type GlyphRun } from 'fontkit';

const FILES = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};

export type Face = keyof typeof FILES;

const FIGURE = /^[\d.,]+ *$/;
const PLAIN = /^[!-~]+( [!-~]+)*$/;
const MISSING_CHARACTER = '□';
const WORDS_KEPT = 2000;

// Parsing a font takes longer than drawing a short report, so a worker does it once.
const opened: Partial<Record<Face, Font>> = {};

/** Joins shaped runs into a new one. PDFKit scales its positions in place, and then reads its width. */
class JoinedRun {
  readonly glyphs: GlyphRun['glyphs'] = [];
  readonly positions: GlyphRun['positions'] = [];

  constructor(parts: readonly GlyphRun[]) {
    for (const { glyphs, positions } of parts) {
      this.glyphs.push(...glyphs);
      for (const { xAdvance, yAdvance, xOffset, yOffset } of positions) {
        this.positions.push({ xAdvance, yAdvance, xOffset, yOffset });
      }
    }
  }

  get advanceWidth(): number {
    return this.positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
  }
}

function open(face: Face): Font {
  const font = create(readFileSync(createRequire(import.meta.url).resolve(FILES[face]))) as Font;
  // Tabular digits are not kerned, so each is shaped once and a figure is put together from them.
  const signs = new Map([...'0123456789., '].map((sign) => [sign, font.layout(sign, ['tnum'])]));
  // Shaping is half the work of a short report, and most of its words were in the last one.
  const words = new Map<string, GlyphRun>();
  function shaped(word: string): GlyphRun[] {
    if (FIGURE.test(word)) return [...word].flatMap((sign) => signs.get(sign) ?? []);
    if (words.size === WORDS_KEPT) words.clear();
    const run = words.get(word) ?? font.layout(word, { calt: false });
    words.set(word, run);
    return [run];
  }
  // PDFKit stops caching words when it is handed features, so the font applies them itself:
  // figures line up in columns, and Inter does not turn a typed "1x2" or "->" into a symbol.
  const layout = (word: string) => new JoinedRun(shaped(word));
  return Object.assign(Object.create(font), { layout });
}

export function fontOf(face: Face): Font {
  return (opened[face] ??= open(face));
}

/** One line of text in which whatever the font lacks, such as an emoji, is an empty box. */
export function printable(text: string): string {
  if (PLAIN.test(text)) return text;
  return text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[^ -~]/gu, (character) => {
      if (/\p{Default_Ignorable_Code_Point}/u.test(character)) return '';
      const known = fontOf('regular').hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
      return known ? character : MISSING_CHARACTER;
    });
}
