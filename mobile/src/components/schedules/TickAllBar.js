import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import Button from '../ui/Button';
import Text from '../ui/Text';

export default function TickAllBar({ ticked, total, onChange }) {
  const hasAll = ticked === total;
  return (
    <View style={styles.bar}>
      <Text variant="label" style={styles.count}>
        {t('schedule.ticked', { ticked, total })}
      </Text>
      <Button
        label={t(hasAll ? 'schedule.tickNone' : 'schedule.tickAll')}
        variant="link"
        onPress={() => onChange(!hasAll)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
});
