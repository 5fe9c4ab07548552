import { useState } from 'react';
import { queueMark, withTaps } from '../../api/rides';
import { useAction } from '../../hooks/useAction';
import { useTrackingStatus } from '../../hooks/useTrackingStatus';
import { t } from '../../i18n';
import { visitsOfDrive } from '../../utils/driveVisits';
import { riderNames } from '../../utils/rideWords';
import SharingBanners from '../location/SharingBanners';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import DoubleTapShield from '../ui/DoubleTapShield';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';
import LeaveBy from './LeaveBy';
import RiderMarks from './RiderMarks';
import VisitCard from './VisitCard';

/** The driver's view: the next stop large, and all of them in order. A tap on one opens it. */
export default function DriverStops({ leg, plan, onTap }) {
  const isPaused = useTrackingStatus()?.sharing === 'paused';
  const [chosenId, setChosenId] = useState(null);
  const [lastMarkedId, setLastMarkedId] = useState(null);
  const visits = visitsOfDrive(leg, plan);
  const next = visits.find(({ isSettled }) => !isSettled);
  const open = visits.find(({ id }) => id === chosenId) ?? next ?? visits.at(-1);
  const lastMarked = leg.riders.find(({ memberId }) => memberId === lastMarkedId);

  const marking = useAction(async (rider, state) => {
    const tap = await queueMark(leg, rider, state);
    const after = visitsOfDrive(withTaps(leg, [tap]), plan);
    const isSettled = after.find(({ id }) => id === open.id)?.isSettled ?? true;
    const movesOn = isSettled && after.some((visit) => !visit.isSettled);
    if (isSettled) setChosenId(null);
    // When the card moves on to the next stop, the mark that moved it stays in reach to undo.
    setLastMarkedId(movesOn ? rider.memberId : null);
    onTap(tap);
  });
  const onMark = leg.state === 'live' ? marking.run : undefined;

  return (
    <>
      {isPaused && (
        <Banner
          tone="danger"
          icon="eye-off"
          title={t('drive.paused')}
          message={t('drive.pausedMessage')}
        />
      )}
      <SharingBanners />
      {open ? (
        <>
          <LeaveBy leg={leg} plan={plan} firstVisit={visits[0]} />
          <VisitCard key={open.id} leg={leg} visit={open} isNext={open === next} onMark={onMark} />
          {lastMarked && (
            <Card>
              <RiderMarks leg={leg} rider={lastMarked} onMark={onMark} />
            </Card>
          )}
          <SectionLabel>{t('drive.inOrder')}</SectionLabel>
          <RowGroup>
            {visits.map((visit, index) => (
              <Row
                key={visit.id}
                stripe={visit === open ? 'accent' : 'faint'}
                title={`${index + 1}. ${visit.label}`}
                subtitle={`${t(`drive.kinds.${visit.kind}`)} ${riderNames(visit.riders)}`}
                pill={visit.isSettled ? { label: t('drive.settled'), tone: 'success' } : undefined}
                onPress={() => setChosenId(visit.id)}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <Text tone="supporting">{t('drive.noRiders')}</Text>
      )}
      <DoubleTapShield key={next?.id} />
    </>
  );
}
