import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export default function LoadingState() {
  return <ActivityIndicator aria-label={t('common.loading')} size={36} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xxl },
});
