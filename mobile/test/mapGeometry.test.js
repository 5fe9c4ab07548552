import { destination, distanceM } from '@family/common/geo';
import fc from 'fast-check';
import { boundsAround, offsetM, outlineOf, scaleStep } from '../src/components/map/geometry';
import { arrangeLabels, NAME } from '../src/components/map/pinLayout';

const HOME = { lat: 47.14, lng: 9.52 };

const CAMERA = { ...HOME, metresPerPixel: 2, width: 390, height: 400 };

const slotsOf = (pins) => arrangeLabels({ pins }, CAMERA).pins.map(({ slot }) => slot);

function boxOf(point, { x, y, width, height }) {
  const { east, north } = offsetM(CAMERA, point);
  return {
    x: x + east / CAMERA.metresPerPixel,
    y: y - north / CAMERA.metresPerPixel,
    width,
    height,
  };
}

const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 - 1 &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 - 1;

test('the labels of up to six people hide neither each other nor a place’s name', () => {
  const nearHome = fc
    .tuple(fc.integer({ min: 0, max: 150 }), fc.integer({ min: 0, max: 359 }))
    .map(([metres, bearing]) => destination(HOME, metres, bearing));
  const places = fc.array(
    nearHome.map((point) => ({ ...point, name: 'School' })),
    { maxLength: 2 },
  );
  const hidesNothing = (pins, named) => {
    const arranged = arrangeLabels({ pins, places: named }, CAMERA);
    const boxes = [
      ...arranged.pins.map((pin) => boxOf(pin, pin.slot)),
      ...arranged.names.map((name) => boxOf(name, { x: 0, y: name.shift, width: 60, ...NAME })),
    ];
    expect(arranged.pins).toMatchObject(pins);
    expect(arranged.names).toHaveLength(named.length);
    expect(
      boxes.filter((box, at) => boxes.slice(0, at).some((other) => overlap(box, other))),
    ).toEqual([]);
  };
  fc.assert(fc.property(fc.array(nearHome, { maxLength: 6 }), places, hidesNothing), { seed: 18 });
});

test('tags that would collide shrink to avatars, and those with room do not', () => {
  expect(slotsOf([HOME, HOME]).some(({ isShrunk }) => isShrunk)).toBe(false);
  expect(slotsOf(Array(6).fill(HOME)).at(-1).isShrunk).toBe(true);
});

test('a label stands above its dot, unless that would hide someone', () => {
  expect(slotsOf([HOME])[0].y).toBeLessThan(0);
  expect(slotsOf([HOME, destination(HOME, 70, 0)])[0].y).toBeGreaterThan(0);
});

test('a tag slides only as far as it must to stay in view', () => {
  expect(slotsOf([destination(HOME, 250, 90)])[0]).toMatchObject({ x: -14, width: 156 });
});

test('a tag with no battery level is narrower', () => {
  const widthOf = (pin) => slotsOf([{ ...HOME, title: 'Omar', ...pin }])[0].width;
  expect(widthOf({ batteryPct: null })).toBeLessThan(widthOf({ batteryPct: 0 }));
});

test('a label at the top edge hangs down into view', () => {
  expect(slotsOf([destination(HOME, 390, 0)])[0].y).toBeGreaterThan(0);
});

test('a family on both sides of the date line is fitted the short way round', () => {
  const { west, east } = boundsAround([
    { lat: -16.8, lng: 179.9 },
    { lat: -16.8, lng: -179.9 },
  ]);
  expect(east - west).toBeCloseTo(0.2, 1);
});

test('a circle is a closed ring at its radius', () => {
  const ring = outlineOf({ ...HOME, radiusM: 150 });
  expect(ring.at(-1)).toEqual(ring[0]);
  ring.forEach(([lng, lat]) => expect(distanceM(HOME, { lat, lng })).toBeCloseTo(150, 3));
});

test.each([
  [1, 50, 50],
  [3, 200, 200 / 3],
  [150, 10000, 10000 / 150],
])('at %d m to a pixel the scale shows %d m', (metresPerPixel, metres, pixels) => {
  expect(scaleStep(metresPerPixel, 88)).toEqual({ metres, pixels });
});
