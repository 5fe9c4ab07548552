import { useAction } from '../../hooks/useAction';
import { useNotificationSetting } from '../../hooks/useNotificationSetting';
import { useSharingProblem } from '../../hooks/useSharingProblem';
import { useTrackingStatus } from '../../hooks/useTrackingStatus';
import { t } from '../../i18n';
import { hasStandby, sharesWhenClosed } from '../../tracking/os/adapter';
import { setStandby } from '../../tracking/tracker';
import Banner from '../ui/Banner';

const STOPS_THE_APP = ['paused', 'otherDevice', 'undetermined', 'denied', 'servicesOff'];

/** Says whether alerts reach this device while the app is closed, and if not, how to fix that. */
export default function ReachLine() {
  const status = useTrackingStatus();
  const problem = useSharingProblem();
  const notifications = useNotificationSetting();
  const standby = useAction(setStandby);
  if (!status) return null;

  const unreachable = (why, action) => (
    <Banner
      tone={sharesWhenClosed ? 'warning' : 'info'}
      title={t('tracking.reach.unreachable')}
      message={t(`tracking.reach.why.${why}`)}
      action={action}
    />
  );
  const switchedOff = (why, { run }) =>
    unreachable(why, { label: t(`tracking.${why}.turnOn`), onPress: () => run(true) });

  if (!sharesWhenClosed) return unreachable('browser');
  if (notifications.isOff) return switchedOff('notifications', notifications.change);
  if (status.staysReachable) return <Banner tone="success" title={t('tracking.reach.reachable')} />;
  if (STOPS_THE_APP.includes(problem?.name)) return unreachable(problem.name, problem.action);
  return hasStandby && !status.standby ? switchedOff('standby', standby) : unreachable('starting');
}
