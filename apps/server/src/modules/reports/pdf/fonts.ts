import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font } from 'fontkit';

const FILES = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};

export type Face = keyof typeof FILES;

const FIGURE = /^[\d.,]+ *$/;
const PLAIN = /^[!-~]+( [!-~]+)*$/;
const MISSING_CHARACTER = '□';

// Parsing a font takes longer than drawing a short report, so a worker does it once.
const opened: Partial<Record<Face, Font>> = {};

/** Tabular digits are not kerned, so each is shaped once and a figure is put together from them. */
function figureSetter(font: Font) {
  const runs = new Map([...'0123456789., '].map((sign) => [sign, font.layout(sign, ['tnum'])]));
  return (figure: string) => {
    const parts = [...figure].flatMap((sign) => runs.get(sign) ?? []);
    // PDFKit scales the positions in place, and then reads the width.
    const positions = parts.flatMap((run) => run.positions.map((position) => ({ ...position })));
    return {
      glyphs: parts.flatMap((run) => run.glyphs),
      positions,
      get advanceWidth() {
        return positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
      },
    };
  };
}

function open(face: Face): Font {
  const font = create(readFileSync(createRequire(import.meta.url).resolve(FILES[face]))) as Font;
  const setFigure = figureSetter(font);
  // PDFKit stops caching words when it is handed features, so the font applies them itself:
  // figures line up in columns, and Inter does not turn a typed "1x2" or "->" into a symbol.
  const layout = (word: string) =>
    FIGURE.test(word) ? setFigure(word) : font.layout(word, { calt: false });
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
