import { Linking } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useResource } from '../../hooks/useResource';
import { t } from '../../i18n';
import { readNotificationSetting, setNotificationsEnabled } from '../../tracking/notifications';
import Row from '../ui/Row';

export default function NotificationsRow() {
  const { data: setting, setData } = useResource(readNotificationSetting);
  const change = useAction(async (enabled) => setData(await setNotificationsEnabled(enabled)));
  const openSettings = useAction(() => Linking.openSettings());
  const permission = setting?.permission ?? 'undetermined';
  const value = Boolean(setting?.enabled) && permission === 'granted';

  const controls = {
    unsupported: {},
    denied: { onPress: openSettings.run },
  };
  return (
    <Row
      icon="notifications"
      tone="warning"
      title={t('settings.notifications')}
      subtitle={t(`settings.notificationHints.${permission in controls ? permission : 'usual'}`)}
      {...(controls[permission] ?? {
        toggle: { value, disabled: change.busy, onChange: change.run },
      })}
    />
  );
}
