import { destination, distanceM } from '@family/common/geo';
import { MAX_STREET_ZOOM } from '@family/common/regionInputs';
import { KIND } from '../kinds.js';
import { positionsOf } from '../shapeFile.js';

// Something is "near" a position up to these distances.
const HOUSE_M = 60;
const STREET_M = 200;
const TOWN_M = 5000;

function addressOf(street, number, isNumberFirst) {
  return (isNumberFirst ? `${number} ${street}` : `${street} ${number}`).trim();
}

/** A search result's label. The house number goes on the side where it was typed. */
export function labelOfMatch(store, { place, isNumberFirst = store.isNumberFirst }) {
  const { kind, name, street, number, city, town } = place;
  if (kind === KIND.town) return name;
  const where = city || (town && `near ${town}`);
  return [name, addressOf(street, number, isNumberFirst), where].filter(Boolean).join(', ');
}

/** Names the nearest house, street or town, in no more `detail` than the position deserves. */
export function labelOfPosition({ store, shapesIn }, { detail, ...point }) {
  if (detail === 'town') return nearest(point, TOWN_M, store.townsIn)?.name ?? null;
  const house = detail === 'house' && nearest(point, HOUSE_M, store.housesIn);
  if (house) return addressOf(house.name, house.number, store.isNumberFirst);
  // A region from release 1.0 has no street shapes, so there the nearest house names the street.
  const streetsIn = shapesIn ? (box) => closestStreetPoints(shapesIn, box, point) : store.housesIn;
  return nearest(point, STREET_M, streetsIn)?.name ?? null;
}

function nearest(point, reachM, listIn) {
  const [north, east, south, west] = [0, 90, 180, 270].map((bearing) =>
    destination(point, reachM, bearing),
  );
  let best = null;
  for (const found of listIn({
    north: north.lat,
    east: east.lng,
    south: south.lat,
    west: west.lng,
  })) {
    const awayM = distanceM(point, found);
    if (awayM <= (best?.awayM ?? reachM)) best = { ...found, awayM };
  }
  return best;
}

function closestStreetPoints(shapesIn, box, point) {
  return shapesIn(box, MAX_STREET_ZOOM, 'edges')
    .filter(({ name }) => name)
    .flatMap(({ name, parts }) =>
      parts
        .map(positionsOf)
        .flatMap((line) =>
          line.slice(1).map((end, index) => ({ name, ...closestBetween(line[index], end, point) })),
        ),
    );
}

function closestBetween([startLng, startLat], [endLng, endLat], { lat, lng }) {
  const narrowing = Math.cos((lat * Math.PI) / 180) ** 2;
  const [east, north] = [endLng - startLng, endLat - startLat];
  const along = (lng - startLng) * east * narrowing + (lat - startLat) * north;
  const share = Math.max(0, Math.min(1, along / (east * east * narrowing + north * north) || 0));
  return { lat: startLat + share * north, lng: startLng + share * east };
}
