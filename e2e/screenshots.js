import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { installTown } from '../backend/made-up-town/index.js';
import { prepare, ROOT } from '../scripts/install.js';
import { launchBrowser, openPhone, startBackend } from './support/index.js';
import { createTour, walkTour } from './support/tour.js';
import { walkTroubleTour } from './support/troubleTour.js';

// Saves every screen, or those named, dark and light, in test-results/screens. With --trouble it
// saves their loading, failing and offline states instead.

const FOLDER = join(ROOT, 'test-results/screens');
const MAP_DRAWING_MS = 1500;
const { values, positionals: wanted } = parseArgs({
  options: { trouble: { type: 'boolean' } },
  allowPositionals: true,
});
const walk = values.trouble ? walkTroubleTour : walkTour;

await prepare();
mkdirSync(FOLDER, { recursive: true });
const browser = await launchBrowser();
for (const appearance of ['dark', 'light']) {
  const backend = await startBackend({
    sqlite: true,
    prepare: installTown,
  });
  const stops = Object.entries(await createTour(backend)).filter(
    ([name]) => wanted.length === 0 || wanted.includes(name),
  );
  await walk(
    Object.fromEntries(stops),
    (options) => openPhone(browser, backend, { ...options, appearance, deviceScaleFactor: 2 }),
    async (page, name) => {
      await page.waitForTimeout(values.trouble ? 0 : MAP_DRAWING_MS);
      await page.screenshot({ path: join(FOLDER, `${name}-${appearance}.png`) });
    },
  );
  await Promise.all(browser.contexts().map((context) => context.close()));
  await backend.close();
}
await browser.close();
console.log(`Saved in ${FOLDER}`);
