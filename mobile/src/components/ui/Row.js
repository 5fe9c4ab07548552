import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing } from '../../theme';
import Avatar from './Avatar';
import Icon from './Icon';
import IconTile from './IconTile';
import Pill from './Pill';
import SwitchRow from './SwitchRow';
import Text from './Text';
import Touchable from './Touchable';

export default function Row({
  title,
  subtitle,
  avatar,
  icon,
  tone,
  stripe,
  onPress,
  pill,
  isPillBelow,
  toggle,
  trailing,
  busy,
  disabled,
  accessibilityLabel,
}) {
  const { colors } = useAppearance();
  const content = (
    <>
      {stripe && <View style={[styles.stripe, { backgroundColor: colors[stripe] }]} />}
      {avatar && <Avatar member={avatar} />}
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.middle}>
        <View style={[styles.words, isPillBelow && styles.wholeLine]}>
          <Text variant="row" tone={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
          {Boolean(subtitle) && <Text variant="supporting">{subtitle}</Text>}
        </View>
        {pill && (
          <View style={styles.pill}>
            <Pill {...pill} />
          </View>
        )}
        {trailing}
      </View>
      {busy && <ActivityIndicator aria-hidden size={20} />}
      {onPress && !busy && <Icon name="chevron-forward" size={18} tone="faint" />}
    </>
  );
  if (toggle) {
    return (
      <SwitchRow
        label={accessibilityLabel ?? title}
        value={toggle.value}
        disabled={disabled || busy || toggle.disabled}
        onChange={toggle.onChange}
        style={styles.row}
      >
        {content}
      </SwitchRow>
    );
  }
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stripe: { width: 4, alignSelf: 'stretch', borderRadius: radius.full },
  // With large text, what trails the words drops below them instead of squeezing them.
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '60%', gap: 2 },
  wholeLine: { flexBasis: '100%' },
  pill: { maxWidth: '100%' },
});
