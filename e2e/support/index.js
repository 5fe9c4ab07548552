import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startBackend } from '../../backend/test/support/index.js';
import { launchBrowser, openPhone } from './browser.js';

export * from '../../backend/test/support/index.js';
export { launchBrowser, openPhone, PHONE, ZOOMED_PHONE } from './browser.js';

/** A Chromium for this test file, closed when the file ends. */
export async function browserForFile(options) {
  const browser = await launchBrowser(options);
  after(() => browser.close());
  return browser;
}

/**
 * A backend for test `t`, and `phone(options)` to open browsers on it (see `openPhone`). When the
 * test ends, no page may have thrown an error or asked anything of another host.
 */
export async function stage(t, browser, backendOptions) {
  const backend = await startBackend({ sqlite: true, ...backendOptions });
  const phones = [];
  t.after(async () => {
    await Promise.all(phones.map(({ context }) => context.close()));
    await backend.close();
    assert.deepEqual(
      phones.flatMap(({ pageErrors, foreignRequests }) => [...pageErrors, ...foreignRequests]),
      [],
    );
  });
  return {
    backend,
    async phone(options) {
      const phone = await openPhone(browser, backend, options);
      phones.push(phone);
      return phone;
    },
  };
}
