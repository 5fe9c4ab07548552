import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export default function LoadingState() {
  const { colors } = useAppearance();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xxl },
});
