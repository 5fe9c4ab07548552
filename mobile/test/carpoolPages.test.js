/** @jest-environment ./test/support/withBackend.mjs */
import { DAY, HOUR, toIso } from '@family/common/time';
import fc from 'fast-check';
import { createCarpoolPages } from '../src/api/carpoolPages';
import { saveCredentials, wipeDevice } from '../src/api/credentials';
import { createLoader } from '../src/api/loader';
import { readStored } from '../src/api/storage';
import { newId } from '../src/utils/newId';
import { tour } from './support/app';

const organizer = tour['map-empty'].as;
const timesOn = (day) => {
  const start = Date.parse('2035-01-01T15:00Z') + day * DAY;
  return { title: 'Game', start: toIso(start), end: toIso(start + HOUR) };
};

async function gamesOnEachDay(days, show) {
  await saveCredentials(organizer);
  const details = { name: show, kind: 'season', timeZone: 'UTC' };
  const { carpool } = await organizer.post('/carpools', details);
  const path = `/carpools/${carpool.id}`;
  const made = [];
  for (let day = 0; day < days; day++)
    made.push(await organizer.post(`${path}/events`, { id: newId(), ...timesOn(day) }));
  return { path, made, pages: createCarpoolPages(carpool.id, { show }) };
}

test.each(['all', 'needsDriver'])(
  "through any changes, the view %s is the start of the server's list",
  async (show) => {
    const { path, made, pages } = await gamesOnEachDay(30, show);
    let list = await pages.refresh();
    const step = fc.record({
      index: fc.nat(29),
      day: fc.nat(29),
      kind: fc.constantFrom('move', 'move', 'move', 'claim', 'claim', 'more'),
    });
    for (const { index, day, kind } of fc.sample(step, { seed: 7, numRuns: 30 })) {
      const {
        events: [{ id }],
        legs,
      } = made[index];
      if (kind === 'move') await organizer.put(`/events/${id}`, timesOn(day));
      if (kind === 'claim')
        await organizer.post(`${path}/claims`, { legs: legs.map((leg) => ({ id: leg.id })) });
      list = await (kind === 'more' && list.next ? pages.more(list.next) : pages.refresh([id]));

      const whole = await organizer.get(`${path}?limit=50${show === 'all' ? '' : `&show=${show}`}`);
      expect(list.legs).toEqual(list.next ? whole.legs.slice(0, list.legs.length) : whole.legs);
    }
  },
);

test("a page's last entry is listed again when it comes back", async () => {
  const { path, pages } = await gamesOnEachDay(8, 'needsDriver');
  const { legs } = await pages.refresh();
  const { id, eventId } = legs.at(-1);
  await organizer.post(`${path}/claims`, { legs: legs.slice(-2) });
  await pages.refresh([eventId]);
  await organizer.post(`/legs/${id}/release`);
  expect((await pages.refresh([eventId])).legs.at(-1).id).toBe(id);
});

describe('the loader', () => {
  function heldLoader() {
    const [replies, shown] = [[], []];
    const loader = createLoader({
      fetch: () => new Promise((resolve, reject) => replies.push({ resolve, reject })),
      onLoaded: (data) => shown.push(data),
      savedCopy: { key: 'saved:thing' },
    });
    return { loader, replies, shown };
  }

  test('ignores a late reply, and drops its copy when the server withdraws it', async () => {
    const { loader, replies, shown } = heldLoader();
    const loads = [loader.load(), loader.load()];
    replies[1].resolve('new');
    replies[0].resolve('old');
    await Promise.all(loads);
    expect([shown, await readStored('saved:thing')]).toEqual([['new'], 'new']);

    const refused = loader.load();
    replies[2].reject({ status: 404 });
    await expect(refused).rejects.toEqual({ status: 404 });
    expect(await heldLoader().loader.restore()).toBe(false);
  });

  test('neither shows nor saves a reply that comes after signing out', async () => {
    const { loader, replies, shown } = heldLoader();
    const load = loader.load();
    await wipeDevice();
    replies[0].resolve('private');
    await load;
    expect([shown, await readStored('saved:thing')]).toEqual([[], null]);
  });
});
