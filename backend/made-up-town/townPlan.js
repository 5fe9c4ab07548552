// One invented town, drawn in metres east and north of its centre as [x, y].

export const BLOCK_M = 240;
/** How many blocks lie between the centre and each edge of the street grid. */
export const BLOCKS = 10;
export const TOWN_SPACING_M = 20_000;

// From west to east, and from south to north.
const STREETS =
  'Adams Bridge Canal Depot Ferry Grove Harbor Jefferson Lincoln Market Main Mill Orchard Prairie Quarry Ridge Station Tanner Union Valley Water';
const AVENUES =
  '1st 2nd 3rd 4th 5th Alder Birch Cedar Oak Elm Central Maple Pine Eastern Poplar Rowan Spruce Sycamore Walnut Willow Yew';
// Each block has these house numbers, added to its hundred.
const HOUSES_IN_BLOCK = [0, 23, 34, 45, 68, 81];
const SETBACK_M = 22;

const edge = BLOCKS * BLOCK_M;
const border = TOWN_SPACING_M / 2;
const gridLines = Array.from({ length: 2 * BLOCKS + 1 }, (_, line) => line * BLOCK_M - edge);

const ROADS = [
  ...STREETS.split(' ').map((name, line) => ({
    name: `${name} Street`,
    line,
    at: (along, aside = 0) => [gridLines[line] + aside, along],
  })),
  ...AVENUES.split(' ').map((name, line) => ({
    name: `${name} Avenue`,
    line,
    at: (along, aside = 0) => [along, gridLines[line] + aside],
  })),
].flatMap((road) =>
  road.name === 'Main Street'
    ? [
        { ...road, name: 'North Main Street', corners: gridLines.slice(BLOCKS) },
        { ...road, name: 'South Main Street', corners: gridLines.slice(0, BLOCKS + 1).reverse() },
      ]
    : { ...road, corners: gridLines },
);

export const HOUSES = ROADS.flatMap(({ name, at, corners }) =>
  corners.slice(1).flatMap((end, block) =>
    HOUSES_IN_BLOCK.map((rest) => {
      const along = corners[block] + (end - corners[block]) * (0.2 + rest * 0.007);
      const point = at(Math.round(along), rest % 2 ? SETBACK_M : -SETBACK_M);
      return { street: name, number: String((block + 1) * 100 + rest), point };
    }),
  ),
);

export const LANDMARKS = {
  school: { name: 'Lincoln Elementary School', point: [120, 900], tags: { amenity: 'school' } },
  library: { name: 'Carnegie Library', point: [-360, 50], tags: { amenity: 'library' } },
  park: { name: 'Riverside Park', point: [-2040, -600], tags: { leisure: 'park' } },
  green: { name: 'Founders Green', point: [600, 360], tags: { leisure: 'park' } },
  work: { name: 'Eastgate Works', point: [9000, 50], tags: { office: 'company' } },
};

function square([x, y], half) {
  const corners = [-1, 1, 1, -1, -1];
  return corners.map((side, index) => [x + side * half, y + corners.at(index - 1) * half]);
}

/** The town's `{ point, tags }` spots, `{ points, tags }` ways, and one lake with an island. */
export function planTown({ name, postcode }) {
  const spots = [{ point: [0, 0], tags: { place: 'town', name } }];
  const ways = [...roadWays(), riverWay()];
  for (const { street, number, point } of HOUSES) {
    const tags = {
      'addr:housenumber': number,
      'addr:street': street,
      'addr:city': name,
      'addr:postcode': postcode,
    };
    // Real maps hold some houses as points and others as outlines.
    if (number % 2) spots.push({ point, tags });
    else ways.push({ points: square(point, 6), tags: { ...tags, building: 'house' } });
  }
  for (const landmark of Object.values(LANDMARKS)) {
    const points = square(landmark.point, landmark.tags.leisure ? 90 : 18);
    ways.push({ points, tags: { ...landmark.tags, name: landmark.name } });
  }
  return { spots, ways, lake: planLake([3700, 1600]) };
}

function roadWays() {
  const grid = ROADS.map(({ name, line, at, corners }) => {
    const lesser = line % 5 === 0 ? 'tertiary' : 'residential';
    const tags = { name, highway: line === BLOCKS ? 'primary' : lesser };
    return { points: corners.map((along) => at(along)), tags: { ...tags, maxspeed: '40' } };
  });
  // These end half way to the next town, whose own roads meet them there.
  const country = [-1, 1].flatMap((side) => {
    const ends = [side * edge, side * border];
    const tags = { highway: 'trunk', maxspeed: '40' };
    return [
      { points: ends.map((x) => [x, 0]), tags: { ...tags, name: 'Old Post Road' } },
      { points: ends.map((y) => [0, y]), tags: { ...tags, name: 'Meridian Highway' } },
    ];
  });
  return [...grid, ...country];
}

function riverWay() {
  const points = Array.from({ length: 101 }, (_, step) => [
    Math.round(-2750 + 220 * Math.sin((step * Math.PI) / 5)),
    (step * TOWN_SPACING_M) / 100 - border,
  ]);
  return { points, tags: { waterway: 'river', name: 'Slow River' } };
}

function planLake([x, y]) {
  const shore = Array.from({ length: 25 }, (_, step) => {
    const angle = ((step % 24) * Math.PI) / 12;
    const reach = 700 + 120 * Math.sin(3 * angle);
    return [Math.round(x + reach * Math.cos(angle)), Math.round(y + reach * Math.sin(angle))];
  });
  return {
    tags: { type: 'multipolygon', natural: 'water', name: 'Heron Lake' },
    parts: [
      { role: 'outer', points: shore.slice(0, 13) },
      { role: 'outer', points: shore.slice(12).reverse() },
      { role: 'inner', points: square([x + 250, y - 250], 70) },
    ],
  };
}
