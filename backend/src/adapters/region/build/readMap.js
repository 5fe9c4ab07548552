import Database from 'better-sqlite3';
import { readExtract } from './extract.js';
import { wordsOf } from '../words.js';

// Among equally good matches, the lower kind is listed first.
const KIND = { town: 0, street: 1, spot: 2, address: 3 };
const TOWN_TAGS = new Set(['city', 'town', 'village', 'suburb', 'hamlet']);
const SPOT_KEYS = ['amenity', 'building', 'leisure', 'office', 'shop', 'tourism', 'place', 'club'];
const TOWN_REACH_DEG = 0.2;
const ROWS_PER_STEP = 5000;

// Everything that grows with the extract is kept on disk, in the scratch database.
const SCHEMA = `
  pragma main.journal_mode = off;
  pragma scratch.journal_mode = off;
  pragma scratch.synchronous = off;
  create table scratch.nodes (id integer primary key, lat real, lng real);
  create table scratch.ways (id integer primary key, node integer);
  create table scratch.found (id integer primary key, kind, name, street, number, city, postcode, lat, lng);
  create virtual table scratch.towns using rtree(id, south, north, west, east, +name);
  create table scratch.seen (key text primary key) without rowid;
  create table entries (
    id integer primary key, kind integer, name text, street text, number text, town text,
    titleWords text, numberWords text, townWords text, lat real, lng real
  );
  create virtual table entryWords using fts5(own, area, content='', tokenize='ascii', prefix='2 3');
`;

/** Writes the searchable towns, streets, named spots and addresses, and gives their count. */
export async function buildAddresses({ extract, file, scratchFile, onProgress }) {
  const db = new Database(file);
  try {
    db.prepare('attach ? as scratch').run(scratchFile);
    db.exec(SCHEMA);
    const collect = db.transaction(createCollector(db));
    await readExtract(extract, (elements, fraction) => {
      collect(elements);
      onProgress('reading', fraction);
    });
    indexFound(db, (fraction) => onProgress('indexing', fraction));
    db.exec(`insert into entryWords (entryWords) values ('optimize')`);
    return db.prepare('select count(*) from entries').pluck().get();
  } finally {
    db.close();
  }
}

/** An extract lists nodes, then ways, then relations, so one pass can place them all. */
function createCollector(db) {
  const addNode = db.prepare('insert or replace into nodes values (?, ?, ?)');
  const addWay = db.prepare('insert or replace into ways values (?, ?)');
  const addFound = db.prepare(
    'insert into found values (null, @kind, @name, @street, @number, @city, @postcode, @lat, @lng)',
  );
  const centreOf = (nodeIds) =>
    db.prepare(`select (min(lat) + max(lat)) / 2 as lat, (min(lng) + max(lng)) / 2 as lng
                from nodes where id in (${nodeIds})`);
  const centreOfNodes = centreOf('select value from json_each(?)');
  const centreOfWays = centreOf(
    'select node from ways where id in (select value from json_each(?))',
  );

  function pointOf({ type, lat, lon, refs, members }) {
    if (type === 'node') return { lat, lng: lon };
    if (type === 'way') {
      const isOutline = refs[0] === refs.at(-1);
      return centreOfNodes.get(JSON.stringify(isOutline ? refs : [middle(refs)]));
    }
    const ways = members.filter((member) => member.type === 'way');
    return centreOfWays.get(JSON.stringify(ways.map((way) => way.ref)));
  }

  return (elements) => {
    for (const element of elements) {
      if (element.type === 'node') addNode.run(element.id, element.lat, element.lon);
      if (element.type === 'way') addWay.run(element.id, middle(element.refs));
      const entries = element.tags ? entriesOf(element) : [];
      if (entries.length === 0) continue;
      const point = pointOf(element);
      // An outline cut off by the extract's edge may have no nodes inside it.
      if (point.lat !== null) entries.forEach((entry) => addFound.run({ ...entry, ...point }));
    }
  };
}

function middle(list) {
  return list[Math.floor(list.length / 2)];
}

/** What someone might search for to find this element: its name, and each of its house numbers. */
function entriesOf({ type, tags }) {
  const street = tags['addr:street'] ?? tags['addr:place'] ?? '';
  const numbers = (street && tags['addr:housenumber']?.match(/[^,;\s][^,;]*/g)) || [];
  const shared = { street, city: tags['addr:city'] ?? '', postcode: tags['addr:postcode'] ?? '' };
  const entries = numbers.map((number) => ({ ...shared, kind: KIND.address, name: '', number }));
  const kind = tags.name ? kindOfNamed(type, tags) : null;
  if (kind !== null) entries.push({ ...shared, kind, name: tags.name, number: numbers[0] ?? '' });
  return entries;
}

function kindOfNamed(type, tags) {
  if (type === 'node' && TOWN_TAGS.has(tags.place)) return KIND.town;
  if (type === 'way' && tags.highway) return KIND.street;
  return SPOT_KEYS.some((key) => tags[key]) || tags.railway === 'station' ? KIND.spot : null;
}

function indexFound(db, onProgress) {
  db.exec(
    `insert into towns select id, lat, lat, lng, lng, name from found where kind = ${KIND.town}`,
  );
  const total = db.prepare('select count(*) from found').pluck().get();
  const page = db.prepare('select * from found where id > ? order by id limit ?');
  const index = db.transaction(createIndexer(db));
  for (let done = 0; done < total; done += ROWS_PER_STEP) {
    index(page.all(done, ROWS_PER_STEP));
    onProgress(Math.min(1, (done + ROWS_PER_STEP) / total));
  }
}

function createIndexer(db) {
  const nearestTowns = db.prepare(`
    select id, name from towns
    where north > @lat - ${TOWN_REACH_DEG} and south < @lat + ${TOWN_REACH_DEG}
      and east > @lng - ${TOWN_REACH_DEG} and west < @lng + ${TOWN_REACH_DEG}
    order by pow(south - @lat, 2) + pow((west - @lng) * cos(radians(@lat)), 2) limit 3`);
  const markSeen = db.prepare('insert or ignore into seen values (?)');
  const addEntry = db.prepare(`insert into entries values
    (@id, @kind, @name, @street, @number, @town, @titleWords, @numberWords, @townWords, @lat, @lng)`);
  const addWords = db.prepare('insert into entryWords (rowid, own, area) values (?, ?, ?)');
  const folded = (...texts) => wordsOf(texts.join(' ')).join(' ');

  return (rows) => {
    for (const row of rows) {
      const towns = nearestTowns.all(row);
      const own = folded(row.name, row.street, row.number);
      // A street comes in many pieces, and a house is often both a point and an outline.
      if (markSeen.run(`${row.kind === KIND.town}|${own}|${towns[0]?.id}`).changes === 0) continue;
      // Most addresses name no town, and the nearest is not always the postal one.
      const nearby = row.kind === KIND.town ? [] : towns.map((town) => town.name);
      addEntry.run({
        ...row,
        town: row.city || (nearby.length > 0 ? `near ${nearby[0]}` : ''),
        titleWords: folded(row.name || row.street),
        numberWords: folded(row.number),
        townWords: folded(row.city || towns[0]?.name),
      });
      addWords.run(row.id, own, folded(row.city, row.postcode, ...nearby));
    }
  };
}
