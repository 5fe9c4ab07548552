import { distanceM } from '@family/common/geo';

const SAMPLE_SIZE = 1000;

const median = (values) => values.sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** The `{ lat, lng, radiusM }` around the middle half of a region's names, which strays do not move. */
export function middleOf({ positions }) {
  const count = positions.length / 2 - 1;
  const sample = [];
  for (let id = 1; id <= count; id += Math.ceil(count / SAMPLE_SIZE)) {
    sample.push({ lat: positions[2 * id], lng: positions[2 * id + 1] });
  }
  const centre = {
    lat: median(sample.map(({ lat }) => lat)),
    lng: median(sample.map(({ lng }) => lng)),
  };
  return { ...centre, radiusM: Math.round(median(sample.map((name) => distanceM(centre, name)))) };
}
