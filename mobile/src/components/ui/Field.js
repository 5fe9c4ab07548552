import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../i18n';
import { fonts, radius, spacing, TOUCH_TARGET } from '../../theme';
import FieldError from './FieldError';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Field({
  label,
  error,
  hint,
  icon,
  secureTextEntry,
  Input = TextInput,
  style,
  ...input
}) {
  const { colors, isDark } = useAppearance();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const borderColor = error ? colors.danger : focused ? colors.accent : colors.fieldBorder;

  return (
    <View style={[styles.field, style]}>
      <Text variant="supporting" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.box, { backgroundColor: colors.field, borderColor }]}>
        {icon && <Icon name={icon} size={18} tone={focused ? 'accent' : 'supporting'} />}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.faint}
          secureTextEntry={secureTextEntry && !revealed}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }]}
        />
        {secureTextEntry && (
          <Touchable
            aria-label={t(revealed ? 'form.conceal' : 'form.reveal')}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          >
            <Icon name={revealed ? 'eye-off-outline' : 'eye-outline'} tone="supporting" />
          </Touchable>
        )}
      </View>
      <FieldError message={error} />
      {!error && hint && <Text variant="supporting">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { fontFamily: fonts.semibold },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  // Safari zooms the page when a field with text under 16 px takes focus. The browser's outline is
  // off because the box around the field shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  reveal: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginRight: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
