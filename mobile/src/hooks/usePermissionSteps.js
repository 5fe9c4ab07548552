import { useFeedback } from '../context/FeedbackContext';
import { t } from '../i18n';
import { askForLocation } from '../tracking';
import { readNotificationSetting, setNotificationsEnabled } from '../tracking/notifications';
import { sharesWhenClosed } from '../tracking/os/adapter';
import { useAction } from './useAction';

/** Asks for location, then background location, then notifications, explaining each first. */
export function usePermissionSteps() {
  const { confirm } = useFeedback();
  const explain = (step) =>
    confirm({
      title: t(`tracking.steps.${step}.title`),
      message: t(`tracking.steps.${step}.message`),
      confirmLabel: t('common.continue'),
      cancelLabel: t('tracking.steps.notNow'),
    });

  return useAction(async () => {
    if (!(await explain('location'))) return;
    const granted = await askForLocation('location');
    if (granted && sharesWhenClosed && (await explain('always'))) await askForLocation('always');
    const { enabled, permission } = await readNotificationSetting();
    if (enabled && permission === 'undetermined' && (await explain('notifications'))) {
      await setNotificationsEnabled(true);
    }
  });
}
