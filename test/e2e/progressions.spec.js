import { expect } from '@playwright/test';

import { test } from './fixtures';

test('the solo view follows a built progression on the audio clock', async ({ app, page }) => {
  await app.pressButton('Chord Master');
  await app.selectTab('Progressions');
  await app.pressButton('Build a progression');
  await app.typeText('Chords to add', 'Am F G');
  await app.pressButton('Add typed chords');

  await app.pressButton('Open in Solo');
  await app.pressButton('Loop');

  await expect(page.getByText('Next: G')).toBeVisible({ timeout: 15_000 });
});
