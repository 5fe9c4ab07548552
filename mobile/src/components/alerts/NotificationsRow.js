import { useNotificationSetting } from '../../hooks/useNotificationSetting';
import { t } from '../../i18n';
import Row from '../ui/Row';

export default function NotificationsRow() {
  const { permission, isOn, change } = useNotificationSetting();
  return (
    <Row
      icon="notifications"
      tone="warning"
      title={t('tracking.notifications.title')}
      subtitle={t(`tracking.notifications.${permission === 'denied' ? 'deniedHint' : 'hint'}`)}
      toggle={{ value: isOn, disabled: change.busy, onChange: change.run }}
    />
  );
}
