import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { useModalBehavior } from '../../hooks/useModalBehavior';
import { spacing } from '../../theme';
import KeyboardFrame from './KeyboardFrame';

/** A panel over a dimmed screen. Unlike native modals, these can stack. */
export default function Overlay({ label, onDismiss, frameStyle, panelStyle, children }) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const panel = useModalBehavior(onDismiss);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  return (
    <Portal>
      <View aria-modal role="dialog" aria-label={label} style={StyleSheet.absoluteFill}>
        <KeyboardFrame
          style={[{ backgroundColor: colors.scrim, paddingTop: insets.top }, frameStyle]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          <View
            ref={panel}
            tabIndex={-1}
            onAccessibilityEscape={onDismiss}
            style={[
              styles.panel,
              { backgroundColor: colors.card, borderColor: colors.hairline },
              panelStyle,
            ]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {/* A portal draws outside the screen, so the screen's navigation is carried along. */}
              <NavigationContext value={navigation}>
                <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
              </NavigationContext>
            </ScrollView>
          </View>
        </KeyboardFrame>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderWidth: 1, outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: spacing.md, padding: spacing.xl },
});
