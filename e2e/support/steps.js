import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../backend/test/support/index.js';

export function press(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Presses a button, and then taps the button `next` in the instant that it appears. */
export async function doubleTap(page, button, next) {
  await page.evaluate((name) => {
    new MutationObserver((_, observer) => {
      const box = document.querySelector(`[aria-label^="${name}"]`)?.getBoundingClientRect();
      if (!box) return;
      observer.disconnect();
      document.elementFromPoint(box.x + box.width / 2, box.y + 10).click();
    }).observe(document.body, { subtree: true, childList: true });
  }, next);
  await press(page, button);
}

/** Waits until the text can be seen. Screens underneath the present one do not count. */
export function shown(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

export async function fillSignUp(page, name, email = `${randomUUID()}@example.com`) {
  await page.getByLabel('Your first name').fill(name);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByRole('checkbox', { name: 'I am 13 or older' }).click();
  await press(page, 'Create account');
}

/** Lets the next request to `path` reach the server, and loses its reply. */
export async function loseNextReply(page, path) {
  let isLost = false;
  await page.route(`**${path}`, async (route) => {
    if (isLost || route.request().method() === 'GET') return route.fallback();
    isLost = true;
    await route.fetch();
    return route.abort();
  });
}
