import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { createSearchFile } from './searchFile.js';

/** Makes today's search file from the addresses of a region that release 1.0 built. */
export default async function upgradeAddresses(files) {
  const work = `${files.search}-in-progress`;
  await rm(work, { recursive: true, force: true });
  await mkdir(work);
  const draft = path.join(work, 'search.sqlite');
  const earlier = new Database(files.firstAddresses, { readonly: true });
  const search = createSearchFile(draft, path.join(work, 'scratch.sqlite'));
  try {
    // That release kept no postcodes, and wrote "near Vaduz" for an address that states no town.
    const entries = earlier.prepare(`
      select kind, name, street, number, iif(town like 'near %', '', town) as city,
        '' as postcode, lat, lng
      from entries`);
    for (const entry of entries.iterate()) search.add(entry, entry.lat, entry.lng);
    await search.finish();
    await rename(draft, files.search);
  } finally {
    earlier.close();
    search.close();
    await rm(work, { recursive: true });
  }
}
