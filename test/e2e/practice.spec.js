import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a timed drill shows its answer, and its session reaches History', async ({ app, page }) => {
  await app.pressButton('Note Practice');
  await app.pressButton('Start');
  await expect(page.getByLabel(/^Fretboard: string 6/)).toBeVisible({ timeout: 15_000 });

  await app.goBack();
  await app.pressButton('History');

  await expect(page.getByText('Note Practice · Timed')).toBeVisible();
});

test('an answer high on the neck scrolls into view', async ({ app, page }) => {
  await app.pressButton('Note Practice');
  await app.selectOption('Find it');
  await app.selectOption('Choose');
  await app.toggleCheckbox('Note D');
  await app.pressButton('Start');

  await app.pressButton('Show me');

  await expect(page.getByLabel('String 6, fret 10, answer D')).toBeInViewport({ ratio: 1 });
});
