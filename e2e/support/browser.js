import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.js';

export const PHONE = { width: 390, height: 844 };
// A browser enlarges everything by zooming, and this is that phone at 150%.
export const ZOOMED_PHONE = { width: 260, height: 563 };

export function launchBrowser({ args = [] } = {}) {
  return chromium.launch({
    executablePath: findChromium(),
    // MapLibre needs WebGL, which a machine with no GPU draws in software.
    args: ['--enable-unsafe-swiftshader', '--disable-quic', ...args],
  });
}

/**
 * A phone-sized browser of its own, open at `path` under /app/. With `as`, a backend test client,
 * it is that client's device. With `at`, `{ lat, lng }`, it has that position and may use it.
 * Other options go to Playwright's context.
 */
export async function openPhone(
  browser,
  backend,
  { as, at, path = '', appearance, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: PHONE,
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    ...(at && { geolocation: geolocation(at), permissions: ['geolocation'] }),
    storageState: {
      cookies: [],
      origins: [{ origin: backend.url, localStorage: storageFor(as, appearance) }],
    },
    ...options,
  });
  context.setDefaultTimeout(Number(process.env.E2E_PATIENCE_MS ?? 45_000));

  const phone = {
    context,
    /** Addresses asked of any host but this machine. */
    foreignRequests: [],
    pageErrors: [],
    moveTo: (point) => context.setGeolocation(geolocation(point)),
    /** Opens the app in a new page, as after being closed. */
    async open(to = '') {
      phone.page = await context.newPage();
      await phone.page.goto(`${backend.url}/app/${to}`);
      return phone.page;
    },
  };
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1')
      phone.foreignRequests.push(request.url());
  });
  context.on('weberror', (webError) => phone.pageErrors.push(webError.error().stack));
  await phone.open(path);
  return phone;
}

function geolocation({ lat, lng, accuracyM = 10 }) {
  return { latitude: lat, longitude: lng, accuracy: accuracyM };
}

function storageFor(client, appearance) {
  const { accessToken, refreshToken, deviceToken } = client ?? {};
  const credentials = client && { accessToken, refreshToken, deviceToken };
  return Object.entries({ credentials, 'pref:appearance': appearance })
    .filter(([, value]) => value)
    .map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}
