import { t } from '../../i18n';
import { rideTime } from '../../utils/rideWords';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

/** The time to leave by, until everyone at the first stop is marked. */
export default function LeaveBy({ leg, plan, firstVisit }) {
  if (!plan.leaveBy || firstVisit.isSettled) return null;
  const words = { time: rideTime(leg, plan.leaveBy), place: firstVisit.label };
  const notes = [t(`drive.timed.${plan.leaveFrom}`), plan.approximate && t('drive.approximate')];
  return (
    <RowGroup>
      <Row
        icon="alarm"
        title={t(plan.leaveFrom === 'firstCall' ? 'drive.beThereBy' : 'drive.leaveBy', words)}
        subtitle={notes.filter(Boolean).join(' ')}
      />
    </RowGroup>
  );
}
