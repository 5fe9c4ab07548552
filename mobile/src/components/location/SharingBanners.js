import { useNotificationSetting } from '../../hooks/useNotificationSetting';
import { useSharingProblem } from '../../hooks/useSharingProblem';
import { t } from '../../i18n';
import Banner from '../ui/Banner';

const LOOKS = {
  paused: { tone: 'warning', icon: 'pause-circle' },
  otherDevice: { tone: 'info', icon: 'phone-portrait' },
  undetermined: { tone: 'accent', icon: 'location' },
  denied: { tone: 'danger', icon: 'location' },
  servicesOff: { tone: 'danger', icon: 'location' },
  approximate: { tone: 'warning', icon: 'locate' },
  whileUsing: { tone: 'warning', icon: 'warning' },
};

/** The one thing that most keeps this device from sharing or hearing alerts, and how to fix it. */
export default function SharingBanners() {
  const problem = useSharingProblem();
  const notifications = useNotificationSetting();

  if (problem) {
    const { name, action } = problem;
    const text = (key) => t(`tracking.banner.${name}.${key}`);
    const message = text(action ? 'message' : 'messageWithNoAction');
    return <Banner {...LOOKS[name]} title={text('title')} message={message} action={action} />;
  }
  if (!notifications.isOff) return null;
  return (
    <Banner
      icon="notifications-off"
      title={t('tracking.notifications.bannerTitle')}
      message={t('tracking.notifications.bannerMessage')}
      action={{
        label: t('tracking.notifications.turnOn'),
        onPress: () => notifications.change.run(true),
      }}
    />
  );
}
