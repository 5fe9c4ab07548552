import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../i18n';
import Text from '../ui/Text';

const LOW_PERCENT = 20;

/** Draws nothing when the level is unknown. */
export default function Battery({ percent, muted, small }) {
  const { colors } = useAppearance();
  if (typeof percent !== 'number') return null;
  const tone = percent <= LOW_PERCENT && !muted ? 'danger' : 'supporting';
  return (
    <View
      accessible
      role="img"
      aria-label={t('member.batteryLevel', { percent })}
      style={styles.battery}
    >
      <View style={[styles.cell, { borderColor: colors[tone] }]}>
        <View style={[styles.charge, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
      </View>
      <View style={[styles.terminal, { backgroundColor: colors[tone] }]} />
      <Text variant="caption" tone={tone} allowFontScaling={!small} style={small && styles.small}>
        {t('member.percent', { percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  battery: { flexDirection: 'row', alignItems: 'center' },
  small: { fontSize: 11, letterSpacing: -0.4 },
  cell: { width: 14, height: 9, padding: 1, borderRadius: 2.5, borderWidth: 1 },
  charge: { flex: 1, borderRadius: 1 },
  terminal: { width: 1.5, height: 3, marginRight: 2 },
});
