import type { Locator, Page } from '@playwright/test';

/** The steps that many tests share. Screens under the visible one stay mounted but hidden. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getPhotoCells() {
    return this.getButton(/^Photo from/);
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).first().click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name: new RegExp(name) }).click();
  }

  async navigateBack() {
    await this.page.getByLabel(/back$/i).filter({ visible: true }).click();
  }

  async signIn() {
    await this.page.goto('/');
    await this.pressButton('Sign in');
    await this.getButton('Add zone').waitFor();
  }

  async openZone(name = 'Backyard') {
    await this.pressButton(new RegExp(`^${name},`));
  }

  async signInToZone(name?: string) {
    await this.signIn();
    await this.openZone(name);
  }

  async capturePhoto() {
    await this.pressButton('Add photo');
    await this.pressButton('Take a photo');
    // In a browser, the camera reports that it is ready before it has a frame.
    await this.page.waitForFunction(
      () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
    );
    await this.pressButton('Take photo');
    await this.getButton('Identify plant').waitFor();
  }

  async importFiles(files) {
    await this.pressButton('Add photo');
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton('Choose from library');
    await (await fileChooser).setFiles(files);
  }

  /** The browser's substitute for the phone's library is a download. Returns the file's path. */
  async saveToLibrary(buttonName: string) {
    const download = this.page.waitForEvent('download', { timeout: 120_000 });
    await this.pressButton(buttonName);
    return (await download).path();
  }

  /** The points are fractions of the element. */
  async dragWithin(element: Locator, from: [number, number], to: [number, number]) {
    const { x, y, width, height } = await element.boundingBox();
    await this.page.mouse.move(x + from[0] * width, y + from[1] * height);
    await this.page.mouse.down();
    await this.page.mouse.move(x + to[0] * width, y + to[1] * height, { steps: 8 });
    await this.page.mouse.up();
  }

  /** A phone has the app's code without a network; a browser must still fetch it. */
  async restartOffline() {
    await this.page.addInitScript(() =>
      Object.defineProperty(navigator, 'onLine', { value: false }),
    );
    await this.page.route('**/*', (route) =>
      route.request().headers().authorization ? route.abort() : route.fallback(),
    );
    await this.page.goto('/');
  }
}
