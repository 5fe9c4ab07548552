import { useNavigation } from '@react-navigation/native';
import { DAY } from '@family/common/time';
import { useSession } from '../../context/SessionContext';
import { useAgenda } from '../../hooks/useAgenda';
import {
  driverPill,
  isStillRiding,
  markWords,
  ownRiders,
  rideHeadline,
  rideName,
  rideWhen,
} from '../../utils/rideWords';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

const MAX_BANNERS = 3;

/** For the Map: a guardian's rides that are under way, or a child's or teen's own next ride. */
export default function RideBanner() {
  const navigation = useNavigation();
  const { member, isGuardian } = useSession();
  const { legs, now } = useAgenda();
  const shown = isGuardian ? underWay(legs, member) : nextOwnRide(legs, member, now);

  function detailsOf(leg) {
    if (!isGuardian || leg.driverMemberId === member.id)
      return `${rideName(leg)} · ${rideWhen(leg, now)}`;
    const marks = ownRiders(leg, member).map((rider) => `${rider.name}: ${markWords(leg, rider)}`);
    return [rideName(leg), ...marks].join(' · ');
  }

  return shown.map((leg) => (
    <RowGroup key={leg.id}>
      <Row
        icon="car"
        tone={driverPill(leg, member.id).tone}
        title={rideHeadline(leg, member)}
        subtitle={detailsOf(leg)}
        onPress={() => navigation.navigate('Ride', { legId: leg.id })}
      />
    </RowGroup>
  ));
}

function underWay(legs, member) {
  const concernsThem = (leg) =>
    leg.driverMemberId === member.id || ownRiders(leg, member).length > 0;
  return legs.filter((leg) => leg.state === 'live' && concernsThem(leg)).slice(0, MAX_BANNERS);
}

// A teen has the week in the Carpools tab. A child has no such tab, so their banner looks further.
function nextOwnRide(legs, member, now) {
  const isNear = (leg) => member.role === 'child' || Date.parse(leg.windowStart) < now + DAY;
  const isToCome = (leg) => leg.state !== 'done' && ownRiders(leg, member).some(isStillRiding);
  return legs.filter((leg) => isToCome(leg) && isNear(leg)).slice(0, 1);
}
