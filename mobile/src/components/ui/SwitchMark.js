import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius } from '../../theme';

/** The picture of a switch. Its whole row is the control, which makes a far larger target. */
export default function SwitchMark({ on }) {
  const { colors } = useAppearance();
  const backgroundColor = on ? colors.gradient[0] : colors.fieldBorder;
  return (
    <View style={[styles.track, on && styles.on, { backgroundColor }]}>
      <View style={[styles.thumb, { backgroundColor: colors.onGradient }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.full },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.full },
});
