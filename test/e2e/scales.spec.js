import { expect } from '@playwright/test';

import { test } from './fixtures';

test('dragging D to the top of the circle of fifths selects D major', async ({ app, page }) => {
  await app.pressButton('Circle of Fifths');
  await page.getByRole('radio', { name: 'D', exact: true }).hover();
  const { x, y, width, height } = await page.getByRole('radio', { name: 'C, I' }).boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'D major' })).toBeVisible();
});
