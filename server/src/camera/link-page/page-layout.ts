import Handlebars from 'handlebars';

/**
 * Replaces the API's default policy: no scripts, and no `upgrade-insecure-requests`, because a form
 * posts to the address that served it.
 */
export const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'",
};

const STYLES = `
  :root {
    color-scheme: light dark;
    --primary: #2e7d32; --on-primary: #fff; --tint: #e8f5e9; --on-tint: #1b5e20; --background: #fff;
    --text: #333; --secondary-text: #666; --border: #8a8f98; --error: #d32f2f;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --primary: #4caf50; --on-primary: #0b1f0c; --tint: #1f2e1f; --on-tint: #a5d6a7; --background: #121212;
      --text: #fff; --secondary-text: #a0a0a0; --border: #757575; --error: #ef5350;
    }
  }
  * { box-sizing: border-box; }
  body {
    max-width: 28rem; margin: 0 auto; padding: 1.5rem 1.25rem 2.5rem; overflow-wrap: anywhere;
    background: var(--background); color: var(--text); font: 1rem/1.5 system-ui, sans-serif;
  }
  header { display: flex; align-items: center; gap: .625rem; color: var(--primary); font-size: 1.25rem; font-weight: 700; }
  header svg { width: 2.5rem; padding: .5rem; border-radius: .75rem; background: var(--primary); color: var(--on-primary); }
  h1 { margin: 2rem 0 .5rem; font-size: 1.625rem; line-height: 1.25; }
  p { margin: 0 0 1rem; color: var(--secondary-text); }
  strong { color: var(--text); }
  label { display: block; margin: 1.5rem 0 .375rem; font-weight: 600; }
  input, .button { display: block; width: 100%; min-height: 3.125rem; padding: .75rem 1rem; border-radius: .75rem; font: inherit; }
  input { border: 1px solid var(--border); background: none; color: inherit; }
  input[aria-invalid] { border-color: var(--error); }
  :focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
  .button {
    margin-top: .75rem; border: 0; background: var(--primary); color: var(--on-primary);
    font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
  }
  .button:active { opacity: .75; }
  .secondary { background: var(--tint); color: var(--on-tint); }
  .tertiary { background: none; color: var(--primary); }
  .note { margin: 1.25rem 0; padding: 1rem; border-radius: .75rem; background: var(--tint); color: var(--text); }
  .error { margin: .5rem 0 0; color: var(--error); }
`;

const LAYOUT = `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{title}} · Yardlapse</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 24 24" fill="currentColor" aria-hidden="true">
        <path d="M11 22v-6C5 16 2 13 2 7c5 0 8 2 9.4 5C12 6 15 3 22 3c0 7-3 10.5-9 11v8z"/>
      </svg>
      Yardlapse
    </header>
    <main>
      <h1>{{title}}</h1>
      {{> @partial-block}}
    </main>
  </body>
</html>`;

const handlebars = Handlebars.create();
handlebars.registerPartial('layout', LAYOUT);

/** `source` wraps its content in `{{#> layout title="..."}}`. Handlebars escapes every value. */
export function compilePage<Context = void>(source: string): (context: Context) => string {
  return handlebars.compile<Context>(source);
}
