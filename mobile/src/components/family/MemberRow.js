import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import Avatar from '../ui/Avatar';
import Battery from '../location/Battery';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const STATES_WITH_A_TIME = ['live', 'resting', 'silent', 'lastKnown'];

export default function MemberRow({ member, status, isMe, onPress }) {
  const { tone, icon, label, location, muted, hidden, place, state, updated } = status;
  // A pin that has shrunk to its avatar does not say how old it is, so the row always does.
  const ago = !STATES_WITH_A_TIME.includes(state) && updated?.toLowerCase();
  return (
    <Touchable testID={`member-${member.id}`} onPress={onPress} style={styles.row}>
      <Avatar member={member} muted={muted || hidden} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="row" numberOfLines={2} style={styles.label}>
            {isMe ? t('member.me', { name: member.displayName }) : member.displayName}
            {place && (
              <Text tone="supporting">
                {t(place.isCurrent ? 'member.atPlace' : 'member.lastAtPlace', {
                  place: place.name,
                })}
              </Text>
            )}
          </Text>
          <Battery percent={location?.batteryPct} muted={muted} />
        </View>
        <View style={styles.line}>
          <Icon name={icon} size={13} tone={tone} />
          <Text variant="supporting" tone={tone} style={styles.label}>
            {label}
            {ago && <Text variant="supporting">{t('member.seen', { ago })}</Text>}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} tone="faint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
