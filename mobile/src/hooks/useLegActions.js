import { actOnLeg } from '../api/carpools';
import { queueClaim } from '../api/queue';
import { useFeedback } from '../context/FeedbackContext';
import { t } from '../i18n';
import { formatSeenWindow, legLabel } from '../utils/carpoolTimes';
import { useAction } from './useAction';

/** Gives `(leg, action)`, which asks first. A claim goes through the queue, so it works offline. */
export function useLegActions({ timeZone }, onChanged) {
  const { confirm } = useFeedback();
  return useAction(async (leg, action) => {
    const label = legLabel(leg, timeZone);
    const agreed =
      action === 'done' ||
      (await confirm({
        title: t(`legs.questions.${action}.title`),
        message: t(`legs.questions.${action}.message`, {
          leg: label,
          seen: formatSeenWindow(leg, timeZone),
        }),
        confirmLabel: t(`legs.questions.${action}.yes`),
        cancelLabel: t('legs.questions.no'),
        danger: action !== 'claim',
      }));
    if (!agreed) return;
    const { id: legId, windowStart, windowEnd } = leg;
    if (action === 'claim') return queueClaim({ legId, label, body: { windowStart, windowEnd } });
    await actOnLeg(legId, action);
    await onChanged();
  }).run;
}
