import path from 'node:path';
import { prepareRegion } from '../adapters/region/prepare.js';

const [file, ...extra] = process.argv.slice(2);

try {
  if (!file || extra.length > 0)
    throw new Error('Name one extract: npm run region -- FILE.osm.pbf');
  const folder = await prepareRegion({
    // npm runs scripts from the project's root, wherever the command was typed.
    extract: path.resolve(process.env.INIT_CWD ?? '.', file),
    dataDir: process.env.DATA_DIR || './data',
    report: console.log,
  });
  console.log(`The region is ready in ${folder}. Restart the server to use it.`);
} catch (error) {
  console.error(`${error.message}\nNothing was changed.`);
  process.exitCode = 1;
}
