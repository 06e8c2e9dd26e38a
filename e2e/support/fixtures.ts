import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { AppPage } from './AppPage';

// The sheet and dropdown libraries own their `Modal`, which only a browser exposes as a dialog that needs a name.
const BROWSER_ONLY_RULES = ['aria-dialog-name'];

const README_SOURCE_DIRECTORY = 'screenshots/390';
const README_SCENES = ['flock', 'eggs', 'lookback', 'coop'];

export const test = base.extend({
  fontScale: [1, { option: true }],
  screenshotDirectory: [null, { option: true }],

  /** A fresh install. An uncaught error in the page fails the test. */
  app: async ({ page, fontScale }, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    const app = new AppPage(page);
    await app.launch({ fontScale });
    await provide(app);
    expect(pageErrors).toEqual([]);
  },

  /** Saves a screenshot in the screenshot projects, and scans for accessibility faults in the others. */
  capture: async ({ app, page, screenshotDirectory }, provide) => {
    await provide(async name => {
      await app.waitUntilStill();
      if (screenshotDirectory) {
        await page.screenshot({ path: `${screenshotDirectory}/${name}.png` });
        if (
          screenshotDirectory === README_SOURCE_DIRECTORY &&
          README_SCENES.includes(name)
        ) {
          await page.screenshot({ path: `docs/images/${name}.png` });
        }
        return;
      }
      const { violations } = await new AxeBuilder({ page })
        .disableRules(BROWSER_ONLY_RULES)
        .analyze();
      const faults = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
        );
      expect.soft(faults, name).toEqual([]);
    });
  },
});

export { expect };
