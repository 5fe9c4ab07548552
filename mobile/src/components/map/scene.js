import { spacing } from '../../theme';
import { arrangePins, PIN_SIZE } from './geometry';

const NO_INSETS = { top: 0, bottom: 0 };

/** What both maps draw, worked out from MapCanvas's props. */
export function sceneOf(
  { pins = [], circles = [], focus, center, insets },
  colors,
  metresPerPixel,
) {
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
  const labelRoom = PIN_SIZE.height + PIN_SIZE.stem + spacing.md;
  const side = pins.length > 0 ? PIN_SIZE.width / 2 : spacing.xl;

  return {
    pins: arrangePins(pins, metresPerPixel),
    discs: [...placeDiscs, ...accuracyDiscs],
    names: circles.filter(({ name }) => name),
    targets: [focus, everything, center && [center]].find((list) => list?.length > 0) ?? [],
    insets: { ...NO_INSETS, ...insets },
    margins: {
      top: pins.length > 0 ? labelRoom : spacing.xl,
      bottom: pins.length > 1 ? labelRoom : spacing.xl,
      left: side,
      right: side,
    },
  };
}
