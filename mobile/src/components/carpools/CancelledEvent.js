import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { eventLabel, formatInZone } from '../../utils/carpoolTimes';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

export default function CancelledEvent({ event, timeZone, onRestore }) {
  const { title, cancelReason: reason } = event;
  const time = formatInZone(event.start, 'p', timeZone);
  return (
    <View style={styles.line}>
      <Icon name="close-circle-outline" size={18} tone="faint" />
      <Text variant="supporting" style={styles.words}>
        {t(reason ? 'cancelEvent.lineWithReason' : 'cancelEvent.line', { title, time, reason })}
      </Text>
      {onRestore && (
        <Button
          variant="link"
          label={t('cancelEvent.restore')}
          accessibilityLabel={`${t('cancelEvent.restore')}: ${eventLabel(event, timeZone)}`}
          onPress={onRestore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xs },
  words: { flex: 1 },
});
