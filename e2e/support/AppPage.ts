import { expect } from '@playwright/test';

export const TODAY = '2026-12-30';

const CLOCK_OFFSET_MS = Date.parse(`${TODAY}T09:41:00Z`) - Date.now();

/** Drives the preview by role and accessible name. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  async launch(settings = {}) {
    await this.page.goto('/');
    await this.updateSettings({ clockOffsetMs: CLOCK_OFFSET_MS, ...settings });
    await this.restart();
  }

  async restart() {
    await this.page.reload();
    await expect(
      this.page.getByRole('heading', { name: 'Your flock' }),
    ).toBeVisible();
  }

  /** Restarts the app with timers that `page.clock.fastForward` controls. */
  async installFakeTimers() {
    await this.page.clock.install();
    await this.restart();
  }

  updateSettings(changes) {
    return this.page.evaluate(
      value => window.preview.updateSettings(value),
      changes,
    );
  }

  async loadDemoFlock(request?) {
    await this.page.evaluate(
      value => window.preview.loadDemoFlock(value),
      request,
    );
    await this.restart();
  }

  /** A string must match the whole name. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  get guideLine() {
    return this.page.getByTestId('guide-line').filter({ visible: true });
  }

  tap(name, role = 'button') {
    return this.getByRole(role, name).click();
  }

  fill(name, text) {
    return this.getByRole('textbox', name).fill(text);
  }

  /** Completes the open date picker. */
  async pickDate(date) {
    await this.page.getByLabel('Picker date').fill(date);
    await this.tap('OK');
  }

  /** Adds the first hen from an empty Flock and ends on her Hen Detail. */
  async addFirstHen(name) {
    await this.tap('Add your first hen');
    await this.fill('Name', name);
    await this.tap('Save hen');
    await expect(this.guideLine).toContainText(name);
  }

  /** Scrolls the list under the middle of the screen. */
  async scrollBy(distance) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  /** Resolves once nothing is loading and two consecutive frames are identical. */
  async waitUntilStill() {
    await expect(this.getByRole('progressbar', 'Loading')).toHaveCount(0);
    let previousFrame = Buffer.alloc(0);
    await expect
      .poll(
        async () => {
          const frame = await this.page.screenshot({
            scale: 'css',
            type: 'jpeg',
          });
          const isStill = frame.equals(previousFrame);
          previousFrame = frame;
          return isStill;
        },
        { intervals: [150] },
      )
      .toBe(true);
  }
}
