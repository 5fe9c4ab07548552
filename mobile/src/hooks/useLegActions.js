import { actOnEvent, actOnLeg } from '../api/carpools';
import { withdrawClaim } from '../api/queue';
import { useFeedback } from '../context/FeedbackContext';
import { t } from '../i18n';
import { entryIdOf } from '../utils/carpoolEntries';
import { eventLabel, legLabel } from '../utils/carpoolTimes';
import { useAction } from './useAction';

/** Gives `act(subject, action)`: withdraw, release or cancel a leg, or restore an event. */
export function useLegActions({ timeZone }, refresh) {
  const { confirm } = useFeedback();
  const agreesTo = (action, label) =>
    confirm({
      title: t(`legs.questions.${action}.title`),
      message: t(`legs.questions.${action}.message`, { label }),
      confirmLabel: t(`legs.questions.${action}.yes`),
      cancelLabel: t('legs.questions.no'),
      danger: action !== 'restore',
    });

  async function changeLeg(leg, action) {
    if (!(await agreesTo(action, legLabel(leg, timeZone)))) return;
    await actOnLeg(leg.id, action);
    await refresh([entryIdOf(leg)]);
  }

  const actions = {
    withdraw: (leg) => withdrawClaim(leg.id),
    release: changeLeg,
    cancel: changeLeg,
    async restore(event) {
      if (!(await agreesTo('restore', eventLabel(event, timeZone)))) return;
      await actOnEvent(event.id, 'restore');
      await refresh([event.id]);
    },
  };
  return useAction((subject, action) => actions[action](subject, action)).run;
}
