import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { column, radius, spacing } from '../../theme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Text from './Text';

export default function Sheet({ visible, title, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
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
  frame: { justifyContent: 'flex-end' },
  panel: {
    ...column,
    marginTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomWidth: 0,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
