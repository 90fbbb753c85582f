import { resolve } from 'node:path';

import { expect } from '@playwright/test';

import { getChromiumLaunchOptions } from '../../scripts/preview';
import { test } from './fixtures';

test.use({
  permissions: ['microphone'],
  launchOptions: getChromiumLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${resolve('assets/samples/steel/45.wav')}`,
  ]),
});

test('the tuner marks the A string as tuned from a recording played into the microphone', async ({
  app,
  page,
}) => {
  await app.pressButton('Tuner');

  await app.selectOption('Guided');

  await expect(page.getByRole('checkbox', { name: 'Lock string 5, A2, tuned' })).toBeVisible();
});

test('a clockwise quarter turn of the dial adds about 18 BPM', async ({ app, page }) => {
  await app.pressButton('Metronome');
  const dial = page.getByRole('img', { name: /^Tempo dial/ });
  const { x, y, width } = await dial.boundingBox();
  const moveToAngle = (angleRad) =>
    page.mouse.move(x + width / 2 + 90 * Math.sin(angleRad), y + width / 2 - 90 * Math.cos(angleRad));

  await moveToAngle(0);
  await page.mouse.down();
  for (let stepIndex = 1; stepIndex <= 30; stepIndex++) await moveToAngle((stepIndex * Math.PI) / 60);
  await page.mouse.up();

  await expect(dial).toHaveAccessibleName(/^Tempo dial, 11[78] BPM$/);
});

test('the beat dots advance with real audio', async ({ app, page }) => {
  await app.pressButton('Metronome');

  await app.pressButton('Start');

  await page.getByLabel('Beat 3, normal').and(page.locator('[aria-selected="true"]')).waitFor();
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
});
