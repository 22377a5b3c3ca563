import Handlebars from 'handlebars';

interface MockRingPageContext {
  email: string;
  message?: string;
}

export const renderMockRingPage = Handlebars.compile<MockRingPageContext>(`<!doctype html>
<html lang="en-GB">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Mock Ring</title>
  <style>
    :root { color-scheme: light dark; }
    body { max-width: 26rem; margin: 0 auto; padding: .5rem 1.25rem 2rem; font: 1rem/1.5 system-ui, sans-serif; }
    h1 { font-size: 1.625rem; line-height: 1.25; }
    h2 { margin: 2rem 0 0; font-size: 1.125rem; }
    label { font-weight: 600; }
    input, button {
      box-sizing: border-box; width: 100%; margin: .375rem 0; padding: .75rem 1rem;
      border: 1px solid #888; border-radius: .75rem; background: none; color: inherit; font: inherit;
    }
    button:active { opacity: .75; }
    .primary { border-color: #1565c0; background: #1565c0; color: #fff; font-weight: 600; }
    .note { padding: .75rem 1rem; border-radius: .75rem; background: #1565c033; }
  </style>
  <p class="note" role="status">
    {{#if message}}{{message}}{{else}}Mock Ring, for development. Nothing is sent to Ring.{{/if}}
  </p>
  <h1>Let Yardlapse use your cameras?</h1>
  <p>The test login’s user is <strong>gardener@example.com</strong>, and any sign-in code passes.</p>
  <form method="post">
    <label>Email address <input name="email" type="email" value="{{email}}" required></label>
    <input type="hidden" name="step" value="confirm">
    <button class="primary" formaction="/mock-ring/allow-and-sign-in">Allow and sign in</button>
    <button formaction="/mock-ring/allow">Allow, then show the sign-in steps</button>
    <h2>After connecting</h2>
    <button formaction="/mock-ring/capture">Run today’s capture now</button>
    <button formaction="/mock-ring/revoke">Revoke the tokens</button>
    <button formaction="/mock-ring/remove">Remove Yardlapse from Ring</button>
  </form>
</html>`);
