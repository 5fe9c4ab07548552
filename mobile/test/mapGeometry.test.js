import { destination, distanceM } from '@family/common/geo';
import { boundsAround, outlineOf, scaleStep } from '../src/components/map/geometry';
import { arrangePins, LABEL } from '../src/components/map/pinLayout';

const HOME = { lat: 47.14, lng: 9.52 };

const CAMERA = { ...HOME, metresPerPixel: 2, width: 390, height: 400 };

const slotsOf = (pins, camera) =>
  arrangePins(pins, { ...CAMERA, ...camera }).map(({ slot }) => slot);

test('the labels of six people in one place do not overlap, and their dots stay put', () => {
  const pins = Array(6).fill(HOME);
  const slots = slotsOf(pins);
  slots.forEach((slot, index) =>
    slots.slice(index + 1).forEach((other) => {
      const apart =
        Math.abs(slot.x - other.x) >= LABEL.width || Math.abs(slot.y - other.y) >= LABEL.height;
      expect(apart).toBe(true);
    }),
  );
  arrangePins(pins, CAMERA).forEach((pin) => expect(pin).toMatchObject(HOME));
});

test('a label stands above its dot, unless that would hide someone', () => {
  expect(slotsOf([HOME])[0].y).toBeLessThan(0);
  expect(slotsOf([HOME, destination(HOME, 70, 0)])[0].y).toBeGreaterThan(0);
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
