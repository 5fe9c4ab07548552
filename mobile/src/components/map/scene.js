import { spacing } from '../../theme';
import { arrangeLabels, TAG } from './pinLayout';

export const PATH_WIDTH = 4;

/** What both maps draw, worked out from MapCanvas's props. */
export function sceneOf(content, colors, camera) {
  const {
    pins = [],
    circles = [],
    markers = [],
    path = [],
    paths = [path],
    focus,
    center,
  } = content;
  const lines = paths.map((line) => (Array.isArray(line) ? { points: line } : line));
  const everything = [pins, circles, markers, ...lines.map(({ points }) => points)].flat();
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
  const places = circles.filter(({ name }) => name);
  const labelRoom = TAG.height + spacing.xl;
  const side = pins.length > 0 ? TAG.width / 2 + spacing.sm : spacing.xl;

  return {
    ...arrangeLabels({ pins, markers, places, coveredCorner: content.coveredCorner }, camera),
    discs: [...placeDiscs, ...accuracyDiscs],
    markers,
    lines: lines.filter(({ points }) => points.length > 1),
    targets: [focus, everything, center && [center]].find((list) => list?.length > 0) ?? [],
    margins: {
      top: pins.length > 0 ? labelRoom : spacing.xl,
      bottom: pins.length > 1 ? labelRoom : spacing.xl,
      left: side,
      right: side,
    },
  };
}
