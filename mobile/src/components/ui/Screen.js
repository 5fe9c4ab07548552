import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { useAction } from '../../hooks/useAction';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { column, spacing, TOUCH_TARGET } from '../../theme';
import BackButton from './BackButton';
import KeyboardFrame from './KeyboardFrame';
import Text from './Text';

export default function Screen({
  title,
  subtitle,
  action,
  footer,
  scroll = true,
  onRefresh,
  children,
}) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  const refresh = useAction(onRefresh);

  return (
    <KeyboardFrame style={{ backgroundColor: colors.page, paddingTop: insets.top }}>
      <View style={styles.header}>
        <BackButton />
        <View style={styles.titles}>
          <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {Boolean(subtitle) && <Text variant="supporting">{subtitle}</Text>}
        </View>
        {action}
      </View>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, padding, footer && styles.aboveFooter]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refresh.busy}
                onRefresh={refresh.run}
                tintColor={colors.accent}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && <View style={[styles.footer, padding]}>{footer}</View>}
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    ...column,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  content: { ...column, gap: spacing.md, paddingTop: spacing.xs },
  aboveFooter: { paddingBottom: spacing.lg },
  body: { ...column, flex: 1 },
  footer: { ...column, gap: spacing.sm, paddingTop: spacing.md },
});
