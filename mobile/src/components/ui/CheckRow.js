import { StyleSheet, View } from 'react-native';
import { Checkbox } from 'react-native-paper';
import { useAppearance } from '../../context/AppearanceContext';
import { spacing, TOUCH_TARGET } from '../../theme';
import FieldError from './FieldError';
import Text from './Text';
import Touchable from './Touchable';

// Paper draws its box with this much room around it.
const BOX = { size: 36, padding: 6 };

export default function CheckRow({
  label,
  hint,
  checked,
  onChange,
  error,
  disabled,
  accessibilityLabel,
}) {
  const { colors } = useAppearance();
  return (
    <View>
      <View>
        <Touchable
          role="checkbox"
          aria-label={accessibilityLabel}
          aria-checked={checked}
          disabled={disabled}
          onPress={() => onChange(!checked)}
          style={styles.row}
        >
          <Text>{label}</Text>
          {Boolean(hint) && <Text variant="supporting">{hint}</Text>}
        </Touchable>
        {/* The whole row is the control, since the box alone is too small a target. */}
        <View aria-hidden style={styles.box}>
          <Checkbox.Android
            status={checked ? 'checked' : 'unchecked'}
            disabled={disabled}
            uncheckedColor={error ? colors.danger : colors.supporting}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: BOX.size,
    paddingVertical: spacing.xs,
  },
  box: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -BOX.padding,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
