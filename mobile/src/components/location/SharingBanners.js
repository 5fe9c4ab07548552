import { useFamily } from '../../context/FamilyContext';
import { useAction } from '../../hooks/useAction';
import { usePermissionSteps } from '../../hooks/usePermissionSteps';
import { useTrackingStatus } from '../../hooks/useTrackingStatus';
import { t } from '../../i18n';
import { setOwnPause, shareFromThisDevice } from '../../tracking';
import { openSettings, sharesWhenClosed } from '../../tracking/os/adapter';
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

/** The one thing that most stands between this device and sharing, with the way to fix it. */
export default function SharingBanners() {
  const status = useTrackingStatus();
  const { me } = useFamily();
  const steps = usePermissionSteps();
  const settings = useAction(() => openSettings(status.permission));
  const takeOver = useAction(shareFromThisDevice);
  const resume = useAction(() => setOwnPause(me.id, false));

  const problem = status && problemOf(status);
  if (!problem) return null;

  const text = (key) => t(`tracking.banner.${problem}.${key}`);
  const show = (messageKey, action) => (
    <Banner {...LOOKS[problem]} title={text('title')} message={text(messageKey)} action={action} />
  );
  const button = (label, { run }) => ({ label, onPress: () => run() });

  if (problem === 'paused') {
    const mayResume = me && me.role !== 'child';
    return mayResume ? show('message', button(text('action'), resume)) : show('childMessage');
  }
  if (problem === 'otherDevice') {
    return show('message', button(text(sharesWhenClosed ? 'action' : 'browserAction'), takeOver));
  }
  if (problem === 'undetermined') return show('message', button(text('action'), steps));
  if (!openSettings) return show('browserMessage');
  return show('message', button(t('tracking.banner.settings'), settings));
}

function problemOf({ sharing, permission }) {
  if (sharing === 'paused' || sharing === 'otherDevice') return sharing;
  // "While using" is all that a browser can give, and the tracking card says so.
  if (permission === 'whileUsing' && !sharesWhenClosed) return null;
  return LOOKS[permission] ? permission : null;
}
