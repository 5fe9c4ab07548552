import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { fonts, radius, spacing } from '../../theme';
import Avatar from '../ui/Avatar';
import Battery from '../location/Battery';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { DOT_SIZE, pinFrame } from './pinLayout';

const DOT = { width: DOT_SIZE, height: DOT_SIZE };

/** A ringed avatar and its label, on a stem from the dot that marks the position. */
export default function MapPin({ pin }) {
  const { colors } = useAppearance();
  const { id, title, caption, batteryPct, icon, muted, slot, onPress } = pin;
  const tone = muted ? 'faint' : (pin.tone ?? 'accent');
  const ink = { backgroundColor: colors[tone] };
  const paper = {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    boxShadow: colors.shadow,
  };
  const Label = onPress ? Touchable : View;

  const { width, height, dotX, dotY } = pinFrame(slot);
  const boxAt = (x, y, size) => ({
    ...size,
    position: 'absolute',
    left: dotX + x - size.width / 2,
    top: dotY + y - size.height / 2,
  });
  // A tag that has slid sideways is still reached straight up or down.
  const end = { x: slot.isShrunk || slot.y === 0 ? slot.x : 0, y: slot.y };
  const stem = {
    ...boxAt(end.x / 2, end.y / 2, { width: Math.hypot(end.x, end.y), height: 2 }),
    transform: [{ rotate: `${Math.atan2(end.y, end.x)}rad` }],
  };

  // A label keeps its size on a map. The list beside the map says the same at any text size.
  return (
    <View collapsable={false} style={[styles.pin, { width, height }]}>
      <View style={[stem, ink, styles.mark]} />
      <Label
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={onPress ? undefined : [title, caption].filter(Boolean).join(', ')}
        testID={`pin-${id}`}
        dataSet={{ lat: pin.lat, lng: pin.lng, muted: Boolean(muted) }}
        onPress={onPress && (() => onPress())}
        style={[
          boxAt(slot.x, slot.y, { width: slot.width, height: slot.height }),
          paper,
          styles.label,
        ]}
      >
        <Avatar
          member={{ id, displayName: title }}
          size={30}
          icon={icon}
          ring={tone}
          muted={muted}
        />
        <View style={slot.isShrunk ? styles.spokenOnly : styles.words}>
          <Text
            variant="supporting"
            tone={muted ? 'supporting' : 'text'}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={styles.facts}>
            <Text
              variant="caption"
              tone="supporting"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.caption}
            >
              {caption}
            </Text>
            <Battery percent={batteryPct} muted={muted} small />
          </View>
        </View>
        {Boolean(pin.status) && <Text style={styles.spokenOnly}>{pin.status}</Text>}
      </Label>
      <View
        style={[boxAt(0, 0, DOT), ink, styles.mark, styles.dot, { borderColor: colors.onGradient }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { pointerEvents: 'box-none' },
  mark: { pointerEvents: 'none' },
  dot: { borderRadius: radius.full, borderWidth: 2 },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 2,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  words: { flex: 1, paddingRight: spacing.sm - 2 },
  // A screen reader still hears what is shown only by the ring's colour, or has no room.
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  title: { fontFamily: fonts.bold, lineHeight: 16 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  caption: { flex: 1, fontFamily: fonts.regular, fontSize: 11, letterSpacing: -0.2 },
});
