import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useFamily } from '../../context/FamilyContext';
import { fonts, radius } from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** A member's initial, or `icon`, on their own colour. `ring` is a tone. */
export default function Avatar({ member, size = 48, icon, ring, muted }) {
  const { colors } = useAppearance();
  const ownColor =
    colors.avatars[colorNumberOf(member.id, useFamily().members) % colors.avatars.length];
  const backgroundColor = muted ? colors.mutedAvatar : ownColor;
  const [initial = ''] = member.displayName;
  const face = (
    <View aria-hidden style={[styles.face, { width: size, height: size, backgroundColor }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} tone="onGradient" />
      ) : (
        <Text
          tone="onGradient"
          allowFontScaling={false}
          style={[styles.initial, { fontSize: size * 0.42, lineHeight: size * 0.6 }]}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
  if (!ring) return face;
  return (
    <View
      style={[
        styles.ring,
        { borderWidth: size < 40 ? 2 : 3, borderColor: colors[ring], backgroundColor: colors.page },
      ]}
    >
      {face}
    </View>
  );
}

/** Members take colours in the order they joined. Anyone else's colour comes from their id. */
function colorNumberOf(id, members) {
  const own = members.find((member) => member.id === id);
  if (!own) return [...id].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return members.filter((other) => other.createdAt + other.id < own.createdAt + own.id).length;
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  initial: { fontFamily: fonts.heavy },
  ring: { padding: 2, borderRadius: radius.full },
});
