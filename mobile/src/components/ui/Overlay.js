import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { useFocusTrap } from '../../hooks/useFocusTrap';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import DoubleTapShield from './DoubleTapShield';
import KeyboardFrame from './KeyboardFrame';

/** A panel over a dimmed screen, which stays above the keyboard. Unlike native modals, these stack. */
export default function Overlay({ label, onDismiss, width, frameStyle, panelStyle, children }) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const panel = useFocusTrap(onDismiss);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  // On iOS, Paper's panel is two nested views that do not shrink together, so its size is measured.
  const [height, setHeight] = useState(useWindowDimensions().height);
  const maxHeight = height - insets.top - insets.bottom - spacing.xl;
  const look = { width, maxHeight, backgroundColor: colors.card, borderColor: colors.hairline };

  return (
    <Portal>
      <KeyboardFrame>
        <View
          style={styles.room}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={[styles.frame, frameStyle]}
            contentContainerStyle={[styles.panel, look, panelStyle]}
          >
            <View
              ref={panel}
              aria-modal
              role="dialog"
              aria-label={label}
              tabIndex={-1}
              style={styles.dialog}
            >
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {/* A portal draws outside the screen, so the screen's navigation is carried along. */}
                <NavigationContext value={navigation}>
                  <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
                </NavigationContext>
              </ScrollView>
            </View>
          </Modal>
          <DoubleTapShield />
        </View>
      </KeyboardFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  frame: { alignItems: 'center' },
  panel: { borderWidth: 1 },
  dialog: { flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: spacing.md, padding: spacing.xl },
});
