import { expect } from '@playwright/test';

import { test } from './fixtures';

const VERSE =
  'G                                                 Cmaj7\nSeven lanterns on the harbour wall are swinging in the rain\n';

test('a wrapped row fits the width of the phone on one line', async ({ app, page }) => {
  await app.pressButton('Chord Transposer');
  await app.typeText('Song or chords', VERSE);

  const { height } = await page
    .getByLabel('Result')
    .getByText(/^Seven lanterns/)
    .boundingBox();

  expect(height).toBe(19);
});

test('the Stage view scrolls to the end of the song, and then stops', async ({ app, page }) => {
  await app.pressButton('Chord Transposer');
  await app.typeText('Song or chords', `${'G\nla la\n'.repeat(16)}the last line`);
  await app.pressButton('Stage view');
  for (let pressIndex = 0; pressIndex < 8; pressIndex++) await app.pressButton('Increase scroll speed');

  await app.pressButton('Start auto-scroll');

  await expect(page.getByRole('button', { name: 'Pause auto-scroll' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start auto-scroll' })).toBeVisible({ timeout: 20_000 });
  await expect(page.getByText('the last line', { exact: true }).last()).toBeInViewport();
});
