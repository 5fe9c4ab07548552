import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius } from '../../theme';
import Text from '../ui/Text';
import { NAME } from './pinLayout';

/** A place's name, drawn `shift` pixels below its centre, or above it if that is negative. */
export default function PlaceName({ name, shift }) {
  const { colors } = useAppearance();
  // The frame is even about the centre, since the two phone maps anchor a marker differently.
  const frame = {
    height: 2 * Math.abs(shift) + NAME.height,
    justifyContent: shift > 0 ? 'flex-end' : 'flex-start',
  };
  return (
    <View collapsable={false} style={[styles.frame, frame]}>
      <Text
        testID="place-name"
        variant="caption"
        tone="accent"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.name, { backgroundColor: colors.card }]}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  name: {
    maxWidth: NAME.maxWidth,
    paddingHorizontal: NAME.padding,
    paddingVertical: 2,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
});
