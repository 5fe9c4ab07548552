import { writeExtract } from './extractWriter.js';
import { installCachedRegion } from './regionCache.js';
import { BLOCK_M, BLOCKS, HOUSES, LANDMARKS, planTown, TOWN_SPACING_M } from './townPlan.js';

// Springfield is an invented town for the demo, the tests and the benchmarks. Repeated on a grid,
// it makes a state whose towns all share their street names.

export const TOWN_CENTRE = { lat: 47.115362, lng: 9.652735 };
const METRES_PER_DEGREE = 111195;
const EASTWARD_METRES_PER_DEGREE = METRES_PER_DEGREE * Math.cos((TOWN_CENTRE.lat * Math.PI) / 180);
const NAME_STARTS =
  'Spring Fair Ash Brook Clay Dun Elder Fox Glen Hazel Iron King Lark Moss North Otter Pen Red Stone Thorn';
const NAME_ENDS =
  'field view ford ton ville burg dale wood port haven mont bury wick stead crest mere gate holm worth ley';

function pointAt([x, y]) {
  return {
    lat: TOWN_CENTRE.lat + y / METRES_PER_DEGREE,
    lng: TOWN_CENTRE.lng + x / EASTWARD_METRES_PER_DEGREE,
  };
}

function house(name, address) {
  const { point } = HOUSES.find(({ number, street }) => `${number} ${street}` === address);
  return { name, address, ...pointAt(point) };
}

function landmark({ name, point }) {
  return { name, address: name, ...pointAt(point) };
}

/** Places in Springfield. Searching for a spot's `address` finds it. */
export const SPOTS = {
  home: house('Home', '1934 Eastern Avenue'),
  secondHome: house('Second home', '123 North Main Street'),
  thirdHome: house('Third home', '645 Birch Avenue'),
  school: landmark(LANDMARKS.school),
  park: landmark(LANDMARKS.park),
  library: landmark(LANDMARKS.library),
  work: landmark(LANDMARKS.work),
};

/** The corners of a drive between two points of Springfield, along its streets. */
export function streetsBetween(from, to) {
  const [start, end] = [from, to].map(wayToCorner);
  const turn = [end.at(-1)[0], start.at(-1)[1]];
  const corners = [from, ...[...start, turn, ...end.reverse()].map(pointAt), to];
  return corners
    .map(({ lat, lng }) => ({ lat, lng }))
    .filter(({ lat, lng }, at) => lat !== corners[at - 1]?.lat || lng !== corners[at - 1].lng);
}

/** The nearest point on a street, and then the nearest corner of the grid. */
function wayToCorner({ lat, lng }) {
  const x = (lng - TOWN_CENTRE.lng) * EASTWARD_METRES_PER_DEGREE;
  const y = (lat - TOWN_CENTRE.lat) * METRES_PER_DEGREE;
  const [cornerX, cornerY] = [x, y].map(
    (metres) => BLOCK_M * Math.max(-BLOCKS, Math.min(BLOCKS, Math.round(metres / BLOCK_M))),
  );
  const [offX, offY] = [Math.abs(x - cornerX), Math.abs(y - cornerY)];
  // Beyond the grid, the only roads are the two that cross at the centre.
  if (offX > BLOCK_M) return [x, cornerX].map((east) => [east, 0]);
  if (offY > BLOCK_M) return [y, cornerY].map((north) => [0, north]);
  return [offX < offY ? [cornerX, y] : [x, cornerY], [cornerX, cornerY]];
}

/** The `{ name, postcode, lat, lng }` of each town in a state of up to 400. Springfield is first. */
export function townsOfState(count) {
  const columns = Math.ceil(Math.sqrt(count));
  const [starts, ends] = [NAME_STARTS.split(' '), NAME_ENDS.split(' ')];
  return Array.from({ length: count }, (_, index) => {
    const centre = [index % columns, Math.floor(index / columns)].map((n) => n * TOWN_SPACING_M);
    const round = Math.floor(index / starts.length);
    const name = starts[index % starts.length] + ends[(index + round) % ends.length];
    return { name, postcode: String(62701 + index), centre, ...pointAt(centre) };
  });
}

/** The state's elements, in the order of a sorted extract: nodes, then ways, then relations. */
export function* blocksOfState(count) {
  for (const type of ['nodes', 'ways', 'relations']) {
    const ids = { last: 0, onBorders: new Map() };
    for (const town of townsOfState(count)) yield elementsOf(town, ids)[type];
  }
}

function elementsOf(town, ids) {
  const { spots, ways, lake } = planTown(town);
  const inTown = new Map();
  const nodes = [];

  function nodeAt(point, tags) {
    const inState = [point[0] + town.centre[0], point[1] + town.centre[1]];
    const isOnBorder = point.some((metres) => Math.abs(metres) === TOWN_SPACING_M / 2);
    const known = isOnBorder ? ids.onBorders : inTown;
    const key = inState[0] * 1e7 + inState[1];
    if (!known.has(key)) {
      known.set(key, ++ids.last);
      nodes.push({ type: 'node', id: ids.last, tags, ...pointAt(inState) });
    }
    return known.get(key);
  }

  function wayOf({ points, tags }) {
    return { type: 'way', refs: points.map((point) => nodeAt(point)), id: ++ids.last, tags };
  }

  spots.forEach(({ point, tags }) => nodeAt(point, tags));
  const allWays = [...lake.parts, ...ways].map(wayOf);
  const members = lake.parts.map(({ role }, index) => ({ role, ref: allWays[index].id }));
  const relations = [{ type: 'relation', id: ++ids.last, tags: lake.tags, members }];
  return { nodes, ways: allWays, relations };
}

/** Writes Springfield, or a state of that many `towns`, as an .osm.pbf extract. */
export function writeTown(file, { towns = 1 } = {}) {
  return writeExtract(file, blocksOfState(towns));
}

/** Puts the same in a data folder as a prepared region, before its backend starts. */
export function installTown(dataDir, { towns = 1 } = {}) {
  return installCachedRegion(dataDir, `towns-${towns}`, (file) => writeTown(file, { towns }));
}
