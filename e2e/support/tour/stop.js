/**
 * The person `as` opens `path`, does `open(page)` if it is given, and sees the text `shows`. A stop
 * without `open` is also opened on both phones under Jest, and while loading, failing and offline.
 *
 * A stop may be spread into an object with these extras: `showsOnPhone` where a phone's text
 * differs, `browserOnly`, `screen` where an empty path does not lead to the map, and `needsNoData`
 * for a screen that asks the server for nothing until its form is sent.
 */
export const stop = (as, path, shows, open) => ({ as, path, shows, open });

export const tap = (name) => (page) => page.getByRole('button', { name }).first().click();
