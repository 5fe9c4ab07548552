import { useFeedback } from '../context/FeedbackContext';
import { t } from '../i18n';
import { runPermissionSteps } from '../tracking/permissionSteps';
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

  return useAction(() => runPermissionSteps(explain));
}
