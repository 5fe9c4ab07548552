import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Text from './Text';

export default function SectionLabel({ children }) {
  return (
    <Text variant="label" role="heading" aria-level={2} style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.md, marginBottom: -spacing.xs, marginLeft: spacing.xs },
});
