import { unstable_createElement as createElement } from 'react-native-web';
import { useAppearance } from '../../context/AppearanceContext';
import Field from './Field';

/** The browser's own date or time input, in the frame of any other field. */
export default function DateTimeField({ mode, ...field }) {
  return <Field {...field} Input={BrowserInput} type={mode} />;
}

// react-native-web's TextInput offers only the kinds of input that a phone's keyboard has.
function BrowserInput({ type, value, onChangeText, onFocus, onBlur, style, ...field }) {
  const { isDark } = useAppearance();
  const colorScheme = isDark ? 'dark' : 'light';
  return createElement('input', {
    type,
    value,
    onFocus,
    onBlur,
    onChange: ({ target }) => onChangeText(target.value),
    'aria-label': field['aria-label'],
    'aria-invalid': field['aria-invalid'],
    style: [style, { colorScheme, padding: 0, borderWidth: 0, backgroundColor: 'transparent' }],
  });
}
