import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Button from './Button';
import IconTile from './IconTile';
import Text from './Text';

export default function EmptyState({ icon, title, message, tone, action }) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={80} round />
      <Text variant="heading" role="heading" aria-level={2} center style={styles.title}>
        {title}
      </Text>
      <Text tone="supporting" center style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
