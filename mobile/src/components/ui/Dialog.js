import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing } from '../../theme';
import Overlay from './Overlay';
import Text from './Text';

const MAX_WIDTH = 400;

/** `items` lists what the message is about, as `{ id, title, subtitle?, warning? }`. */
export default function Dialog({ visible, title, message, items, onDismiss, children }) {
  const { width, height } = useWindowDimensions();
  if (!visible) return null;
  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      width={Math.min(width - 2 * spacing.lg, MAX_WIDTH)}
      panelStyle={styles.panel}
    >
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="supporting" style={styles.message}>
          {message}
        </Text>
      )}
      {/* A long list scrolls by itself, so that the buttons below it stay in view. */}
      {items && (
        <ScrollView
          nestedScrollEnabled
          tabIndex={0}
          style={{ maxHeight: height / 2 }}
          contentContainerStyle={styles.items}
        >
          {items.map((item) => (
            <View key={item.id}>
              <Text variant="row">{item.title}</Text>
              {Boolean(item.subtitle) && <Text variant="supporting">{item.subtitle}</Text>}
              {Boolean(item.warning) && (
                <Text variant="supporting" tone="warning">
                  {item.warning}
                </Text>
              )}
            </View>
          ))}
        </ScrollView>
      )}
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.dialog },
  items: { gap: spacing.md },
  message: { marginBottom: spacing.xs },
});
