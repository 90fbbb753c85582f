// Shared by the Playwright suite, the screenshot script and the screen benchmarks.
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { delimiter, join } from 'node:path';

import serveHandler from 'serve-handler';

import { encodeStoredText } from '../src/lib/storage/formats';
import { getStorageKey, STORE_FORMATS } from '../src/lib/storage/stores';

const PREVIEW_DIRECTORY = join(__dirname, '../dev/dist');
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright launch options for the Chromium in CHROMIUM_PATH or on PATH. */
export function getChromiumLaunchOptions(extraArguments = []) {
  const candidatePaths = process.env.PATH.split(delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found on PATH, and CHROMIUM_PATH is not set');
  return { executablePath, args: ['--disable-gpu', '--disable-quic', '--disable-sync', ...extraArguments] };
}

/** Serves the exported preview on a free loopback port. Resolves to `{ url, closeServer }`. */
export async function startPreviewServer() {
  if (!existsSync(PREVIEW_DIRECTORY))
    throw new Error('dev/dist does not exist: run `npm run export:preview` first');
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: PREVIEW_DIRECTORY }),
  );
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    closeServer() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Writes `storedValues`, by store name, to the page's storage at each navigation. */
export async function seedStores(page, storedValues) {
  const entries = Object.entries(storedValues).map(([storeName, value]) => [
    getStorageKey(storeName),
    encodeStoredText(value, STORE_FORMATS[storeName]),
  ]);
  await page.addInitScript(
    (pairs) => pairs.forEach(([key, text]) => localStorage.setItem(key, text)),
    entries,
  );
}

/** Returns an array that receives every uncaught error, console error and console warning of `page`. */
export function collectPageErrors(page) {
  const messages = [];
  page.on('pageerror', (error) => messages.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()))
      messages.push(`${message.text()} at ${message.location().url}`);
  });
  return messages;
}

/** Returns functions that operate the preview by role and exact label. */
export function createPageDriver(page) {
  const pressControl = (role, name) => page.getByRole(role, { name, exact: true }).last().click();
  const pressFret = (string, fret) =>
    pressControl('button', new RegExp(`^String ${string}, ${fret === 0 ? 'open' : `fret ${fret}`}(,|$)`));
  return {
    page,
    pressFret,
    pressButton: (name) => pressControl('button', name),
    selectOption: (name) => pressControl('radio', name),
    selectTab: (name) => pressControl('tab', name),
    toggleCheckbox: (name) => pressControl('checkbox', name),
    toggleSwitch: (name) => pressControl('switch', name),
    typeText: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
    goBack: () => page.getByLabel(/back$/i).filter({ visible: true }).last().click(),
    async pressFrets(frets) {
      for (const [stringIndex, fret] of frets.entries()) {
        if (fret !== null) await pressFret(6 - stringIndex, fret);
      }
    },
  };
}
