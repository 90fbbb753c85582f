// Renders every icon and the splash image in assets/icons/ from logo.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { DARK_COLORS } from '../src/constants/colors';
import { getChromiumLaunchOptions } from './preview';

const ICON_DIRECTORY = join(__dirname, '../assets/icons');
const IMAGE_SIZE = 1024;
// Android can crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_LOGO_SCALE = 0.54;

const IMAGES = [
  { fileName: 'icon.png', logoScale: 0.78, color: DARK_COLORS.accent, background: DARK_COLORS.background },
  { fileName: 'adaptive-foreground.png', logoScale: ADAPTIVE_LOGO_SCALE, color: DARK_COLORS.accent },
  { fileName: 'adaptive-monochrome.png', logoScale: ADAPTIVE_LOGO_SCALE, color: 'white' },
  { fileName: 'splash.png', logoScale: 0.85, color: DARK_COLORS.accent },
];

async function generateIcons() {
  const logo = readFileSync(join(ICON_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, logoScale, color, background = 'transparent' } of IMAGES) {
    const bodyStyle = `margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}`;
    await page.setContent(
      `<body style="${bodyStyle}"><div style="width: ${logoScale * 100}%; color: ${color}">${logo}</div></body>`,
    );
    await page.screenshot({
      path: join(ICON_DIRECTORY, fileName),
      omitBackground: background === 'transparent',
    });
    console.log(`Wrote assets/icons/${fileName}`);
  }
  await browser.close();
}

generateIcons();
