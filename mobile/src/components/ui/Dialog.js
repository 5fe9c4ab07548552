import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme';
import Overlay from './Overlay';
import Text from './Text';

export default function Dialog({ visible, title, message, onDismiss, children }) {
  if (!visible) return null;
  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      frameStyle={styles.frame}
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
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  panel: { width: '100%', maxWidth: 400, marginVertical: spacing.lg, borderRadius: radius.dialog },
  message: { marginBottom: spacing.xs },
});
