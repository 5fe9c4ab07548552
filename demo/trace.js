import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

const COLUMNS = ['offsetSec', 'lat', 'lng'];

/** Reads a CSV file with the columns offsetSec, lat, lng and, if known, accuracyM. */
export function readTrace(file) {
  const { data, meta } = Papa.parse(readFileSync(file, 'utf8'), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim(),
  });
  const missing = COLUMNS.filter((column) => !meta.fields.includes(column));
  if (missing.length > 0) throw new Error(`The trace has no ${missing.join(' or ')} column.`);
  if (data.length === 0) throw new Error('The trace has no rows.');
  return data.map(({ offsetSec, lat, lng, accuracyM = null }, index) => {
    if (![offsetSec, lat, lng, accuracyM ?? 0].every(Number.isFinite)) {
      throw new Error(`Row ${index + 2} of the trace has a value that is not a number.`);
    }
    return { offsetSec, lat, lng, accuracyM };
  });
}
