import { useState } from 'react';
import { PanResponder, ScrollView, StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { column, radius, spacing, TOUCH_TARGET } from '../../theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const SWIPE_PIXELS = 16;

/** The panel at the foot of the map. A tap or a swipe on its title folds it away. */
export default function MapPanel({ title, onLayout, children }) {
  const { colors } = useAppearance();
  const padding = useScreenPadding();
  const [open, setOpen] = useState(true);
  const [swipe] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dy }) => Math.abs(dy) > SWIPE_PIXELS,
      onPanResponderRelease: (_, { dy, vy }) => setOpen((dy || vy) < 0),
    }),
  );

  return (
    <View
      onLayout={onLayout}
      style={[
        styles.panel,
        { backgroundColor: colors.page, borderColor: colors.hairline, boxShadow: colors.shadow },
        !open && { paddingBottom: padding.paddingBottom - spacing.sm },
      ]}
    >
      <View {...swipe.panHandlers}>
        <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.handle}>
          <View style={[styles.grip, { backgroundColor: colors.fieldBorder }]} />
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Icon name={open ? 'chevron-down' : 'chevron-up'} size={18} tone="supporting" />
        </Touchable>
      </View>
      {open && (
        <ScrollView contentContainerStyle={[styles.content, padding]}>{children}</ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...column,
    maxHeight: '44%',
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
