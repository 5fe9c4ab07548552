import { t } from '../../i18n';
import Field from '../ui/Field';

export default function InviteLinkField(props) {
  return (
    <Field
      label={t('createFamily.link')}
      icon="link-outline"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
