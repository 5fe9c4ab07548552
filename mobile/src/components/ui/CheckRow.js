import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../theme';
import FieldError from './FieldError';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Paper's checkbox is not used, since it can only be drawn with a second icon font of 1.3 MB. */
export default function CheckRow({
  label,
  hint,
  checked,
  onChange,
  error,
  disabled,
  accessibilityLabel,
}) {
  const emptyTone = error ? 'danger' : 'supporting';
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={accessibilityLabel}
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={[styles.row, Boolean(hint) && styles.tall]}
      >
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          size={26}
          tone={checked ? 'accent' : emptyTone}
        />
        <View style={styles.words}>
          <Text>{label}</Text>
          {Boolean(hint) && <Text variant="supporting">{hint}</Text>}
        </View>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  tall: { paddingVertical: spacing.sm },
  words: { flexShrink: 1 },
});
