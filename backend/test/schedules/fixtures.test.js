import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { toIso } from '@family/common/time';
import { fixture, read } from './reading.js';

const expectations = ['', 'more/'].flatMap((folder) =>
  Object.entries(JSON.parse(fixture(`${folder}expected.json`))).map(([name, expected]) => [
    folder + name,
    expected,
  ]),
);
const SERVER_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Australia/Lord_Howe'];

for (const serverZone of SERVER_ZONES) {
  describe(`on a server in ${serverZone}`, () => {
    for (const [name, { why, ...expected }] of expectations) {
      test(name, async () => {
        process.env.TZ = serverZone;
        const { events, failed, skipped } = await read(fixture(name));
        const found = events.map(({ title, location, start, end }) => {
          return { title, location, start: toIso(start), end: toIso(end) };
        });
        assert.deepEqual(
          { events: found, failed: failed.length, skipped: skipped.length },
          expected,
        );
      });
    }
  });
}
