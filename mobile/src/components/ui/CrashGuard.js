import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../i18n';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Catches a failed render anywhere in the app. Uncaught, it would close the app and end tracking. */
export default function CrashGuard({ children }) {
  return <ErrorBoundary FallbackComponent={CrashedApp}>{children}</ErrorBoundary>;
}

/** A navigator's `screenLayout`. When one screen fails, the others and the way back still work. */
export function withCrashGuard({ children }) {
  return <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>;
}

function CrashedApp({ resetErrorBoundary }) {
  const { colors } = useAppearance();
  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <Apology onRetry={resetErrorBoundary} />
    </View>
  );
}

function CrashedScreen({ resetErrorBoundary }) {
  return (
    <Screen title={t('crash.header')}>
      <Apology onRetry={resetErrorBoundary} />
    </Screen>
  );
}

function Apology({ onRetry }) {
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
