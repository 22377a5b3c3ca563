import { test as baseTest, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { AppDriver } from './AppDriver';
import { GardenApi } from './GardenApi';

interface Fixtures {
  email: string;
  api: GardenApi;
  app: AppDriver;
  /** The text of each confirmation; all are accepted. */
  confirmations: string[];
}

export const test = baseTest.extend<Fixtures>({
  // Each test has its own user: the test login signs in as the address in the request.
  email: async ({ context }, provide) => {
    const email = `${randomUUID()}@example.com`;
    await context.route('**/auth/session', (route) =>
      route.continue(
        route.request().method() === 'POST'
          ? { postData: { email, ...route.request().postDataJSON() } }
          : {},
      ),
    );
    await provide(email);
  },

  api: async ({ request, email }, provide) => provide(await GardenApi.signIn(request, email)),

  confirmations: [
    async ({ page }, provide) => {
      const messages: string[] = [];
      page.on('dialog', (dialog) => {
        messages.push(dialog.message());
        void dialog.accept();
      });
      await provide(messages);
    },
    { auto: true },
  ],

  app: async ({ page, email: _email }, provide) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await provide(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
