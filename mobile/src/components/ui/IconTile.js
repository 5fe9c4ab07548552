import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, tint } from '../../theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'accent', size = 34, round }) {
  const { colors } = useAppearance();
  const shape = { width: size, height: size, borderRadius: round ? radius.full : radius.tile };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint(colors[tone], 'strong') }]}>
      <Icon name={icon} size={size * (round ? 0.45 : 0.53)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
