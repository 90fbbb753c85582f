import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a song lowered by two semitones gets its easiest capo', async ({ app, page }) => {
  await app.pressButton('Chord Transposer');
  await app.typeText('Song or chords', 'G      D       Em     C\nSeven lanterns on the wall');

  await app.pressButton('Down a semitone');
  await app.pressButton('Down a semitone');
  await app.selectOption('Capo');
  await app.selectOption('Capo 3');

  await expect(page.getByText('Sounds in F · capo 3 · play D shapes')).toBeVisible();
});

test('I-V-vi-IV gets a triad part with 12 frets of movement', async ({ app, page }) => {
  await app.pressButton('Chord Master');
  await app.selectTab('Progressions');

  await app.pressButton('Open in Triads');

  await expect(page.getByText('12 frets of movement around the loop')).toBeVisible();
});

test('an exported backup file restores after the storage is cleared', async ({ app, page }) => {
  await app.pressButton('Settings');
  await app.selectOption('Flats');
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Back up to a file')]);
  const backupPath = await download.path();
  await page.evaluate(() => localStorage.clear());
  await page.reload();

  await app.pressButton('Settings');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.pressButton('Restore from a file'),
  ]);
  await fileChooser.setFiles(backupPath);
  await app.pressButton('Restore now');

  await expect(page.getByRole('radio', { name: 'Flats' })).toBeChecked();
});
