import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { spacing } from '../../theme';
import { formatDistance } from '../../utils/format';
import Text from '../ui/Text';
import { scaleStep } from './geometry';

const MAX_WIDTH = 88;

export default function ScaleBar({ metresPerPixel, bottom }) {
  const { colors } = useAppearance();
  const { metres, pixels } = scaleStep(metresPerPixel, MAX_WIDTH);
  return (
    <View
      aria-hidden
      testID="map-scale"
      style={[styles.scale, { bottom: bottom + spacing.xs, backgroundColor: colors.map.land }]}
    >
      <Text variant="caption" tone="supporting" allowFontScaling={false}>
        {formatDistance(metres)}
      </Text>
      <View style={[styles.bar, { width: pixels, borderColor: colors.supporting }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // It has a ground of its own, so that a street's name does not run through its figure.
  scale: {
    position: 'absolute',
    left: spacing.md,
    padding: spacing.xs,
    borderRadius: spacing.xs,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
