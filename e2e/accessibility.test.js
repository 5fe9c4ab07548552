import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { browserForFile, PHONE, stage, ZOOMED_PHONE } from './support/index.js';
import { createTour, walkTour } from './support/tour.js';

const browser = await browserForFile();
const RULES = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
};

// A browser enlarges everything, and a phone only the text. Each screen is opened once, in the
// tightest view, and then changed into the others.
const VIEWS = [
  { name: 'light, at 150% zoom', colorScheme: 'light', viewport: ZOOMED_PHONE },
  { name: 'dark, at phone size', colorScheme: 'dark', viewport: PHONE },
  { name: 'dark, with text at 180%', colorScheme: 'dark', viewport: PHONE, textScale: 1.8 },
];

/** Whether the app's own ground has become light or dark. */
function isPaintedIn(colorScheme) {
  const [, red] = [...document.querySelectorAll('#root div')]
    .map((element) => /^rgb\((\d+)/.exec(getComputedStyle(element).backgroundColor))
    .find(Boolean);
  return (red > 127 ? 'light' : 'dark') === colorScheme;
}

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

async function changeView(page, { colorScheme, viewport }) {
  await Promise.all([page.emulateMedia({ colorScheme }), page.setViewportSize(viewport)]);
}

async function problemsIn(page, view) {
  await changeView(page, view);
  await page.waitForFunction(isPaintedIn, view.colorScheme);
  if (view.textScale) await page.evaluate(enlargeText, view.textScale);
  const violations = await page.evaluate(
    async (rules) => (await window.axe.run(rules)).violations,
    RULES,
  );
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
    ),
    ...(await page.evaluate(overflowingText)),
  ];
}

test('every screen passes axe and keeps its text in view: dark, light, zoomed and with large text', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const [{ colorScheme, viewport }] = VIEWS;
  const problems = [];
  await walkTour(
    await createTour(backend),
    (options) =>
      phone({ ...options, appearance: 'system', colorScheme, viewport, reducedMotion: 'reduce' }),
    async (page, screen) => {
      await page.evaluate(axe.source);
      for (const view of VIEWS) {
        const found = await problemsIn(page, view);
        problems.push(...found.map((problem) => `${screen} (${view.name}): ${problem}`));
      }
      await changeView(page, VIEWS[0]);
    },
  );
  assert.deepEqual(problems, []);
});
