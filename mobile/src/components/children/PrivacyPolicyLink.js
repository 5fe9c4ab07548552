import { openBrowserAsync } from 'expo-web-browser';
import { currentServer } from '../../api/serverAddress';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import Button from '../ui/Button';

export default function PrivacyPolicyLink() {
  const open = useAction(() => openBrowserAsync(`${currentServer()}/privacy`));
  return (
    <Button variant="link" icon="open-outline" label={t('notice.policy')} onPress={open.run} />
  );
}
