import { spacing } from '../../theme';
import { PIN_SIZE, stackPins } from './geometry';

const NO_INSETS = { top: 0, bottom: 0 };

/** What both maps draw, worked out from MapCanvas's props. */
export function sceneOf(
  { pins = [], circles = [], focus, center, insets },
  colors,
  metresPerPixel,
) {
  const everything = [...pins, ...circles];
  const stacked = stackPins(pins, metresPerPixel);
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
  const tallest = Math.max(0, ...stacked.map(({ lift }) => lift + PIN_SIZE.height + PIN_SIZE.stem));
  const side = pins.length > 0 ? PIN_SIZE.width / 2 : spacing.xl;

  return {
    pins: stacked,
    discs: [...placeDiscs, ...accuracyDiscs],
    names: circles.filter(({ name }) => name),
    targets: [focus, everything, center && [center]].find((list) => list?.length > 0) ?? [],
    insets: { ...NO_INSETS, ...insets },
    margins: { top: tallest + spacing.lg, bottom: spacing.xxl, left: side, right: side },
  };
}
