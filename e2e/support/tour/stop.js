export const stop = (as, path, shows, open) => ({ as, path, shows, open });

export const tap = (name) => (page) => page.getByRole('button', { name }).first().click();
