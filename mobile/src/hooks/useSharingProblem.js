import { useFamily } from '../context/FamilyContext';
import { t } from '../i18n';
import { setOwnPause, shareFromThisDevice } from '../tracking';
import { openSettings, sharesWhenClosed } from '../tracking/os/adapter';
import { useAction } from './useAction';
import { usePermissionSteps } from './usePermissionSteps';
import { useTrackingStatus } from './useTrackingStatus';

/**
 * The one thing that most stands between this device and sharing, as `{ name, action? }`, or null.
 * `action` is the button that fixes it, where this person can.
 */
export function useSharingProblem() {
  const status = useTrackingStatus();
  const { me } = useFamily();
  const steps = usePermissionSteps();
  const settings = useAction(() => openSettings(status.permission));
  const takeOver = useAction(shareFromThisDevice);
  const resume = useAction(() => setOwnPause(me.id, false));

  const name = status && problemOf(status);
  if (!name) return null;

  const fixedBy = ({ run }, labelKey = `${name}.action`) => ({
    name,
    action: { label: t(`tracking.banner.${labelKey}`), onPress: () => run() },
  });
  if (name === 'paused') return me && me.role !== 'child' ? fixedBy(resume) : { name };
  if (name === 'otherDevice')
    return fixedBy(takeOver, `${name}.${sharesWhenClosed ? 'action' : 'browserAction'}`);
  if (name === 'undetermined') return fixedBy(steps);
  return openSettings ? fixedBy(settings, 'settings') : { name };
}

function problemOf({ sharing, permission }) {
  if (sharing === 'paused' || sharing === 'otherDevice') return sharing;
  // "While using" is all that a browser can give, and the tracking card says so.
  const best = sharesWhenClosed ? 'always' : 'whileUsing';
  return permission === best ? null : permission;
}
