import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing, tint } from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };

export default function Banner({ tone = 'warning', icon, title, message, detail, action }) {
  const { colors } = useAppearance();
  const wash = { backgroundColor: tint(colors[tone]), borderColor: tint(colors[tone], 'strong') };
  return (
    <View style={[styles.ground, { backgroundColor: colors.card }]}>
      <View style={[styles.banner, wash]}>
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} tone={tone} />
        <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.words}>
          {Boolean(title) && <Text variant="row">{title}</Text>}
          {Boolean(message) && (
            <Text variant="supporting" tone={title ? 'supporting' : 'text'}>
              {message}
            </Text>
          )}
          {Boolean(detail) && <Text variant="supporting">{detail}</Text>}
          {action && <Button {...action} variant="link" style={styles.action} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: radius.field },
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
