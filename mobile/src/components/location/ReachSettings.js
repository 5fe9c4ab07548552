import { hasStandby, sharesWhenClosed } from '../../tracking/os/adapter';
import NotificationsRow from '../alerts/NotificationsRow';
import RowGroup from '../ui/RowGroup';
import ReachLine from './ReachLine';
import StandbyRow from './StandbyRow';

/** The part of Settings that is about alerts reaching this device. */
export default function ReachSettings() {
  return (
    <>
      <ReachLine />
      {sharesWhenClosed && (
        <RowGroup>
          <NotificationsRow />
          {hasStandby && <StandbyRow />}
        </RowGroup>
      )}
    </>
  );
}
