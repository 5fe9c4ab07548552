import { parseArgs } from 'node:util';
import { prepare } from '../scripts/install.js';

const USAGE = 'Usage: npm run demo -- [--trace FILE.csv] [--speed 10] [--region FILE.osm.pbf]';

try {
  const text = { type: 'string' };
  const { values } = parseArgs({
    options: { trace: text, region: text, speed: { ...text, default: '10' } },
  });
  if (!(values.speed > 0)) throw new Error('The speed has to be a number above 0.');
  await prepare();
  await (await import('./play.js')).playDemo({ ...values, speed: Number(values.speed) });
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(1);
}
