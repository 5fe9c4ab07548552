import { useAppearance } from '../../context/AppearanceContext';
import Field from './Field';

/** The browser's own date or time input, in the frame of any other field. */
export default function DateTimeField({ mode, ...field }) {
  const { isDark } = useAppearance();
  // react-native-web offers only the kinds of input that a phone's keyboard has.
  function adopt(input) {
    if (!input) return;
    input.type = mode;
    input.style.colorScheme = isDark ? 'dark' : 'light';
  }
  return <Field {...field} ref={adopt} />;
}
