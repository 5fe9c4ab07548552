import { Linking, Platform } from 'react-native';
import { t } from '../../i18n';
import { APP_SCHEME } from '../../utils/links';
import Button from '../ui/Button';

/** In a phone's browser, offers to hand `path` to the installed app. */
export default function OpenInAppButton({ path }) {
  if (Platform.OS !== 'web' || !/Android|iPhone|iPad/.test(navigator.userAgent)) return null;
  return (
    <Button
      variant="link"
      icon="open-outline"
      label={t('common.openInApp')}
      onPress={() => Linking.openURL(APP_SCHEME + path, '_self')}
    />
  );
}
