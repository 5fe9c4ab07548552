import path from 'node:path';
import { prepareRegion } from '../adapters/region/prepare.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ dataDir }) => {
  const [file, ...extra] = process.argv.slice(2);
  if (!file || extra.length > 0)
    throw new Error('Name one extract: npm run region -- FILE.osm.pbf');
  // npm runs scripts from the project's root, wherever the command was typed.
  const extract = path.resolve(process.env.INIT_CWD ?? '.', file);
  const folder = await prepareRegion({ extract, dataDir, report: console.log }).catch((cause) => {
    throw new Error(`${cause.message}\nNothing was changed.`, { cause });
  });
  console.log(`The region is ready in ${folder}. Restart the server to use it.`);
});
