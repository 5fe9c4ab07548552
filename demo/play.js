import { destination } from '@family/common/geo';
import { prepareRegion } from '../backend/src/adapters/region/prepare.js';
import { PASSWORD, startBackend } from '../backend/test/support/index.js';
import { createDemoFamily } from './family.js';
import { follow, replay, roundOf } from './phones.js';
import { readTrace } from './trace.js';

/** Serves the made-up family from a scratch data folder, which goes when the demo is stopped. */
export async function playDemo({ trace: traceFile, region: extract, speed }) {
  const trace = traceFile && readTrace(traceFile);
  const backend = await startBackend({
    sqlite: true,
    env: { PORT: process.env.PORT ?? '0' },
    prepare: extract && ((dataDir) => prepareRegion({ extract, dataDir, report() {} })),
  });
  const stopping = new AbortController();
  const { signal } = stopping;
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => stopping.abort());

  try {
    const { dana, lee, sam, mia, omar, places } = await createDemoFamily(backend, {
      home: trace?.[0],
    });
    const { home, school, pool } = places;
    const shops = destination(home, 900, 60);
    const phones = [
      follow(dana, roundOf([home], { steps: 1, rest: 1 }), 91, signal),
      follow(lee, roundOf([shops, home, pool], { steps: 40, rest: 10 }), 64, signal),
      follow(mia, roundOf([school, pool], { steps: 30, rest: 100 }), 18, signal),
      follow(omar, roundOf([school, pool], { steps: 60, rest: 3 }), 77, signal),
      trace
        ? replay(sam, trace, speed, signal)
        : follow(sam, roundOf([home, school], { steps: 20, rest: 5 }), 48, signal),
    ];
    console.log('Everyone in this demo is made up. Press Ctrl+C to stop it and delete its data.');
    console.log(`Open ${backend.url}\nSign in as ${dana.email} with the password: ${PASSWORD}`);
    await Promise.all(phones);
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    stopping.abort();
    await backend.close();
  }
}
