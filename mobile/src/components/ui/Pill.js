import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing, tint } from '../../theme';
import Icon from './Icon';
import Text from './Text';

export default function Pill({ label, tone = 'accent', icon }) {
  const { colors } = useAppearance();
  const color = colors[tone];
  return (
    <View
      style={[styles.pill, { backgroundColor: tint(color), borderColor: tint(color, 'strong') }]}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
