import { setImmediate as letOthersRun } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { KIND } from '../kinds.js';
import { isStreetType, nameKey, numberKey, standardForm, wordsOf } from '../words.js';
import { createAreas } from './areas.js';

const TOWN_REACH_DEG = 0.2;
// Points in one cell, about 500 m across, share their nearest town.
const CELLS_PER_DEGREE = 200;
const ROWS_PER_STEP = 5000;

// Only `names` is searched by word. Houses are most of a region, and are found by their street.
// `city` is what an address states, and `town` is merely the nearest. `areas` lists the towns and
// postcodes that can be typed to narrow a search.
const SCHEMA = `
  pragma main.journal_mode = off;
  pragma scratch.journal_mode = off;
  pragma scratch.synchronous = off;
  create table scratch.found (id integer primary key, kind integer, name, street, number, city, postcode, lat, lng);
  create virtual table scratch.towns using rtree(id, south, north, west, east, +name);
  create table scratch.seen (key text primary key, nameId integer) without rowid;
  create table names (id integer primary key, kind integer, name, street, number, city, postcode, town, lat, lng);
  create virtual table nameWords using fts5(words, content='', detail=none, tokenize='ascii', prefix='1 2 3');
  create table houses (streetId integer, key text, number text, city text, postcode text, lat real, lng real);
  create table areas (key text, isPostcode integer, name text, lat real, lng real, radiusM real);
  create table summary (isNumberFirst integer, positions blob);
  begin;
`;

const FINISH = `
  create index housesByNumber on houses (streetId, key);
  create index housesByPosition on houses (cast(lat * 1000 as integer), lng);
  create index areasByKey on areas (key);
  commit;
`;

/** Collects entries with `add`. Then `finish` writes the search file and gives their count. */
export function createSearchFile(file, scratchFile) {
  const db = new Database(file);
  db.prepare('attach ? as scratch').run(scratchFile);
  db.exec(SCHEMA);
  const addFound = db.prepare('insert into found values (null, ?, ?, ?, ?, ?, ?, ?, ?)');
  const addTown = db.prepare('insert into towns values (null, ?, ?, ?, ?, ?)');
  let total = 0;

  function add({ kind, name, street, number, city, postcode }, lat, lng) {
    addFound.run(kind, name, street, number, city, postcode, lat, lng);
    if (kind === KIND.town) addTown.run(lat, lat, lng, lng, name);
    total += 1;
  }

  async function finish(onProgress) {
    const page = db.prepare('select * from found where id > ? order by id limit ?').raw();
    const index = createIndexer(db);
    const areas = createAreas(db);
    for (let done = 0; done < total; done += ROWS_PER_STEP) {
      for (const row of page.all(done, ROWS_PER_STEP)) {
        const [, kind, name, street, number, city, postcode, lat, lng] = row;
        const entry = { kind, name, street, number, city, postcode, lat, lng };
        index(entry);
        areas.note(entry);
      }
      onProgress?.(Math.min(1, (done + ROWS_PER_STEP) / total));
      // The routing engine, which is building meanwhile, stalls if its output goes unread.
      await letOthersRun();
    }
    areas.write();
    writeSummary(db);
    db.exec(FINISH);
    return db.prepare('select (select count(*) from names) + count(*) from houses').pluck().get();
  }

  return { add, finish, close: () => db.close() };
}

function remembering(compute) {
  const cache = new LRUCache({
    max: 50_000,
    memoMethod: (key, _, { context }) => compute(key, context),
  });
  return (key, context) => cache.get(key) ?? cache.memo(key, { context });
}

function cellOf({ lat, lng }, perDegree = CELLS_PER_DEGREE) {
  return Math.round(lat * perDegree) * 1e5 + Math.round(lng * perDegree);
}

function createIndexer(db) {
  const nearestTown = db.prepare(`
    select id, name from towns
    where north > @lat - ${TOWN_REACH_DEG} and south < @lat + ${TOWN_REACH_DEG}
      and east > @lng - ${TOWN_REACH_DEG} and west < @lng + ${TOWN_REACH_DEG}
    order by pow(south - @lat, 2) + pow((west - @lng) * cos(radians(@lat)), 2) limit 1`);
  const findSeen = db.prepare('select nameId from seen where key = ?').pluck();
  const markSeen = db.prepare('insert into seen values (?, ?)');
  const addName = db.prepare(
    'insert into names values (null, @kind, @name, @street, @number, @city, @postcode, @town, @lat, @lng)',
  );
  const addWords = db.prepare('insert into nameWords (rowid, words) values (?, ?)');
  const addHouse = db.prepare('insert into houses values (?, ?, ?, ?, ?, ?, ?)');
  const moveName = db.prepare('update names set lat = ?, lng = ? where id = ?');

  const keyOf = remembering((text) => nameKey(wordsOf(text)));
  const townOfCell = remembering(
    (cell, point) => nearestTown.get(point) ?? { id: `none ${cellOf(point, 10)}`, name: '' },
  );
  const idOfName = remembering((key, makeRow) => {
    const seenId = findSeen.get(key);
    if (seenId) return seenId;
    const row = makeRow();
    const id = addName.run(row).lastInsertRowid;
    const words = wordsOf(row.name);
    addWords.run(BigInt(id), [...words, ...words.map(standardForm)].join(' '));
    markSeen.run(key, id);
    return id;
  });

  return (entry) => {
    const { kind, name, street, number, city, postcode, lat, lng } = entry;
    const town = townOfCell(cellOf(entry), entry);
    if (kind === KIND.town || kind === KIND.spot) {
      // A named place is often on the map twice, as a point and as an outline.
      idOfName(`${kind}|${keyOf(name)}|${cellOf(entry)}`, () => ({ ...entry, town: town.name }));
      return;
    }
    // A street comes in many pieces. It gets one row for each town that it passes.
    const streetName = kind === KIND.street ? name : street;
    const streetId = idOfName(`${keyOf(streetName)}|${town.id}`, () => ({
      ...entry,
      kind: KIND.street,
      name: streetName,
      street: '',
      number: '',
      postcode: '',
      town: town.name,
    }));
    if (kind === KIND.street) moveName.run(lat, lng, streetId);
    else addHouse.run(streetId, numberKey(wordsOf(number)), number, city, postcode, lat, lng);
  };
}

/**
 * Stores every name's position in one list, so that a search can find the nearest of many matches
 * without reading their rows. Where streets have English names, house numbers are written first.
 */
function writeSummary(db) {
  const count = db.prepare('select count(*) from names').pluck().get();
  const positions = new Float32Array(2 * (count + 1));
  const streets = { all: 0, english: 0 };
  const rows = db.prepare('select id, kind, name, lat, lng from names');
  for (const { id, kind, name, lat, lng } of rows.iterate()) {
    positions.set([lat, lng], 2 * id);
    if (kind !== KIND.street) continue;
    streets.all += 1;
    if (wordsOf(name).some(isStreetType)) streets.english += 1;
  }
  db.prepare('insert into summary values (?, ?)').run(
    Number(streets.english >= streets.all / 5),
    Buffer.from(positions.buffer),
  );
  db.exec(`insert into nameWords (nameWords) values ('optimize')`);
}
