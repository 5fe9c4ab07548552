import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing } from '../../theme';
import Touchable from './Touchable';

/** A switch after its words. Tapping the words flips it too, which makes a far larger target. */
export default function SwitchRow({ label, value, disabled, onChange, style, children }) {
  const { colors } = useAppearance();
  const tracks = { true: colors.gradient[0], false: colors.fieldBorder };
  const track = tracks[Boolean(value)];
  // A browser's switch is small, and its white thumb would vanish where it overhangs a white card.
  const inBrowser = Platform.OS === 'web' && {
    height: 24,
    borderRadius: radius.full,
    backgroundColor: track,
    boxShadow: `0 0 0 3px ${track}`,
  };
  return (
    <View style={styles.row}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[style, styles.words]}
      >
        {children}
      </Touchable>
      <Switch
        accessibilityLabel={label}
        value={value}
        disabled={Boolean(disabled)}
        onValueChange={(next) => onChange(next)}
        trackColor={tracks}
        ios_backgroundColor={colors.fieldBorder}
        thumbColor={colors.onGradient}
        color={colors.onGradient}
        style={[styles.switch, inBrowser]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  words: { flex: 1 },
  switch: { alignSelf: 'center' },
});
