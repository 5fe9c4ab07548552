import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { fonts, radius, spacing } from '../../theme';
import Avatar from '../Avatar';
import Battery from '../Battery';
import Text from '../Text';
import Touchable from '../Touchable';
import { PIN_SIZE } from './geometry';

// The list beside the map says the same at any text size.
const MAX_TEXT_SCALE = 1.15;

/** A ringed avatar and its label, on a stem from the dot that marks the position. */
export default function MapPin({ pin }) {
  const { colors } = useAppearance();
  const { id, title, caption, batteryPct, icon, muted, onPress } = pin;
  const tone = muted ? 'faint' : (pin.tone ?? 'accent');
  const Label = onPress ? Touchable : View;

  return (
    <View style={[styles.pin, pin.below && styles.hanging]}>
      <Label
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={pin.accessibilityLabel ?? [title, caption].filter(Boolean).join(', ')}
        testID={`pin-${id}`}
        dataSet={{ lat: pin.lat, lng: pin.lng, muted: Boolean(muted) }}
        onPress={onPress && (() => onPress())}
        style={[
          styles.label,
          { backgroundColor: colors.card, borderColor: colors.hairline, boxShadow: colors.shadow },
        ]}
      >
        <Avatar
          member={{ id, displayName: title }}
          size={28}
          icon={icon}
          ring={tone}
          muted={muted}
        />
        <View style={styles.words}>
          <Text
            variant="supporting"
            tone={muted ? 'supporting' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={styles.facts}>
            {Boolean(caption) && (
              <Text
                variant="caption"
                tone="supporting"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                style={styles.caption}
              >
                {caption}
              </Text>
            )}
            <Battery percent={batteryPct} muted={muted} maxFontSizeMultiplier={MAX_TEXT_SCALE} />
          </View>
        </View>
      </Label>
      <View
        style={[styles.stem, { height: PIN_SIZE.stem + pin.lift, backgroundColor: colors[tone] }]}
      />
      <View
        style={[styles.dot, { backgroundColor: colors[tone], borderColor: colors.onGradient }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', pointerEvents: 'box-none' },
  hanging: { flexDirection: 'column-reverse' },
  label: {
    height: PIN_SIZE.height,
    maxWidth: PIN_SIZE.width + spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: 2,
    paddingRight: 10,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  words: { flexShrink: 1 },
  title: { fontFamily: fonts.bold, lineHeight: 16 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { flexShrink: 1, fontFamily: fonts.regular },
  stem: { width: 2 },
  dot: { width: PIN_SIZE.dot, height: PIN_SIZE.dot, borderRadius: radius.full, borderWidth: 2 },
});
