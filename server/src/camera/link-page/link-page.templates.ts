import { compilePage } from './page-layout.js';

const APP_URL = 'yardlapse://camera';

const FIELD_ERROR_ATTRIBUTES = '{{#if error}}aria-invalid="true" aria-describedby="error"{{/if}}';
const FIELD_ERROR = '{{#if error}}<p class="error" id="error" role="alert">{{error}}</p>{{/if}}';

interface FormContext {
  email?: string;
  error?: string;
}

// The forms have no `action`, so they post to the page's own URL with Ring's `nonce` and `time`.

export const renderEmailPage =
  compilePage<FormContext>(`{{#> layout title="Connect your Ring cameras"}}
  <p>Enter the email address you use for Yardlapse and we’ll send you a sign-in code.</p>
  <form method="post">
    <label for="email">Email address</label>
    <input id="email" name="email" type="email" value="{{email}}" autocomplete="email"
      autocapitalize="none" required ${FIELD_ERROR_ATTRIBUTES}>
    ${FIELD_ERROR}
    <button class="button" name="step" value="send-code">Send code</button>
  </form>
  <a class="button tertiary" href="${APP_URL}">Cancel</a>
{{/layout}}`);

export const renderConfirmationPage =
  compilePage<FormContext>(`{{#> layout title="Check your email"}}
  <p>We’ve sent a six-digit code to <strong>{{email}}</strong>.</p>
  <form method="post">
    <input type="hidden" name="email" value="{{email}}">
    <label for="code">Sign-in code</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required
      ${FIELD_ERROR_ATTRIBUTES}>
    ${FIELD_ERROR}
    <p class="note">
      Connecting lets this Yardlapse account fetch still pictures from the cameras you chose in Ring.
      It replaces any other Ring account. Only continue if you started this yourself.
    </p>
    <button class="button" name="step" value="confirm">Confirm and connect</button>
    <button class="button secondary" name="step" value="send-code" formnovalidate>Send a new code</button>
    <button class="button tertiary" name="step" value="edit-email" formnovalidate>Use another address</button>
  </form>
{{/layout}}`);

export const renderConnectedPage = compilePage<{
  email: string;
}>(`{{#> layout title="Ring is connected"}}
  <p>Your cameras are now available to <strong>{{email}}</strong>.</p>
  <p class="note">Go back to the app to choose which zone each camera photographs, and when.</p>
  <a class="button" href="${APP_URL}">Open Yardlapse</a>
{{/layout}}`);

export const renderExpiredPage = compilePage(`{{#> layout title="This link has expired"}}
  <p>A link from Ring works once, for ten minutes. If your cameras aren’t in the app yet, connect Ring again from there.</p>
  <a class="button" href="${APP_URL}">Open Yardlapse</a>
{{/layout}}`);

export const renderNotConfiguredPage = compilePage(`{{#> layout title="Cameras aren’t set up"}}
  <p>This Yardlapse server can’t connect to Ring. You can still add photos with your phone.</p>
  <a class="button" href="${APP_URL}">Open Yardlapse</a>
{{/layout}}`);
