import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../i18n';
import { radius, spacing, TOUCH_TARGET } from '../../theme';
import Gradient from '../ui/Gradient';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 7];

export default function WeekdayPicker({ label, value, onChange }) {
  const { colors } = useAppearance();
  return (
    <View role="group" aria-label={label} style={styles.days}>
      {MONDAY_TO_SUNDAY.map((day) => {
        const [name, chosen] = [t(`eventForm.weekdays.${day}`), value.includes(day)];
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={name}
            aria-checked={chosen}
            onPress={() =>
              onChange(chosen ? value.filter((other) => other !== day) : [...value, day])
            }
            style={[styles.day, { backgroundColor: colors.field, borderColor: colors.fieldBorder }]}
          >
            {chosen && <Gradient style={StyleSheet.absoluteFill} />}
            <Text variant="row" tone={chosen ? 'onGradient' : 'supporting'} center>
              {name.slice(0, 2)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  day: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    maxWidth: 2 * TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
});
