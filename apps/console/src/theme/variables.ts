import {
  corners,
  elevation,
  palettes,
  type Scheme,
  seriesColors,
  space,
  statusFills,
  statusSwatches,
  TOUCH_TARGET,
  typeScale,
} from '@rotorbook/theme';

const FONTS = "'Inter Variable', system-ui, sans-serif";

// Text is sized in rem, so that it follows the browser's text size.
const rem = (pixels: number) => `${pixels / 16}rem`;
const px = (pixels: number) => `${pixels}px`;
const kebab = (name: string) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

/** One declaration for each token, with the token's name in place of the pattern's `*`. */
function declare<Value>(
  pattern: string,
  tokens: Record<string, Value> | ArrayLike<Value>,
  write: (value: Value) => string = String,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${pattern.replace('*', kebab(name))}: ${write(value)};`)
    .join('');
}

function colorsOf(scheme: Scheme): string {
  return [
    `color-scheme: ${scheme};`,
    declare('*', palettes[scheme]),
    declare('*-text', statusSwatches[scheme], (swatch) => swatch.text),
    declare('*-tint', statusSwatches[scheme], (swatch) => swatch.tint),
    declare('*-fill', statusFills[scheme]),
    declare('series-*', seriesColors[scheme]),
  ].join('');
}

function measures(): string {
  return [
    `--touch: ${px(TOUCH_TARGET)};`,
    declare('*-on-hero', statusSwatches.dark, (swatch) => swatch.text),
    declare('space-*', space, px),
    declare('corner-*', corners, px),
    declare('shadow-*', elevation),
    declare(
      'type-*',
      typeScale,
      (step) => `${rem(step.fontSize)}/${rem(step.lineHeight)} ${FONTS}`,
    ),
  ].join('');
}

/** Gives the page the design tokens as CSS variables. Paper is always light. */
export function installThemeVariables(): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    :root { ${measures()} ${colorsOf('light')} }
    @media screen { :root[data-theme='dark'] { ${colorsOf('dark')} } }
    @media screen and (prefers-color-scheme: dark) {
      :root[data-theme='system'] { ${colorsOf('dark')} }
    }
  `);
  document.adoptedStyleSheets = [sheet];
}
