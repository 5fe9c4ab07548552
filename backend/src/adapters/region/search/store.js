import Database from 'better-sqlite3';

/** The queries on a region's search file, which build/searchFile.js writes. */
export function openStore(file) {
  const db = new Database(file, { readonly: true });
  const summary = db.prepare('select * from summary').get();
  const matching = db
    .prepare('select json_group_array(rowid) from nameWords where nameWords match ?')
    .pluck();
  const name = db.prepare('select * from names where id = ?');
  const areas = db.prepare('select * from areas where key = ?');
  const houses = db.prepare(
    'select number, city, postcode, lat, lng from houses where streetId = ? and key = ? limit 8',
  );
  const housesInStrip = db.prepare(`
    select names.name, houses.number, houses.lat, houses.lng
    from houses cross join names on names.id = streetId
    where cast(houses.lat * 1000 as integer) = ? and houses.lng between ? and ?`);
  const towns = db.prepare(`
    select name, lat, lng from areas
    where not isPostcode and lat between @south and @north and lng between @west and @east`);

  return {
    isNumberFirst: Boolean(summary.isNumberFirst),
    /** The latitude of the name with some id is at twice that id, and its longitude follows. */
    positions: new Float32Array(new Uint8Array(summary.positions).buffer),
    idsOfNamesWith: (words) => JSON.parse(matching.get(words.map(termFor).join(' AND '))),
    name: (id) => name.get(id),
    areas: (key) => areas.all(key),
    houses: (streetId, key) => houses.all(streetId, key),
    townsIn: (box) => towns.all(box),
    housesIn({ south, north, west, east }) {
      const found = [];
      for (let strip = Math.trunc(south * 1000); strip <= Math.trunc(north * 1000); strip += 1) {
        found.push(housesInStrip.all(strip, west, east));
      }
      return found.flat();
    },
  };
}

/** Words hold only letters or digits and are quoted, so nothing typed is read as FTS5 syntax. */
function termFor({ text, standard, singular, mayBeCutShort }) {
  const forms = new Set([`"${text}"${mayBeCutShort ? '*' : ''}`, `"${standard}"`, `"${singular}"`]);
  return `(${[...forms].join(' OR ')})`;
}
