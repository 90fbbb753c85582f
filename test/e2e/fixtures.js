import { test as baseTest, expect } from '@playwright/test';

import { collectPageErrors, createPageDriver, startPreviewServer } from '../../scripts/preview';

/** Adds the fixture `app`: a driver for the preview at Home. Any console error or warning fails the test. */
export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const { url, closeServer } = await startPreviewServer();
    const errorMessages = collectPageErrors(page);
    await page.goto(url);
    await provideFixture(createPageDriver(page));
    await page.close();
    closeServer();
    expect(errorMessages).toEqual([]);
  },
});
