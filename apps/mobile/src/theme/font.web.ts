import accented from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

export const fontFamily: string | undefined = 'Inter, system-ui, sans-serif';

function addFace(url: string, unicodeRange?: string): FontFace {
  const face = new FontFace('Inter', `url("${url}")`, {
    weight: '100 900',
    display: 'swap',
    unicodeRange,
  });
  document.fonts.add(face);
  return face;
}

addFace(accented, 'U+100-2FF, U+1E00-1EFF');

// Asked for now, so that it is there for the first text. Without it the system's font stands in.
addFace(latin)
  .load()
  .catch(() => undefined);
