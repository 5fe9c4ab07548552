import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { t } from '../../i18n';
import { isStillOn } from '../../utils/carpoolEntries';
import { formatEventStart } from '../../utils/carpoolTimes';
import FamilyLoaded from '../family/FamilyLoaded';
import Button from '../ui/Button';
import SectionLabel from '../ui/SectionLabel';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import CancelEventDialog from './CancelEventDialog';
import RiderSwitches from './RiderSwitches';

/** Takes a rider off both of an event's rides, and lets the organizer edit or cancel it. */
export default function EventSheet({ entry: { event, legs }, carpool, now, onChanged, onDismiss }) {
  const navigation = useNavigation();
  const { family } = useSession();
  const [isCancelling, setIsCancelling] = useState(false);
  const coming = legs.filter((leg) => isStillOn(leg, now));
  const organizes = carpool.organizerFamilyId === family.id;
  const refresh = () => onChanged([event.id]);

  function edit() {
    onDismiss();
    navigation.navigate('EventForm', { carpoolId: carpool.id, eventId: event.id });
  }

  function ridesOf(member) {
    const own = coming.filter((leg) => leg.riders.some(({ memberId }) => memberId === member.id));
    if (own.length === 1) return t(`legs.directions.${own[0].direction}`);
    return t(own.length === 0 ? 'riders.notRiding' : 'riders.bothRides');
  }

  if (isCancelling) {
    return (
      <CancelEventDialog
        event={event}
        timeZone={carpool.timeZone}
        onCancelled={refresh}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet visible title={event.title} onDismiss={onDismiss}>
      <Text>{formatEventStart(event, carpool.timeZone)}</Text>
      {coming.length > 0 && (
        <>
          <SectionLabel>{t('riders.atThisEvent')}</SectionLabel>
          <FamilyLoaded compact>
            <RiderSwitches
              scope={`events/${event.id}`}
              riderIds={coming.flatMap((leg) => leg.riders.map(({ memberId }) => memberId))}
              agreedIds={carpool.standingRiderIds}
              describe={ridesOf}
              onChanged={refresh}
              onLeave={onDismiss}
            />
          </FamilyLoaded>
        </>
      )}
      {organizes && <Button variant="plain" label={t('legs.editEvent')} onPress={edit} />}
      {organizes && coming.length > 0 && (
        <Button
          variant="danger"
          label={t('cancelEvent.action')}
          onPress={() => setIsCancelling(true)}
        />
      )}
    </Sheet>
  );
}
