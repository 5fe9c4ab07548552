import { useEffect, useState } from 'react';
import { setPaused } from '../../api/sharing';
import { useFamily } from '../../context/FamilyContext';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useTrackingStatus } from '../../hooks/useTrackingStatus';
import { t } from '../../i18n';
import { setOwnPause } from '../../tracking';
import Banner from '../ui/Banner';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

/** Pauses `member`. One's own pause goes through this phone's queue, so it works with no signal. */
export default function PauseSwitch({ member, mayChange }) {
  const { me, offline, refreshFamily } = useFamily();
  const { device } = useSession();
  const tracking = useTrackingStatus();
  const isOwn = member.id === me?.id;
  const queued = isOwn ? (tracking?.pendingPause ?? null) : null;
  const paused = useUntilFetched(queued, refreshFamily) ?? Boolean(member.sharingPaused);

  const change = useAction(async (wanted) => {
    if (isOwn) return setOwnPause(member.id, wanted);
    await setPaused(member.id, wanted);
    await refreshFamily();
  });

  const isWaiting = queued !== null && offline;
  const sharesElsewhere = Boolean(member.deviceId) && member.deviceId !== device.id;
  const pauseQueued = sharesElsewhere
    ? 'visibility.pauseQueuedElsewhere'
    : 'visibility.pauseQueued';
  return (
    <>
      {mayChange && (
        <RowGroup>
          <Row
            icon="pause"
            tone="warning"
            title={t('visibility.pause')}
            subtitle={t('visibility.pauseHint')}
            toggle={{ value: paused, disabled: change.busy, onChange: change.run }}
          />
        </RowGroup>
      )}
      {isWaiting && (
        <Banner
          icon="cloud-offline"
          message={t(paused ? pauseQueued : 'visibility.resumeQueued')}
        />
      )}
      {paused && queued === null && <Banner icon="pause-circle" message={t('visibility.paused')} />}
    </>
  );
}

// The queue empties a moment before the family is fetched again, and the switch must not flick back.
function useUntilFetched(queued, refreshFamily) {
  const [held, setHeld] = useState(null);
  if (queued !== null && queued !== held) setHeld(queued);
  const wasSent = queued === null && held !== null;
  useEffect(() => {
    if (wasSent) refreshFamily().then(() => setHeld(null));
  }, [wasSent, refreshFamily]);
  return queued ?? held;
}
