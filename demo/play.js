import { installTown } from '../backend/made-up-town/index.js';
import { prepareRegion } from '../backend/src/adapters/region/prepare.js';
import { PASSWORD, startBackend } from '../backend/test/support/index.js';
import { driveLeg } from './driver.js';
import { createDemoFamily } from './family.js';
import { follow, replay, roundOf, stayingAt } from './phones.js';
import { spotsAround, TOWN_SPOTS } from './spots.js';
import { readTrace } from './trace.js';

// With an extract and no trace the demo is set here, so that a Liechtenstein extract has its streets.
const VADUZ = { lat: 47.1425, lng: 9.5148 };

/** Serves the made-up families from a scratch data folder, which goes when the demo is stopped. */
export async function playDemo({ trace: traceFile, region: extract, speed }) {
  const trace = traceFile && readTrace(traceFile);
  const spots = trace || extract ? spotsAround(trace?.[0] ?? VADUZ) : TOWN_SPOTS;
  const backend = await startBackend({
    sqlite: true,
    env: { PORT: process.env.PORT ?? '0' },
    async prepare(dataDir) {
      if (extract) await prepareRegion({ extract, dataDir, report() {} });
      else if (!trace) await installTown(dataDir);
    },
  });
  const stopping = new AbortController();
  const { signal } = stopping;
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => stopping.abort());

  try {
    const { dana, lee, sam, mia, omar, carpool, legs } = await createDemoFamily(backend, { spots });
    const { home, school, library, work, wayBetween } = spots;
    const car = { at: work, riderIds: [] };
    const hasAudience = () => backend.server.io.sockets.sockets.size > 0;
    const phones = [
      driveLeg(omar, legs[0], car, { wayBetween, hasAudience, signal }),
      follow(
        dana,
        stayingAt(() => home),
        91,
        signal,
      ),
      follow(
        mia,
        stayingAt(() => (car.riderIds.includes(mia.id) ? car.at : home)),
        38,
        signal,
      ),
      follow(lee, roundOf([library, home], { wayBetween, stepM: 40, rest: 40 }), 64, signal),
      trace
        ? replay(sam, trace, speed, signal)
        : follow(sam, roundOf([school, library], { wayBetween, stepM: 20, rest: 10 }), 48, signal),
    ];
    console.log('Everyone in this demo is made up. Press Ctrl+C to stop it and delete its data.');
    console.log(`The carpool keeps the time of ${carpool.timeZone}, where it is afternoon now.`);
    console.log(`Open ${backend.url}\nSign in as ${dana.email} with the password: ${PASSWORD}`);
    console.log(`Omar sets off once you are in. To see his stops, sign in as ${omar.email}.`);
    await Promise.all(phones);
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    stopping.abort();
    await backend.close();
  }
}
