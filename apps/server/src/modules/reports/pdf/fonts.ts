import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font } from 'fontkit';

const FILES = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};

export type Face = keyof typeof FILES;

const FIGURE = /^[\d.,]+\s*$/;
const MISSING_CHARACTER = '□';

// Parsing a font takes longer than drawing a short report, so a worker does it once.
const opened: Partial<Record<Face, Font>> = {};

function open(face: Face): Font {
  const font = create(readFileSync(createRequire(import.meta.url).resolve(FILES[face]))) as Font;
  // PDFKit stops caching words when it is handed features, so the font applies them itself:
  // figures line up in columns, and Inter does not turn a typed "1x2" or "->" into a symbol.
  const layout = (word: string) => font.layout(word, { tnum: FIGURE.test(word), calt: false });
  return Object.assign(Object.create(font), { layout });
}

export function fontOf(face: Face): Font {
  return (opened[face] ??= open(face));
}

/** One line of text in which whatever the font lacks, such as an emoji, is an empty box. */
export function printable(text: string): string {
  return text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[^ -~]/gu, (character) => {
      if (/\p{Default_Ignorable_Code_Point}/u.test(character)) return '';
      const known = fontOf('regular').hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
      return known ? character : MISSING_CHARACTER;
    });
}
