import { destination, distanceM } from '@family/common/geo';
import { arrangePins, boundsAround, outlineOf, scaleStep } from '../src/components/map/geometry';

const HOME = { lat: 47.14, lng: 9.52 };

const slotsOf = (pins, metresPerPixel) =>
  arrangePins(pins, metresPerPixel).map(
    ({ below, lift }) => `${below ? 'below' : 'above'} ${lift}`,
  );

test('pins in one place each get a slot of their own, and keep their positions', () => {
  const pins = [HOME, HOME, HOME, HOME];
  expect(new Set(slotsOf(pins, 2)).size).toBe(4);
  arrangePins(pins, 2).forEach((pin) => expect(pin).toMatchObject(HOME));
});

test('two pins make way for each other only when zoomed out', () => {
  const pins = [HOME, destination(HOME, 1000, 90)];
  expect(slotsOf(pins, 2)).toEqual(['above 0', 'above 0']);
  expect(slotsOf(pins, 20).sort()).toEqual(['above 0', 'below 0']);
});

test('a label does not hide the dot of someone just to the north', () => {
  expect(slotsOf([HOME, destination(HOME, 50, 0)], 1)).toEqual(['below 0', 'above 0']);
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
