// These need nothing from the server until a form is sent.
const NEEDS_NO_DATA = [
  'welcome',
  'sign-in',
  'link-device',
  'create-family',
  'add-child',
  'import',
  'password',
  'delete-account',
];

const SIGN_IN_PATHS = ['/me', '/auth/refresh'];
export const OUTAGE = {
  error: 'The server cannot reach its storage right now.',
  code: 'UNAVAILABLE',
};
const ANSWERS = {
  failing: (route) => route.fulfill({ status: 503, json: OUTAGE }),
  offline: (route) => route.abort(),
  working: (route) => route.continue(),
};

export function isDataCall({ pathname }) {
  return !pathname.startsWith('/app/') && !SIGN_IN_PATHS.includes(pathname);
}

/** An init script: each page starts with nothing saved but its sign-in and its appearance. */
export function forgetSavedData() {
  const kept = ['credentials', 'identity', 'pref:appearance'];
  for (const key of Object.keys(localStorage))
    if (!kept.includes(key)) localStorage.removeItem(key);
}

/** Puts a phone's calls in a state: loading, failing, offline or working. It keeps its sign-in. */
async function controlNetwork(context) {
  const held = [];
  let state = 'loading';
  await context.addInitScript(forgetSavedData);
  await context.route(isDataCall, (route) =>
    state === 'loading' ? held.push(route) : ANSWERS[state](route),
  );
  return async (next) => {
    state = next;
    if (state !== 'loading') await Promise.allSettled(held.splice(0).map(ANSWERS[state]));
  };
}

/**
 * Opens each screen of a tour with nothing saved, and takes it from loading through a server's
 * failure and a lost connection to working. It calls `look(page, name)` in each of the first three.
 */
export async function walkTroubleTour(tour, openPhone, look) {
  const phones = new Map();
  for (const [name, { as, path, shows, open, needsNoData }] of Object.entries(tour)) {
    if (open || needsNoData || NEEDS_NO_DATA.includes(name)) continue;
    if (!phones.has(as)) {
      const { page, context } = await openPhone({ as, at: as.at });
      phones.set(as, { page, setNetwork: await controlNetwork(context) });
    }
    const { page, setNetwork } = phones.get(as);
    // A screen may have tried again by itself.
    const retry = () =>
      page
        .getByRole('button', { name: 'Try again' })
        .filter({ visible: true })
        .evaluateAll((buttons) => buttons.forEach((button) => button.click()));
    async function reach(state, sign) {
      await sign
        .filter({ visible: true })
        .first()
        .waitFor()
        .catch((cause) => {
          throw new Error(`The ${name} screen does not show that it is ${state}`, { cause });
        });
      if (state !== 'working') await look(page, `${name}-${state}`);
    }

    await setNetwork('loading');
    await page.goto(new URL(`/app/${path}`, page.url()).href);
    await reach('loading', page.getByRole('progressbar'));
    await setNetwork('failing');
    await reach('failing', page.getByText(OUTAGE.error));
    await setNetwork('offline');
    await retry();
    await reach('offline', page.getByText('No connection'));
    await setNetwork('working');
    await retry();
    await reach('working', page.getByText(shows));
  }
}
