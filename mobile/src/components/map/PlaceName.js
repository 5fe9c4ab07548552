import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing } from '../../theme';
import Text from '../ui/Text';

/** Hangs just below a circle's centre, clear of any pin that stands there. */
export default function PlaceName({ name }) {
  const { colors } = useAppearance();
  return (
    <View style={styles.slot}>
      <Text
        variant="caption"
        tone="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[styles.name, { backgroundColor: colors.glass }]}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Padded evenly about the centre, since the two phone maps anchor a marker differently.
  slot: { height: 68, justifyContent: 'flex-end', pointerEvents: 'none' },
  name: {
    maxWidth: 140,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
});
