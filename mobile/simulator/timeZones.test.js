import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import vm from 'node:vm';
import { buildSync } from 'esbuild';

// This is harsher than Hermes, which rejects only some zones, and it lacks what Hermes lacks.
const POOR_INTL = `
  for (const name of ['Locale', 'PluralRules', 'ListFormat', 'supportedValuesOf']) delete Intl[name];
  delete Intl.NumberFormat.prototype.formatToParts;
  Intl.DateTimeFormat = function () { throw new RangeError('Incorrect timeZone information provided'); };
`;
const FORMAT_NOON = `
  import { tz } from '@date-fns/tz';
  import { format } from 'date-fns/format';
  globalThis.noonIn = (zone) => format(Date.UTC(2027, 6, 1, 12), 'HH:mm', { in: tz(zone) });
`;

function loadOnPoorIntl(contents) {
  const stdin = { contents, resolveDir: join(import.meta.dirname, '../src') };
  const { outputFiles } = buildSync({ stdin, bundle: true, write: false });
  return vm.runInNewContext(`${POOR_INTL}${outputFiles[0].text}; noonIn`);
}

test('a phone whose engine rejects a time zone still shows times in it', () => {
  assert.throws(() => loadOnPoorIntl(FORMAT_NOON)('Asia/Kolkata'), /Invalid time/);

  const noonIn = loadOnPoorIntl(`import './utils/installTimeZones';${FORMAT_NOON}`);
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
