import { LinearGradient } from 'expo-linear-gradient';
import { useAppearance } from '../../context/AppearanceContext';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export default function Gradient(props) {
  const { colors } = useAppearance();
  return <LinearGradient colors={colors.gradient} start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}
