import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useAppearance } from '../../context/AppearanceContext';
import { column, spacing } from '../../theme';
import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';

const ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };

// The library only slides a hidden toast off the screen, where a screen reader would still find it.
const CONFIG = {
  card: ({ isVisible, props, hide }) => isVisible && <ToastCard {...props} hide={hide} />,
};

/** The place where `toast()` shows its messages. */
export default function Toasts() {
  const insets = useSafeAreaInsets();
  return <Toast type="card" config={CONFIG} topOffset={insets.top + spacing.sm} />;
}

function ToastCard({ title, message, tone = 'success', icon, onPress, hide }) {
  const { colors } = useAppearance();

  function press() {
    hide();
    onPress?.();
  }

  return (
    <View role="alert" testID="toast" style={styles.slot}>
      <Card onPress={press} style={[styles.toast, { boxShadow: colors.shadow }]}>
        <IconTile icon={icon ?? ICONS[tone] ?? 'notifications'} tone={tone} />
        <View style={styles.words}>
          <Text variant="row">{title}</Text>
          {Boolean(message) && <Text variant="supporting">{message}</Text>}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { ...column, paddingHorizontal: spacing.lg },
  toast: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  words: { flex: 1 },
});
