import { corners, palettes, type Palette } from '@rotorbook/theme';
import type { FastifyReply } from 'fastify';
import { html } from 'ghtml';

const variables = (palette: Palette) =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');

const styles = `
  :root { ${variables(palettes.light)} color-scheme: light dark; }
  @media (prefers-color-scheme: dark) { :root { ${variables(palettes.dark)} } }
  body { margin: 0; background: var(--page); color: var(--text); font: 15px/22px system-ui, sans-serif; }
  header { padding: 16px; text-align: center; font-size: 17px; font-weight: 700;
    color: var(--onHero); background: var(--hero); }
  main { display: grid; gap: 12px; max-width: 560px; margin: auto; padding: 36px 16px; }
  section, form { display: grid; gap: 12px; padding: 16px; background: var(--card);
    border: 1px solid var(--hairline); border-radius: ${corners.card}px; }
  h1, h2, p, pre { margin: 0; overflow-wrap: anywhere; }
  h1 { font-size: 26px; line-height: 32px; }
  h2 { font-size: 17px; }
  p { color: var(--textSecondary); }
  pre { font: inherit; white-space: pre-wrap; }
  a { color: var(--actionText); font-weight: 600; }
  section > a { padding: 11px 0; }
  button { min-height: 44px; border: 0; border-radius: ${corners.control}px; font: inherit;
    font-weight: 600; color: inherit; background: var(--well); cursor: pointer; }
  button:first-of-type { color: var(--onAction); background: var(--actionFill); }`;

/** A page that needs no script. `body` is markup: build it with ghtml's `html`, which escapes its values. */
export function sendPage(reply: FastifyReply, title: string, body: string) {
  return reply.type('text/html; charset=utf-8').send(
    html`<!doctype html>
      <html lang="en">
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        !${`<style>${styles}</style>`}
        <header>Rotorbook</header>
        <main>
          <h1>${title}</h1>
          !${body}
        </main>
      </html>`,
  );
}
