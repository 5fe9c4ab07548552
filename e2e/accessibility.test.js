import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { browserForFile, stage, ZOOMED_PHONE } from './support/index.js';
import { createTour, walkTour } from './support/tour.js';

const browser = await browserForFile();
const RULES = { runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] };

// A browser enlarges everything, and a phone only the text.
const VIEWS = {
  'dark, at phone size': { appearance: 'dark' },
  'light, at 150% zoom': { appearance: 'light', viewport: ZOOMED_PHONE },
  'dark, with text at 180%': { appearance: 'dark', textScale: 1.8 },
};

/** Icons, the tab bar and the map keep their size on a phone too. */
function enlargeText(scale) {
  const sizes = [...document.querySelectorAll('[dir=auto], input')]
    .filter((element) => !element.closest('[role=tablist], .maplibregl-map, [aria-hidden=true]'))
    .map((element) => [element, getComputedStyle(element)])
    .map(([element, { fontSize, lineHeight }]) => ({ element, fontSize, lineHeight }));
  for (const { element, fontSize, lineHeight } of sizes) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/** Text that runs off either side of the screen. Map labels move with the map. */
function overflowingText() {
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(
      (element) =>
        element.checkVisibility() && !element.closest('.maplibregl-map, [aria-hidden=true]'),
    )
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map((element) => `overflows: ${element.textContent}`);
}

for (const [name, { textScale, ...view }] of Object.entries(VIEWS)) {
  test(`every screen passes axe and keeps its text in view: ${name}`, async (t) => {
    const { backend, phone } = await stage(t, browser);
    const problems = [];
    await walkTour(
      await createTour(backend),
      (options) => phone({ ...options, ...view, reducedMotion: 'reduce' }),
      async (page, screen) => {
        if (textScale) await page.evaluate(enlargeText, textScale);
        await page.evaluate(axe.source);
        const { violations } = await page.evaluate((rules) => window.axe.run(rules), RULES);
        const found = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
        );
        problems.push(
          ...[...found, ...(await page.evaluate(overflowingText))].map(
            (problem) => `${screen}: ${problem}`,
          ),
        );
      },
    );
    assert.deepEqual(problems, []);
  });
}
