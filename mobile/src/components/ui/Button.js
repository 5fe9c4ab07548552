import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useAppearance } from '../../context/AppearanceContext';
import { fonts, radius, spacing, tint, TOUCH_TARGET } from '../../theme';
import Gradient from './Gradient';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LABEL_TONES = { main: 'onGradient', plain: 'text', danger: 'danger', link: 'accent' };

export default function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  busy = false,
  disabled,
  compact,
  accessibilityLabel,
  style,
}) {
  const { colors } = useAppearance();
  const tone = LABEL_TONES[variant];
  const surfaces = {
    plain: { backgroundColor: colors.card, borderColor: colors.fieldBorder, borderWidth: 1 },
    danger: { backgroundColor: tint(colors.danger), borderColor: colors.danger, borderWidth: 1 },
  };
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[
        styles.button,
        (compact || variant === 'link') && styles.compact,
        surfaces[variant],
        style,
      ]}
    >
      {variant === 'main' && <Gradient style={StyleSheet.absoluteFill} />}
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text variant="row" tone={tone} center style={styles.label}>
          {label}
        </Text>
      </View>
      {busy && (
        <ActivityIndicator
          aria-hidden
          size={20}
          color={colors[tone]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1, fontFamily: fonts.bold },
});
