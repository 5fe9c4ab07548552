import { Linking, Platform } from 'react-native';
import { currentServer } from '../../api/serverAddress';
import { t } from '../../i18n';
import { APP_SCHEME } from '../../utils/links';
import Button from '../ui/Button';

/** In a browser, offers to hand `path` and this server's address to the installed app. */
export default function OpenInAppButton({ path }) {
  if (Platform.OS !== 'web') return null;
  const link = `${APP_SCHEME}${path}?server=${encodeURIComponent(currentServer())}`;
  return (
    <Button
      variant="link"
      icon="open-outline"
      label={t('common.openInApp')}
      onPress={() => Linking.openURL(link, '_self')}
    />
  );
}
