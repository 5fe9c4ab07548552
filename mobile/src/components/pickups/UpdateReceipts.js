import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

const UPDATES = [10, 2];

/** For each update that has been sent, whether the rider's phone has said that it got it. */
export default function UpdateReceipts({ pickup }) {
  return UPDATES.filter((minutes) => pickup[`sent${minutes}`]).map((minutes) => {
    const received = pickup[`received${minutes}`];
    const words = { name: pickup.riderName, update: t(`pickup.updates.${minutes}`) };
    return (
      <View key={minutes} style={styles.receipt}>
        <Icon
          name={received ? 'checkmark-circle' : 'time-outline'}
          tone={received ? 'success' : 'warning'}
        />
        <Text variant="supporting" aria-live="polite" style={styles.words}>
          {t(received ? 'pickup.received' : 'pickup.notReceived', words)}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  receipt: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
});
