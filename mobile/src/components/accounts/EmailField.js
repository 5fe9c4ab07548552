import { t } from '../../i18n';
import Field from '../ui/Field';

export default function EmailField(props) {
  return (
    <Field
      label={t('signIn.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
