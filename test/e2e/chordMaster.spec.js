import { expect } from '@playwright/test';

import { test } from './fixtures';

async function dragHorizontally(page, { fromX, toX, y }) {
  await page.mouse.move(fromX, y);
  await page.mouse.down();
  await page.mouse.move(toX, y, { steps: 12 });
  await page.mouse.up();
}

test('a swipe shows the next shape of a searched chord', async ({ app, page }) => {
  await app.pressButton('Chord Master');
  await app.typeText('Search chords', 'F#m7b5');
  await page.getByRole('img', { name: /^F#m7b5:/ }).hover();

  await dragHorizontally(page, { fromX: 280, toX: 90, y: 280 });

  await expect(page.getByText('Shape 2 of 6 · x 9 10 9 10 x')).toBeVisible();
});

test('dragging the overview scrolls the neck', async ({ app, page }) => {
  await app.pressButton('Chord Master');
  await app.selectTab('By Fret');
  const { y } = await page.getByRole('slider', { name: 'Visible frets' }).boundingBox();

  await dragHorizontally(page, { fromX: 60, toX: 330, y: y + 15 });

  await expect(page.getByLabel('String 1, fret 22, D')).toBeInViewport();
});

test('a chord saved in the editor sheet survives a reload', async ({ app, page }) => {
  await app.pressButton('Chord Master');
  await app.selectTab('My Chords');
  await app.pressButton('Add chord');
  await app.typeText('Chord name', 'Shimmer');
  await app.pressFrets([null, 0, 7, 6, 0, 0]);
  await app.pressButton('Save');
  await page.getByText('Saved to My Chords.').waitFor();

  await page.reload();
  await app.pressButton('Chord Master');
  await app.selectTab('My Chords');

  await expect(page.getByRole('heading', { name: 'Shimmer' })).toBeVisible();
});

test('the back button closes a sheet that is still opening', async ({ app, page }) => {
  await app.pressButton('Chord Master');
  await app.pressButton('All chord types');
  await page.getByLabel('Search chord types').waitFor({ state: 'attached' });

  await page.keyboard.press('Escape');

  await expect(page.getByLabel('Search chord types')).toHaveCount(0);
});
