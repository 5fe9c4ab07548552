import { StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import Gradient from './Gradient';
import Icon from './Icon';

export default function Emblem({ icon, size = 64, round }) {
  const { colors } = useAppearance();
  const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.31) };
  return (
    <Gradient style={[styles.emblem, shape, { boxShadow: colors.glow }]}>
      <Icon name={icon} size={size * 0.46} tone="onGradient" />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
});
