import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from 'playwright-core';
import { findChromium } from './chromium.js';

// This draws the phones' icons and splash picture from the browser's icon, so that all agree.

const MOBILE = join(import.meta.dirname, '../mobile');
const emblem = readFileSync(join(MOBILE, 'public/favicon.svg'), 'utf8');

const SQUARE = 'rect { rx: 0 }';
const arrowAlone = (scale) =>
  `rect { display: none } path { transform-origin: center; scale: ${scale} }`;

// Each picture is [its side in pixels, the style that makes it from the emblem].
const PICTURES = {
  icon: [1024, `${SQUARE} path { transform-origin: center; scale: 1.1 }`],
  // Android crops an adaptive icon to its middle two thirds.
  'adaptive-foreground': [1024, arrowAlone(0.75)],
  'adaptive-background': [432, `${SQUARE} path { display: none }`],
  notification: [96, arrowAlone(1.7)],
  splash: [512, ''],
};

const browser = await chromium.launch({ executablePath: findChromium() });
for (const [name, [side, style]] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(`<style>* { margin: 0 } svg { display: block } ${style}</style>${emblem}`);
  await page.screenshot({ path: join(MOBILE, `assets/${name}.png`), omitBackground: true });
}
await browser.close();
