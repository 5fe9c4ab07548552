import { Text as NativeText, StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { textStyles } from '../../theme';

const QUIET_VARIANTS = ['supporting', 'label'];

export default function Text({ variant = 'body', tone, center, style, ...rest }) {
  const { colors } = useAppearance();
  const color = colors[tone ?? (QUIET_VARIANTS.includes(variant) ? 'supporting' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[textStyles[variant], { color }, center && styles.center, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
});
