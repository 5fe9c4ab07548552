import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { fonts, radius, spacing, TOUCH_TARGET } from '../../theme';
import FieldError from './FieldError';
import Gradient from './Gradient';
import Text from './Text';
import Touchable from './Touchable';

export default function Segmented({ label, hideLabel, options, value, onChange, error }) {
  const { colors } = useAppearance();
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="supporting" style={styles.label}>
          {label}
        </Text>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.field, borderColor: colors.fieldBorder }]}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              {chosen && <Gradient style={StyleSheet.absoluteFill} />}
              <Text variant="row" tone={chosen ? 'onGradient' : 'supporting'} center>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { fontFamily: fonts.semibold },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  option: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
});
