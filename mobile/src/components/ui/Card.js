import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing } from '../../theme';
import Touchable from './Touchable';

export default function Card({ onPress, style, ...rest }) {
  const { colors } = useAppearance();
  const surface = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.hairline },
    style,
  ];
  if (onPress) return <Touchable onPress={() => onPress()} style={surface} {...rest} />;
  return <View style={surface} {...rest} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card, borderWidth: 1 },
});
