import Ionicons from '@expo/vector-icons/Ionicons';
import { useAppearance } from '../../context/AppearanceContext';

/** Decoration only: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 20, tone = 'text', color }) {
  const { colors } = useAppearance();
  return <Ionicons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
}
