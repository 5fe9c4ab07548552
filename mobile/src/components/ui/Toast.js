import { SECOND } from '@family/common/time';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { column, spacing } from '../../theme';
import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';

const SHOWN_MS = 3 * SECOND;
const FAILURE_SHOWN_MS = 6 * SECOND;
const ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };

export default function Toast({ toast, onDone }) {
  const { title, message, tone = 'success', icon, onPress } = toast;
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(-120));

  useEffect(() => {
    Animated.spring(drop, { toValue: 0, useNativeDriver: Platform.OS !== 'web' }).start();
    AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
    const timer = setTimeout(onDone, tone === 'danger' ? FAILURE_SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [drop, title, message, tone, onDone]);

  function press() {
    onDone();
    onPress?.();
  }

  return (
    <Animated.View
      role="alert"
      testID="toast"
      style={[styles.slot, { top: insets.top + spacing.sm, transform: [{ translateY: drop }] }]}
    >
      <Card onPress={press} style={[styles.toast, { boxShadow: colors.shadow }]}>
        <IconTile icon={icon ?? ICONS[tone] ?? 'notifications'} tone={tone} />
        <View style={styles.words}>
          <Text variant="row">{title}</Text>
          {Boolean(message) && <Text variant="supporting">{message}</Text>}
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  toast: { ...column, flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  words: { flex: 1 },
});
