import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useLatest } from '../../hooks/useLatest';
import FieldError from './FieldError';
import Row from './Row';

const PATTERNS = {
  date: { value: 'yyyy-MM-dd', shown: 'EEE, MMM d, yyyy' },
  time: { value: 'HH:mm', shown: 'p' },
};

/** The phone's own picker. `value` is 2027-03-01 for `mode` date, and 15:30 for time. */
export default function DateTimeField({ label, mode, value, error, onChangeText }) {
  const { isDark } = useAppearance();
  const [picking, setPicking] = useState(false);
  const date = parse(value, PATTERNS[mode].value, new Date());
  // Android's open dialog jumps back to `value` whenever it is given a new handler.
  const stopPicking = useLatest(() => setPicking(false));
  const pick = useLatest((_, picked) => {
    stopPicking();
    onChangeText(format(picked, PATTERNS[mode].value));
  });
  const picker = (
    <DateTimePicker
      mode={mode}
      value={date}
      accessibilityLabel={label}
      themeVariant={isDark ? 'dark' : 'light'}
      onDismiss={stopPicking}
      onValueChange={pick}
    />
  );
  // iOS draws its picker in place, and Android opens a dialog.
  const control =
    Platform.OS === 'ios'
      ? { trailing: picker }
      : { subtitle: format(date, PATTERNS[mode].shown), onPress: () => setPicking(true) };
  return (
    <View>
      <Row icon={mode === 'date' ? 'calendar' : 'time'} title={label} {...control} />
      {picking && picker}
      <FieldError message={error} />
    </View>
  );
}
