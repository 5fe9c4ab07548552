import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import vm from 'node:vm';
import { DAY } from '@family/common/time';
import { buildSync } from 'esbuild';
import { formatInZone } from '../../backend/src/services/base/timeZones.js';
import { ianaZone, toInstant } from '../../backend/src/services/schedules/zones.js';

// This is harsher than Hermes, which rejects only some zones, and it lacks what Hermes lacks.
const POOR_INTL = `
  for (const name of ['Locale', 'PluralRules', 'ListFormat', 'supportedValuesOf']) delete Intl[name];
  delete Intl.NumberFormat.prototype.formatToParts;
  Intl.DateTimeFormat = function () { throw new RangeError('Incorrect timeZone information provided'); };
`;
const READ_CLOCKS = `
  import { tz, tzOffset } from '@date-fns/tz';
  import { format } from 'date-fns/format';
  globalThis.clocks = {
    timeAt: (instant, zone) => format(instant, 'HH:mm', { in: tz(zone) }),
    offsetAt: (instant, zone) => tzOffset(zone, new Date(instant)),
  };
`;
const NOON = Date.UTC(2027, 6, 1, 12);

function loadOnPoorIntl(contents) {
  const stdin = { contents, resolveDir: join(import.meta.dirname, '../src') };
  const { outputFiles } = buildSync({ stdin, bundle: true, write: false });
  return vm.runInNewContext(`${POOR_INTL}${outputFiles[0].text}; clocks`);
}

const phone = loadOnPoorIntl(`import './utils/installTimeZones';${READ_CLOCKS}`);

test('a phone whose engine rejects a time zone still shows times in it', () => {
  assert.throws(() => loadOnPoorIntl(READ_CLOCKS).timeAt(NOON, 'Asia/Kolkata'), /Invalid time/);

  const noonIn = (zone) => phone.timeAt(NOON, zone);
  const zones = [
    'Asia/Kolkata',
    'Asia/Calcutta',
    'Europe/Kyiv',
    'US/Eastern',
    'America/St_Johns',
    'UTC',
  ];
  assert.deepEqual(zones.map(noonIn), ['17:30', '17:30', '15:00', '08:00', '09:30', '12:00']);
});

test('a winter time in a Vancouver schedule reads the same on a phone and in an alert', () => {
  const zone = 'America/Vancouver';
  const instant = toInstant(Date.UTC(2027, 0, 12, 16), ianaZone(zone));
  assert.equal(phone.timeAt(instant, zone), '16:00');
  assert.match(formatInZone(instant, zone, { timeStyle: 'short' }), /^4:00\sPM$/);
});

test(
  'the server and a phone keep the same time in every zone',
  { skip: process.versions.tz > '2026' && 'This Node may know newer rules than phones do.' },
  () => {
    const instants = Array.from({ length: 16 }, (_, step) => NOON + (step - 8) * 60 * DAY);
    const differing = Intl.supportedValuesOf('timeZone').filter((zone) =>
      instants.some((instant) => ianaZone(zone)(instant) !== phone.offsetAt(instant, zone)),
    );
    assert.deepEqual(differing, []);
  },
);
