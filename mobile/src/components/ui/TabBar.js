import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useTabBarOffset } from '../../hooks/useScreenPadding';
import { t } from '../../i18n';
import { radius, spacing, TAB_BAR_HEIGHT, tint, TOUCH_TARGET } from '../../theme';
import Emblem from './Emblem';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const DISC_SIZE = 58;
const TABS = [
  { name: 'Map', icon: 'map' },
  { name: 'Carpools', icon: 'car' },
  { name: 'OnMyWay', icon: 'navigate', disc: true },
  { name: 'Places', icon: 'location' },
  { name: 'Settings', icon: 'settings' },
];

export default function TabBar({ available, current, onChoose }) {
  const { colors } = useAppearance();
  const bottom = useTabBarOffset();
  // The bar is solid, so that a list's text does not show through its labels, and its edge is
  // stronger than a card's, so that it stands out from the cards that scroll under it.
  const surface = {
    backgroundColor: colors.card,
    borderColor: tint(colors.supporting, 'strong'),
    boxShadow: colors.shadow,
  };

  return (
    <View style={[styles.slot, { bottom }]}>
      <View style={[styles.floor, { bottom: -bottom, backgroundColor: colors.page }]} />
      <View role="tablist" style={[styles.bar, surface]}>
        {TABS.filter(({ name }) => available.includes(name)).map(({ name, icon, disc }) => {
          const chosen = name === current;
          const tone = chosen ? 'accent' : 'supporting';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChoose(name)}
              style={styles.tab}
            >
              {disc ? (
                <View style={styles.disc}>
                  <Emblem icon={icon} size={DISC_SIZE} round />
                </View>
              ) : (
                <View
                  style={[
                    styles.pill,
                    chosen && { backgroundColor: tint(colors.accent, 'strong') },
                  ]}
                >
                  <Icon name={chosen ? icon : `${icon}-outline`} size={21} tone={tone} />
                </View>
              )}
              <Text
                variant="caption"
                tone={tone}
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.label}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // This hides what scrolls into the gap under the bar.
  floor: { position: 'absolute', top: '50%', left: -spacing.lg, right: -spacing.lg },
  bar: {
    width: '100%',
    maxWidth: 528,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs - 1,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 9,
  },
  pill: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.full },
  disc: { marginTop: -DISC_SIZE / 2, marginBottom: 1 },
  label: { maxWidth: '100%', fontSize: 11 },
});
