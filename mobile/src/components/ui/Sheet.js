import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { column, radius, spacing } from '../../theme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Text from './Text';

export default function Sheet({ visible, title, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  if (!visible) return null;
  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      width={Math.min(width, column.maxWidth)}
      frameStyle={styles.frame}
      panelStyle={[styles.panel, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        <Text variant="title" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
      </View>
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', marginBottom: 0 },
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomWidth: 0,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
