/** A Map from each value of `key` to the rows that have it. */
export function groupBy(rows, key) {
  const groups = new Map();
  for (const row of rows) {
    const group = groups.get(row[key]);
    if (group) group.push(row);
    else groups.set(row[key], [row]);
  }
  return groups;
}

export function indexBy(rows, key) {
  return new Map(rows.map((row) => [row[key], row]));
}

export const idsOf = (rows) => rows.map(({ id }) => id);
