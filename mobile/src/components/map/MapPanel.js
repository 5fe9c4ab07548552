import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAppearance } from '../../context/AppearanceContext';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { column, radius, spacing, TOUCH_TARGET } from '../../theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { usePanelDrag } from './usePanelDrag';

const OPEN_SHARE = 0.44;
const TALL_SHARE = 0.85;

/**
 * The panel at the foot of the map. Its title drags it taller or folds it away, and a tap there
 * folds or opens it. `onCover(height)` says how much of the map to treat as covered.
 */
export default function MapPanel({ title, onCover, children }) {
  const { colors } = useAppearance();
  const padding = useScreenPadding();
  const { height } = useWindowDimensions();
  const folded = TOUCH_TARGET + padding.paddingBottom - spacing.sm;
  const open = Math.max(folded + TOUCH_TARGET, height * OPEN_SHARE);
  const { gesture, maxHeight, isOpen, isStill, toggle, onLayout } = usePanelDrag(
    [folded, open, height * TALL_SHARE],
    (shown) => onCover(Math.min(shown, open)),
  );

  return (
    <Animated.View
      testID="map-panel"
      onLayout={onLayout}
      style={[
        styles.panel,
        { backgroundColor: colors.page, borderColor: colors.hairline, boxShadow: colors.shadow },
        { minHeight: folded, maxHeight },
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <Touchable aria-expanded={isOpen} onPress={toggle} style={styles.handle}>
            <View style={[styles.grip, { backgroundColor: colors.fieldBorder }]} />
            <Text variant="label" style={styles.title}>
              {title}
            </Text>
            <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} size={18} tone="supporting" />
          </Touchable>
        </View>
      </GestureDetector>
      {(isOpen || !isStill) && (
        <ScrollView contentContainerStyle={[styles.content, padding]}>{children}</ScrollView>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  handle: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  grip: {
    position: 'absolute',
    top: spacing.sm,
    left: '50%',
    marginLeft: -18,
    width: 36,
    height: 4,
    borderRadius: radius.full,
  },
  title: { flex: 1 },
  content: { gap: spacing.md },
});
