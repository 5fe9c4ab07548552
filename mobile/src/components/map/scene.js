import { spacing } from '../../theme';
import { arrangePins, LABEL } from './pinLayout';

/** What both maps draw, worked out from MapCanvas's props. */
export function sceneOf({ pins = [], circles = [], focus, center }, colors, camera) {
  const everything = [...pins, ...circles];
  const accuracyDiscs = pins
    .filter(({ accuracyM }) => accuracyM > 0)
    .map(({ id, lat, lng, accuracyM, muted }) => {
      const color = muted ? colors.faint : colors.info;
      return { key: `accuracy-${id}`, lat, lng, radiusM: accuracyM, color, outline: 0.5 };
    });
  const placeDiscs = circles.map((circle) => ({
    ...circle,
    key: `circle-${circle.id}`,
    color: colors.accent,
    outline: 1.5,
  }));
  const labelRoom = LABEL.height + spacing.xl;
  const side = pins.length > 0 ? LABEL.width / 2 + spacing.sm : spacing.xl;

  return {
    pins: arrangePins(pins, camera),
    discs: [...placeDiscs, ...accuracyDiscs],
    names: circles.filter(({ name }) => name),
    targets: [focus, everything, center && [center]].find((list) => list?.length > 0) ?? [],
    margins: {
      top: pins.length > 0 ? labelRoom : spacing.xl,
      bottom: pins.length > 1 ? labelRoom : spacing.xl,
      left: side,
      right: side,
    },
  };
}
