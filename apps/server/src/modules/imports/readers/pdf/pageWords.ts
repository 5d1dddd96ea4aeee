import type { PDFPageProxy } from 'pdfjs-dist';

type PageText = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type TextItem = Extract<PageText['items'][number], { str: string }>;

/** A run of letters or of other signs. `x` runs along the text and `y` up from it, however the page is turned. */
export type Word = { text: string; x: number; middle: number; y: number; joinsPrevious: boolean };

const angleOf = ({ transform: [a, b] }: TextItem) => Math.round(Math.atan2(b, a) * 1000) / 1000;

function commonestAngle(items: readonly TextItem[]): number {
  return items.map(angleOf).sort((a, b) => a - b)[items.length >> 1] ?? 0;
}

/** Rough widths in ems, enough to tell which box each part of a merged run was printed in. */
function widthOf(text: string): number {
  let width = 0;
  for (const sign of text) width += '.,:I'.includes(sign) ? 0.28 : sign < 'A' ? 0.52 : 0.7;
  return width;
}

/** The page's words. PDF text comes in runs, and neighbouring boxes can share one. */
export function wordsOf(allItems: readonly TextItem[]): Word[] {
  const items = allItems.filter((item) => item.str.trim() !== '');
  const angle = commonestAngle(items);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];

  // Text at another angle is a stamp or a watermark.
  return items
    .filter((item) => Math.cos(angleOf(item) - angle) > 0.999)
    .flatMap(({ str, width, transform: [, , , , pageX, pageY] }) => {
      const pointsPerEm = width / widthOf(str);
      const y = pageY * cos - pageX * sin;
      let end = pageX * cos + pageY * sin;
      return [...str.matchAll(/(\s*)(\p{L}+|[^\p{L}\s]+)/gu)].map(
        ([, gap = '', text = ''], index) => {
          const x = end + widthOf(gap) * pointsPerEm;
          end = x + widthOf(text) * pointsPerEm;
          return { text, x, middle: (x + end) / 2, y, joinsPrevious: index > 0 && gap === '' };
        },
      );
    });
}

/** A field's value, placed about where its baseline would be printed. */
export function wordInBox(
  text: string,
  [left, bottom, right, top]: [number, number, number, number],
): Word {
  return {
    text,
    x: left,
    middle: (left + right) / 2,
    y: bottom + (top - bottom) / 3,
    joinsPrevious: false,
  };
}
