import { expect, test } from '../support/fixtures';
import { getServerUrl } from '../support/servers';

test('check 1: a new account starts with the empty state', async ({ app }) => {
  await app.signIn();

  await expect(app.getButton('Create your first zone')).toBeVisible();
});

test('Retry signs in after the server was unreachable', async ({ app, page }) => {
  await page.route('**/auth/session', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await app.pressButton('Sign in');
  await expect(page.getByRole('alert')).toContainText("Can't reach Yardlapse");

  await app.pressButton('Retry');

  await expect(app.getButton('Create your first zone')).toBeVisible();
});

test('a revoked session returns to Sign-in', async ({ app, api, page }) => {
  await app.signIn();
  await api.sendRequest('DELETE', '/me');

  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('deleting the account leaves an empty garden for the next sign-in', async ({ app, api }) => {
  await api.createZone();
  await app.signIn();
  await app.openTab('Settings');

  await app.pressButton('Delete account');
  await app.pressButton('Sign in');

  await expect(app.getButton('Create your first zone')).toBeVisible();
});

test('imperial units apply to the typical weather', async ({ app, api, page }) => {
  await api.createPlant(await api.createZone({ lat: 51.5, lon: -0.12 }));
  await app.signIn();
  await app.openTab('Settings');

  await page.getByRole('radio', { name: /Imperial/ }).click();
  await app.openTab('Zones');
  await app.openZone();
  await app.openTab('Plants');
  await app.pressButton(/^Tomato/);

  await expect(page.getByLabel(/^Days: \d+\s°F$/)).toBeVisible();
});

test.describe('with the production sign-in', () => {
  test.use({ baseURL: getServerUrl('emailSignIn') });

  test('an emailed code signs in after a mistyped one', async ({ app, page, request, email }) => {
    await page.goto('/');
    await app.pressButton('Sign in');
    await page.getByLabel('Email address').fill(email.toUpperCase());
    await app.pressButton('Send code');
    await page.getByLabel('Sign-in code').waitFor();
    const code = await (await request.get(`/mock-smtp/codes/${email}`)).json();
    await page.getByLabel('Sign-in code').fill(code.slice(0, 5) + ((Number(code[5]) + 1) % 10));
    await app.pressButton('Continue');
    await expect(page.getByRole('alert')).toContainText("That code isn't right");

    await page.getByLabel('Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await app.pressButton('Continue');

    await expect(app.getButton('Create your first zone')).toBeVisible();
  });
});
