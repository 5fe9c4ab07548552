import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { fonts, radius } from '../../theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import { MARKER_SIZE } from './pinLayout';

/** A small disc that marks a point which is not a person, such as a stop. */
export default function PlainMarker({ marker: { id, label, text, icon, tone = 'accent' } }) {
  const { colors } = useAppearance();
  return (
    <View
      accessible
      collapsable={false}
      role="img"
      aria-label={label}
      testID={`marker-${id}`}
      style={[styles.disc, { backgroundColor: colors[tone], borderColor: colors.page }]}
    >
      {icon ? (
        <Icon name={icon} size={14} tone="page" />
      ) : (
        <Text variant="caption" tone="page" allowFontScaling={false} style={styles.text}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  text: { fontFamily: fonts.heavy },
});
