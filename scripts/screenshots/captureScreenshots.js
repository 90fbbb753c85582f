// Usage: npm run screenshots -- [scene name prefix ...] [--variants small-dark,landscape-dark] [--output directory]
// Each file in scenes/ exports SCENES, which maps a name to a function that drives the preview from Home.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import {
  collectPageErrors,
  createPageDriver,
  getChromiumLaunchOptions,
  seedStores,
  startPreviewServer,
} from '../preview';

const ANIMATION_TIMEOUT_MS = 700;
const ACTION_TIMEOUT_MS = 15_000;
const MAX_MESSAGE_LENGTH = 300;
const SMALL = { width: 360, height: 640 };
const LARGE = { width: 390, height: 844 };
const VARIANTS = {
  'small-dark': { viewport: SMALL, settings: { appearance: 'dark' } },
  'small-light-left': { viewport: SMALL, settings: { appearance: 'light', leftHanded: true } },
  'large-dark': { viewport: LARGE, settings: { appearance: 'dark' } },
  'large-light': { viewport: LARGE, settings: { appearance: 'light' } },
  'landscape-dark': { viewport: { width: 640, height: 360 }, settings: { appearance: 'dark' } },
  'landscape-light-left': {
    viewport: { width: 844, height: 390 },
    settings: { appearance: 'light', leftHanded: true },
  },
};
const FAKE_MICROPHONE_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-audio-capture=${join(__dirname, '../../assets/samples/steel/45.wav')}`,
];

function loadScenes(namePrefixes) {
  const directory = join(__dirname, 'scenes');
  return readdirSync(directory)
    .flatMap((fileName) => Object.entries(require(join(directory, fileName)).SCENES))
    .filter(([name]) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)));
}

async function captureScene(browser, url, driveScene, { viewport, settings }, path) {
  const page = await browser.newPage({ viewport });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errorMessages = collectPageErrors(page);

  /** Reloads the preview with the given values, by store name. */
  async function launchApp(storedValues) {
    await seedStores(page, { ...storedValues, settings: { ...settings, ...storedValues.settings } });
    await page.goto(url);
  }

  await launchApp({});
  await driveScene({ ...createPageDriver(page), launchApp }).catch((error) =>
    errorMessages.push(error.message),
  );
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path });
  await page.close();
  return errorMessages;
}

async function captureScreenshots() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variants: { type: 'string' }, output: { type: 'string', default: 'screenshots' } },
  });
  const variantNames = values.variants?.split(',') ?? Object.keys(VARIANTS);
  const { url, closeServer } = await startPreviewServer();
  const browser = await chromium.launch(getChromiumLaunchOptions(FAKE_MICROPHONE_ARGUMENTS));
  for (const [sceneName, driveScene] of loadScenes(positionals)) {
    await Promise.all(
      variantNames.map(async (variantName) => {
        const path = join(values.output, `${sceneName}.${variantName}.png`);
        for (const message of await captureScene(browser, url, driveScene, VARIANTS[variantName], path)) {
          console.error(`${path}: ${message.slice(0, MAX_MESSAGE_LENGTH)}`);
          process.exitCode = 1;
        }
      }),
    );
    console.log(`Captured ${sceneName}`);
  }
  await browser.close();
  closeServer();
}

captureScreenshots();
