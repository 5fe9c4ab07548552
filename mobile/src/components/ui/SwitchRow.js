import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useAppearance } from '../../context/AppearanceContext';
import { spacing } from '../../theme';
import Touchable from './Touchable';

/** A switch after its words. Tapping the words flips it too, which makes a far larger target. */
export default function SwitchRow({ label, value, disabled, onChange, style, children }) {
  const { colors } = useAppearance();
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
        trackColor={{ true: colors.gradient[0], false: colors.fieldBorder }}
        ios_backgroundColor={colors.fieldBorder}
        thumbColor={colors.onGradient}
        color={colors.onGradient}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  words: { flex: 1 },
  // A phone's switch has its own size, and a browser's would be too small to tap.
  switch: { alignSelf: 'center', ...Platform.select({ web: { height: 24 } }) },
});
