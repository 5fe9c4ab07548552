import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing, TOUCH_TARGET } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function IconButton({ icon, label, onPress, badge, tone, disabled }) {
  const { colors } = useAppearance();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.card, borderColor: colors.hairline }]}
    >
      <Icon name={icon} size={21} tone={tone} />
      {badge > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.gradient[0] }]}>
          <Text variant="caption" tone="onGradient" maxFontSizeMultiplier={1.2}>
            {badge > 9 ? '9+' : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
});
